import { renderNotification } from '@qist/i18n'

import type { Controller } from '@/controllers/controller'
import { countUnread, fetchNotificationPage, markRead } from '@/models/notificationModel'
import { mapPage } from '@/models/paging'

export const listNotifications: Controller<'listNotifications'> = async ({ database, session, language }, query) => {
  const [page, unread] = await Promise.all([
    fetchNotificationPage(database, session.userId, query),
    countUnread(database, session.userId),
  ])
  const notifications = mapPage(page, ({ id, userId, type, message, targetRoute, read, createdAt }) => {
    const { title, body } = renderNotification(message, language)
    return { id, userId, type, title, body, targetRoute, read, createdAt: createdAt.toISOString() }
  })
  return { ...notifications, unread }
}

export const markNotificationsRead: Controller<'markNotificationsRead'> = async ({ database, session }, { ids }) => {
  await markRead(database, session.userId, ids)
  return { unread: await countUnread(database, session.userId) }
}
