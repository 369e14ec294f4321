import { requireFound, type StaffApplication } from '@qist/contract'
import type { Language } from '@qist/i18n'
import { expandStatusFilter } from '@qist/rules'

import type { Controller } from '@/controllers/controller'
import { toApplication, transitionApplication } from '@/controllers/shared/applications'
import {
  type ApplicationRow,
  fetchApplicationPage,
  findApplication,
  insertNationalIdReveal,
  updateApplication,
} from '@/models/applicationModel'
import { mapPage } from '@/models/paging'
import { runInTransaction } from '@/services'

const toStaffApplication = (row: ApplicationRow, language: Language): StaffApplication => ({
  ...toApplication(row, language),
  staffNote: row.staffNote,
  carStatus: row.carStatus,
})

export const listStaffApplications: Controller<'listStaffApplications'> = async ({ database, language }, query) => {
  const statuses = query.status ? expandStatusFilter(query.status) : undefined
  const page = await fetchApplicationPage(database, { statuses, searchText: query.q }, query, 'asc')
  return mapPage(page, (application) => toStaffApplication(application, language))
}

export const getStaffApplication: Controller<'getStaffApplication'> = async ({ database, language }, { id }) =>
  toStaffApplication(requireFound(await findApplication(database, id)), language)

export const saveStaffNote: Controller<'saveStaffNote'> = async ({ database, clock, language }, { id, staffNote }) => {
  requireFound(await findApplication(database, id))
  return toStaffApplication(await updateApplication(database, id, { staffNote, updatedAt: clock.now() }), language)
}

export const changeApplicationStatus: Controller<'changeApplicationStatus'> = (context, { id, ...transition }) =>
  runInTransaction(context, async (scope) =>
    toStaffApplication(await transitionApplication(scope, id, { ...transition, actor: 'staff' }), scope.language),
  )

export const revealNationalId: Controller<'revealNationalId'> = async (context, { id }) => {
  const { database, dataKey, session, clock } = context
  const nationalIdEncrypted = requireFound((await findApplication(database, id))?.nationalIdEncrypted)
  await insertNationalIdReveal(database, id, session.userId, clock.now())
  return { nationalId: dataKey.decrypt(nationalIdEncrypted) }
}
