import { renderNotification } from '@qist/i18n'

import type { Controller } from '@/controllers/controller'
import { countUnread, fetchInboxPage, markRead } from '@/models/notificationModel'
import { mapPage } from '@/models/paging'

export const listNotifications: Controller<'listNotifications'> = async ({ database, session, language }, query) => {
  const { userId } = session
  const page = await fetchInboxPage(database, userId, query)
  return mapPage(page, ({ id, type, message, targetRoute, read, createdAt }) => {
    const { title, body } = renderNotification(message, language)
    return { id, userId, type, title, body, targetRoute, read, createdAt }
  })
}

export const markNotificationsRead: Controller<'markNotificationsRead'> = async ({ database, session }, { ids }) => {
  await markRead(database, session.userId, ids)
  return countUnread(database, session.userId)
}
