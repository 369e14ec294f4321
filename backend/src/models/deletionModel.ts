import type { Page, PageQuery } from '@qist/contract'
import { type NotNull, type SqlBool, sql } from 'kysely'

import type { Database } from '@/models/database'
import { getPageSize, parseCursor, toPage } from '@/models/paging'

export interface DeletionRow {
  id: string
  fullName: string | null
  deletionRequestedAt: Date
  hasOpenContract: boolean
}

const ERASED_IDENTITY = { fullName: null, phone: null, nationalIdEncrypted: null, nationalIdMasked: null }
const PERSONAL_TABLES = ['sessions', 'favorites', 'alerts', 'notifications', 'reviews', 'idempotencyKeys'] as const

const hasOpenContract = sql<boolean>`exists (select from contracts where user_id = users.id and remaining > 0)`

/** Oldest first. A purged account returns once the contracts that kept its identity are completed. */
export const fetchDeletionPage = async (database: Database, page: PageQuery): Promise<Page<DeletionRow>> => {
  let query = database
    .selectFrom('users')
    .select(['id', 'fullName', 'deletionRequestedAt', hasOpenContract.as('hasOpenContract')])
    .where(sql<SqlBool>`purge_pending and (purged_at is null or not ${hasOpenContract})`)
    .$narrowType<{ deletionRequestedAt: NotNull }>()
  if (page.cursor) {
    const { id } = parseCursor(page.cursor)
    query = query.where(
      sql<SqlBool>`(deletion_requested_at, id) > (select deletion_requested_at, id from users where id = ${id})`,
    )
  }
  const rows = await query
    .orderBy('deletionRequestedAt')
    .orderBy('id')
    .limit(getPageSize(page) + 1)
    .execute()
  return toPage(rows, page, (row) => row.id)
}

const eraseLedgerText = async (transaction: Database, userId: string): Promise<void> => {
  await sql`
    with completed as (select id from contracts where user_id = ${userId} and remaining = 0),
    erased_responses as (
      delete from idempotency_keys where response ->> 'contractId' in (select id::text from completed)
    ),
    erased_payments as (
      update payments set reference = null where contract_id in (select id from completed) returning id
    )
    update payment_reversals set reason = null where payment_id in (select id from erased_payments)
  `.execute(transaction)
}

/** Keeps amounts, and the holder's identity on each contract with a balance. */
export const erasePersonalData = async (transaction: Database, userId: string, purgedAt: Date): Promise<void> => {
  const alertIds = transaction.selectFrom('alerts').select('id').where('userId', '=', userId)
  await transaction.deleteFrom('alertMatches').where('alertId', 'in', alertIds).execute()
  for (const table of PERSONAL_TABLES) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute()
  }
  await eraseLedgerText(transaction, userId)

  const applications = transaction.updateTable('applications').where('userId', '=', userId)
  await applications.set({ staffNote: null, reason: null }).execute()
  await applications
    .set({ ...ERASED_IDENTITY, searchTerms: [] })
    .where(sql<SqlBool>`not exists (select from contracts where application_id = applications.id and remaining > 0)`)
    .execute()

  await transaction
    .updateTable('users')
    .set({
      ...ERASED_IDENTITY,
      authId: null,
      pushId: null,
      role: 'customer',
      smsEnabled: false,
      purgedAt,
      purgePending: hasOpenContract,
    })
    .where('id', '=', userId)
    .execute()
}
