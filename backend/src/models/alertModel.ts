import type { Page, PageQuery } from '@qist/contract'
import type { CarAlertMessageKey, NamedCriteria } from '@qist/i18n'
import { type Selectable, sql } from 'kysely'

import type { CarRow } from '@/models/carModel'
import { buildAlertCondition, toCriteriaColumns } from '@/models/criteriaSql'
import type { Database } from '@/models/database'
import type { NotificationSource } from '@/models/notificationModel'
import { fetchPageById } from '@/models/paging'
import type { AlertTable } from '@/models/tables'

export type AlertRow = Selectable<AlertTable>

interface AlertFields {
  criteria: NamedCriteria
  active: boolean
}

export const listUserAlerts = (database: Database, userId: string): Promise<AlertRow[]> =>
  database.selectFrom('alerts').selectAll().where('userId', '=', userId).execute()

export const fetchAlertPage = (database: Database, userId: string, page: PageQuery): Promise<Page<AlertRow>> =>
  fetchPageById(database.selectFrom('alerts').selectAll().where('userId', '=', userId), 'id', page)

export const insertAlert = (
  database: Database,
  alert: AlertFields & { userId: string; createdAt: Date },
): Promise<AlertRow> =>
  database
    .insertInto('alerts')
    .values({ ...alert, ...toCriteriaColumns(alert.criteria) })
    .returningAll()
    .executeTakeFirstOrThrow()

export const updateAlertRow = (database: Database, id: string, alert: AlertFields): Promise<AlertRow> =>
  database
    .updateTable('alerts')
    .set({ ...alert, ...toCriteriaColumns(alert.criteria) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()

export const deleteAlertRow = async (transaction: Database, id: string): Promise<void> => {
  await transaction.deleteFrom('alerts').where('id', '=', id).execute()
  await transaction.deleteFrom('alertMatches').where('alertId', '=', id).execute()
}

export const deactivateAlerts = async (database: Database, userId: string): Promise<void> => {
  await database.updateTable('alerts').set({ active: false }).where('userId', '=', userId).execute()
}

/**
 * One notification for each active alert that `car` matches and `excludedCar` does not.
 * The primary key of `alert_matches` drops every pair that has notified before.
 */
export const buildMatchSource = (car: CarRow, key: CarAlertMessageKey, excludedCar?: CarRow): NotificationSource => {
  const { make, makeAr, model, modelAr, year, price } = car
  const message = { key, car: { make, makeAr, model, modelAr, year }, price }
  // `is true` forces a hashed subplan. As a join, a low row estimate would choose a quadratic nested loop.
  return sql`
    matching as materialized (
      select id, user_id, criteria from alerts
      where active and ${buildAlertCondition(car)} and not ${excludedCar ? buildAlertCondition(excludedCar) : false}
    ),
    recorded as (
      insert into alert_matches (alert_id, car_id) select id, ${car.id} from matching
      on conflict do nothing returning alert_id
    ),
    source as (
      select user_id, 'car_alert' as type, ${`/cars/${car.id}`} as target_route,
        jsonb_set(${message}, '{alert}', criteria) as message
      from matching where (id in (select alert_id from recorded)) is true
    )
  `
}
