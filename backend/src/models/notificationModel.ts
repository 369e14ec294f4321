import type { NotificationType, Page, PageQuery } from '@qist/contract'
import type { NotificationMessage } from '@qist/i18n'
import type { IsoDate } from '@qist/rules'
import { type RawBuilder, type Selectable, sql } from 'kysely'

import { type Database, rowCount } from '@/models/database'
import { getPageSize, parseCursor, toPage } from '@/models/paging'
import type { NotificationTable } from '@/models/tables'
import { type BindParameter, fetchRowByText, toIsoTimestampSql } from '@/models/textQuery'

export type NotificationRow = Selectable<NotificationTable>

/** A list of common table expressions that defines `source (user_id, type, message, target_route)`. */
export type NotificationSource = RawBuilder<unknown>

export const buildSingleSource = (
  userId: string,
  type: NotificationType,
  message: NotificationMessage,
  targetRoute: string,
): NotificationSource =>
  sql`source (user_id, type, message, target_route) as (
    values (${userId}::bigint, ${type}, ${message}::jsonb, ${targetRoute})
  )`

/** Returns the notifications to send by SMS. Several alerts for one car count as one. */
export const insertNotifications = async (
  database: Database,
  source: NotificationSource,
  createdAt: Date,
): Promise<{ notificationId: string }[]> => {
  const { rows } = await sql<{ notificationId: string }>`
    with ${source},
    inserted as (
      insert into notifications (user_id, type, message, target_route, created_at)
      select user_id, type, message, target_route, ${createdAt} from source
      returning id, user_id, type, target_route
    )
    select min(id) as notification_id from inserted
    where user_id in (select id from users where sms_enabled)
    group by user_id, type, target_route
  `.execute(database)
  return rows
}

export const findNotification = (database: Database, id: string): Promise<NotificationRow | undefined> =>
  database.selectFrom('notifications').selectAll().where('id', '=', id).executeTakeFirst()

const buildUnreadQuery = (userId: string, bindParameter: BindParameter): string =>
  `select count(*)::integer as unread from notifications where user_id = ${bindParameter(userId)} and not read`

export const countUnread = (database: Database, userId: string): Promise<{ unread: number }> =>
  fetchRowByText(database, (bindParameter) => buildUnreadQuery(userId, bindParameter))

type InboxRow = Pick<NotificationRow, 'id' | 'type' | 'message' | 'targetRoute' | 'read'> & { createdAt: string }

/** One round trip, because every open app polls this. */
export const fetchInboxPage = async (
  database: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<InboxRow> & { unread: number }> => {
  const { rows, unread } = await fetchRowByText<{ rows: InboxRow[] | null; unread: number }>(
    database,
    (bindParameter) => `
      select json_agg(page) as rows, (${buildUnreadQuery(userId, bindParameter)})
      from (
        select id::text, type, message, target_route as "targetRoute", read,
          ${toIsoTimestampSql('created_at')} as "createdAt"
        from notifications
        where user_id = ${bindParameter(userId)}
          and ${page.cursor ? `id < ${bindParameter(parseCursor(page.cursor).id)}` : 'true'}
        order by notifications.id desc limit ${bindParameter(getPageSize(page) + 1)}
      ) page`,
  )
  return { ...toPage(rows ?? [], page, (row) => row.id), unread }
}

/** Marks all of the user's notifications when `ids` is undefined. */
export const markRead = async (database: Database, userId: string, ids: string[] | undefined): Promise<void> => {
  const query = database
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('read', '=', false)
  await (ids ? query.where('id', '=', sql<string>`any(${ids})`) : query).execute()
}

export const countSmsSent = async (database: Database, userId: string, date: IsoDate): Promise<number> => {
  const { count } = await database
    .selectFrom('notifications')
    .select(rowCount)
    .where('userId', '=', userId)
    .where('smsSentOn', '=', date)
    .executeTakeFirstOrThrow()
  return count
}

/** Returns false if the notification was already sent. */
export const markSmsSent = async (database: Database, id: string, date: IsoDate): Promise<boolean> => {
  const { numUpdatedRows } = await database
    .updateTable('notifications')
    .set({ smsSentOn: date })
    .where('id', '=', id)
    .where('smsSentOn', 'is', null)
    .executeTakeFirst()
  return numUpdatedRows === 1n
}
