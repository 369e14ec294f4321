import type { Page, PageQuery } from '@qist/contract'
import {
  type ApplicationStatus,
  type CarStatus,
  compactInput,
  foldName,
  OPEN_APPLICATION_STATUSES,
  parsePhone,
} from '@qist/rules'
import { type Expression, type Insertable, type Selectable, type SqlBool, sql, type Updateable } from 'kysely'

import type { Database } from '@/models/database'
import { fetchPageById } from '@/models/paging'
import type { ApplicationTable } from '@/models/tables'

export type ApplicationRow = Selectable<ApplicationTable> & { contractId: string | null; carStatus: CarStatus }

interface ApplicationFilter {
  userId?: string
  statuses?: readonly ApplicationStatus[]
  searchText?: string | null
}

const selectApplications = (database: Database) =>
  database
    .selectFrom('applications')
    .selectAll()
    .select([
      sql<string | null>`(select id from contracts where application_id = applications.id)`.as('contractId'),
      sql<CarStatus>`(select status from cars where id = applications.car_id)`.as('carStatus'),
    ])

/** The result holds only letters and digits, so it is safe inside a tsquery. */
export const toSearchTerms = (text: string): string[] =>
  text
    .split(/[\s-]+/)
    .map((word) => foldName(word).replace(/[^\p{L}\p{N}]/gu, ''))
    .filter(Boolean)
    // NFKD can expand one character into eighteen, and PostgreSQL rejects a lexeme over 2 KB.
    .map((term) => [...term].slice(0, 100).join(''))

const buildSearchCondition = (searchText: string): Expression<SqlBool> => {
  const id = /^(?:app-?)?(\d{1,15})$/i.exec(compactInput(searchText))?.[1] ?? null
  const prefixQuery = toSearchTerms(parsePhone(searchText) ?? searchText)
    .map((term) => `'${term}':*`)
    .join(' & ')
  return sql`(id = ${id} or array_to_tsvector(search_terms) @@ ${prefixQuery}::tsquery)`
}

export const findApplication = (database: Database, id: string): Promise<ApplicationRow | undefined> =>
  selectApplications(database).where('id', '=', id).executeTakeFirst()

/** Ordered by car, so that callers lock cars in a consistent order. */
export const listOpenApplications = (
  database: Database,
  column: 'userId' | 'carId',
  value: string,
): Promise<ApplicationRow[]> =>
  selectApplications(database)
    .where(column, '=', value)
    .where('status', 'in', OPEN_APPLICATION_STATUSES)
    .orderBy('carId')
    .execute()

export const fetchApplicationPage = (
  database: Database,
  { userId, statuses, searchText }: ApplicationFilter,
  page: PageQuery,
  direction: 'asc' | 'desc',
): Promise<Page<ApplicationRow>> => {
  let query = selectApplications(database)
  if (userId) {
    query = query.where('userId', '=', userId)
  }
  if (statuses) {
    query = query.where('status', 'in', statuses)
  }
  if (searchText) {
    query = query.where(buildSearchCondition(searchText))
  }
  return fetchPageById(query, 'id', page, direction)
}

export const isCarHeld = async (database: Database, carId: string): Promise<boolean> =>
  Boolean(
    await database
      .selectFrom('applications')
      .select('id')
      .where('carId', '=', carId)
      .where('status', 'in', ['approved', 'converted'])
      .executeTakeFirst(),
  )

export const hasApplication = async (database: Database): Promise<boolean> =>
  Boolean(await database.selectFrom('applications').select('id').limit(1).executeTakeFirst())

export const insertApplication = async (
  database: Database,
  application: Insertable<ApplicationTable>,
): Promise<ApplicationRow> => {
  const { id } = await database.insertInto('applications').values(application).returning('id').executeTakeFirstOrThrow()
  return selectApplications(database).where('id', '=', id).executeTakeFirstOrThrow()
}

export const updateApplication = async (
  database: Database,
  id: string,
  changes: Updateable<ApplicationTable>,
): Promise<ApplicationRow> => {
  await database.updateTable('applications').set(changes).where('id', '=', id).execute()
  return selectApplications(database).where('id', '=', id).executeTakeFirstOrThrow()
}

export const insertNationalIdReveal = async (
  database: Database,
  applicationId: string,
  staffId: string,
  revealedAt: Date,
): Promise<void> => {
  await database.insertInto('nationalIdReveals').values({ applicationId, staffId, revealedAt }).execute()
}

export const findEncryptedSample = async (database: Database): Promise<string | null | undefined> => {
  const row = await database
    .selectFrom('applications')
    .select('nationalIdEncrypted')
    .where('nationalIdEncrypted', 'is not', null)
    .limit(1)
    .executeTakeFirst()
  return row?.nationalIdEncrypted
}
