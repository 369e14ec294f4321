import {
  alertInputSchema,
  ApiError,
  type CarAlert,
  decodeCriteria,
  encodeCriteria,
  parseRequest,
  requireFound,
} from '@qist/contract'
import { areCriteriaEqual, type CarCriteria, LIMITS } from '@qist/rules'

import type { Controller } from '@/controllers/controller'
import { lockActiveUser } from '@/controllers/shared/users'
import {
  type AlertRow,
  deleteAlertRow,
  fetchAlertPage,
  insertAlert,
  listUserAlerts,
  updateAlertRow,
} from '@/models/alertModel'
import { countCars } from '@/models/carListModel'
import type { Database } from '@/models/database'
import { runInTransaction } from '@/services'

const loadCarAlert = async (
  database: Database,
  { id, userId, criteria, active, createdAt }: AlertRow,
): Promise<CarAlert> => ({
  id,
  userId,
  ...encodeCriteria(criteria),
  active,
  matchCount: await countCars(database, { status: 'available', criteria }),
  createdAt: createdAt.toISOString(),
})

const assertNoDuplicate = (otherAlerts: AlertRow[], criteria: CarCriteria): void => {
  if (otherAlerts.some((alert) => areCriteriaEqual(alert.criteria, criteria))) {
    throw new ApiError('duplicate_alert')
  }
}

export const listAlerts: Controller<'listAlerts'> = async ({ database, session }, query) => {
  const page = await fetchAlertPage(database, session.userId, query)
  return { ...page, items: await Promise.all(page.items.map((alert) => loadCarAlert(database, alert))) }
}

export const createAlert: Controller<'createAlert'> = (context, input) =>
  runInTransaction(context, async (scope) => {
    const { database, clock, loadReferenceData } = scope
    const user = await lockActiveUser(scope)
    const criteria = decodeCriteria(input, (await loadReferenceData(database)).catalog.index)
    const alerts = await listUserAlerts(database, user.id)
    assertNoDuplicate(alerts, criteria)
    if (alerts.length >= LIMITS.alertsPerUser) {
      throw new ApiError('alert_limit')
    }
    const active = input.active ?? true
    return loadCarAlert(
      database,
      await insertAlert(database, { userId: user.id, criteria, active, createdAt: clock.now() }),
    )
  })

export const updateAlert: Controller<'updateAlert'> = (context, { id, ...changes }) =>
  runInTransaction(context, async (scope) => {
    const { database, loadReferenceData } = scope
    const user = await lockActiveUser(scope)
    const alerts = await listUserAlerts(database, user.id)
    const alert = requireFound(alerts.find((candidate) => candidate.id === id))
    // Parsed again, because one changed year can reverse the stored range.
    const merged = parseRequest(alertInputSchema, { ...encodeCriteria(alert.criteria), ...changes })
    const criteria = decodeCriteria(merged, (await loadReferenceData(database)).catalog.index)
    assertNoDuplicate(
      alerts.filter((candidate) => candidate !== alert),
      criteria,
    )
    const active = changes.active ?? alert.active
    return loadCarAlert(database, await updateAlertRow(database, id, { criteria, active }))
  })

export const deleteAlert: Controller<'deleteAlert'> = (context, { id }) =>
  runInTransaction(context, async ({ database, session }) => {
    const alerts = await listUserAlerts(database, session.userId)
    requireFound(alerts.find((alert) => alert.id === id))
    await deleteAlertRow(database, id)
    return {}
  })
