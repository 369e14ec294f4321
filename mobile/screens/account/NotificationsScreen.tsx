import type { Notification, NotificationType } from '@qist/contract'
import { useLinkTo } from '@react-navigation/native'
import { View } from 'react-native'

import { PressableCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { Icon, type IconName } from '@/components/Icon'
import { PagedList } from '@/components/PagedList'
import { Text } from '@/components/Text'
import { showFailure } from '@/components/Toasts'
import { accountMessages } from '@/lang/accountMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { Screen } from '@/screens/shared/Screen'
import { OnlineButton } from '@/screens/shared/SubmitButton'
import { accountApi } from '@/store/accountApi'

const ICONS: Record<NotificationType, IconName> = {
  application: 'assignment',
  payment_upcoming: 'event',
  payment_late: 'event-busy',
  offer: 'local-offer',
  car_alert: 'directions-car',
}

const NotificationCard = ({ notification, onPress }: { notification: Notification; onPress: () => void }) => {
  const t = useTranslator(accountMessages)
  const { formatDateTime } = useFormatter()
  const { type, title, body, read, createdAt } = notification
  return (
    <PressableCard onPress={onPress}>
      <View className="flex-row gap-3">
        <Icon name={ICONS[type]} size={22} tone={read ? 'muted' : 'accent'} />
        <View className="flex-1 gap-1">
          <Text weight={read ? 'regular' : 'semibold'}>{title}</Text>
          <Text variant="note" tone={read ? 'muted' : 'ink'}>
            {body}
          </Text>
          <Text variant="caption" tone="muted">
            {formatDateTime(createdAt)}
          </Text>
        </View>
        {!read && <View role="img" aria-label={t('unread')} className="mt-1.5 size-2.5 rounded-full bg-accent" />}
      </View>
    </PressableCard>
  )
}

export const NotificationsScreen = () => {
  const t = useTranslator(accountMessages)
  const linkTo = useLinkTo()
  const inboxQuery = accountApi.useListNotificationsInfiniteQuery({})
  const [markRead] = accountApi.useMarkNotificationsReadMutation()
  const unreadCount = inboxQuery.currentData?.pages[0]?.unread ?? 0

  const openNotification = ({ id, read, targetRoute }: Notification): void => {
    if (!read) {
      void markRead({ ids: [id] })
    }
    linkTo(targetRoute)
  }

  const header = unreadCount > 0 && (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="note" tone="muted">
        {t('unreadCount', { count: unreadCount })}
      </Text>
      <OnlineButton variant="link" label={t('markAllRead')} onPress={() => markRead({}).then(showFailure)} />
    </View>
  )
  return (
    <Screen title={t('notifications')}>
      <PagedList
        query={inboxQuery}
        header={header}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
        emptyState={
          <EmptyState icon="notifications-none" title={t('noNotifications')} body={t('noNotificationsBody')} />
        }
      />
    </Screen>
  )
}
