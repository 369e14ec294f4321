import * as Notifications from 'expo-notifications'

import type { PushMessage } from '@/services/pushChannel'

import type { Presenter } from './presenter'

const CHANNEL_ID = 'default'

const toContent = ({ title, body, targetRoute }: PushMessage): Notifications.NotificationContentInput => ({
  title,
  body,
  sound: true,
  data: { targetRoute },
})

export const createDevicePresenter = (): Presenter => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    requestPermission: async () => {
      // Android 13 shows its permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Qist',
        importance: Notifications.AndroidImportance.HIGH,
      })
      return (await Notifications.requestPermissionsAsync()).granted
    },
    showMessage: async (message) => {
      await Notifications.scheduleNotificationAsync({ content: toContent(message), trigger: { channelId: CHANNEL_ID } })
    },
    onOpen: (handler) => {
      const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
        const { title, body, data } = notification.request.content
        handler({ title: title ?? '', body: body ?? '', targetRoute: String(data?.targetRoute) })
      })
      return () => subscription.remove()
    },
    replaceScheduledMessages: async (messages) => {
      await Notifications.cancelAllScheduledNotificationsAsync()
      for (const message of messages) {
        await Notifications.scheduleNotificationAsync({
          content: toContent(message),
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: message.date, channelId: CHANNEL_ID },
        })
      }
    },
    dismissMessages: Notifications.dismissAllNotificationsAsync,
  }
}
