import type { Language } from '@qist/i18n'
import type { Selectable, Updateable } from 'kysely'

import type { Database } from '@/models/database'
import type { UserTable } from '@/models/tables'

export type UserRow = Selectable<UserTable>

export const getUser = (database: Database, id: string): Promise<UserRow> =>
  database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow()

/** Serializes one user's writes. The lock order is user, car, application, contract. */
export const lockUser = (transaction: Database, id: string): Promise<UserRow | undefined> =>
  transaction.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()

export const findOrCreateUser = (database: Database, authId: string, language?: Language): Promise<UserRow> =>
  database
    .insertInto('users')
    .values({ authId, language })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet((row) => ({ role: row.ref('users.role') })))
    .returningAll()
    .executeTakeFirstOrThrow()

export const updateUser = (database: Database, id: string, changes: Updateable<UserTable>): Promise<UserRow> =>
  Object.values(changes).every((value) => value === undefined)
    ? getUser(database, id)
    : database.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow()

export const grantStaffRole = async (database: Database, authId: string): Promise<UserRow> => {
  const { id } = await findOrCreateUser(database, authId)
  return updateUser(database, id, { role: 'staff' })
}

export const releasePushId = async (database: Database, pushId: string): Promise<void> => {
  await database.updateTable('users').set({ pushId: null }).where('pushId', '=', pushId).execute()
}
