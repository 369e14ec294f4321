import type { ContractRecord, InstallmentRecord, Page, PageQuery } from '@qist/contract'
import { getDueWindowEnd, type IsoDate, type ScheduleRow } from '@qist/rules'
import { type Insertable, sql, type Updateable } from 'kysely'

import type { Database } from '@/models/database'
import type { NotificationSource } from '@/models/notificationModel'
import { fetchPageById } from '@/models/paging'
import type { ContractTable } from '@/models/tables'

const selectContracts = (database: Database) =>
  database
    .selectFrom('contracts')
    .innerJoin('applications', 'applications.id', 'contracts.applicationId')
    .selectAll('contracts')
    .select(['carId', 'car', 'quote', 'fullName', 'phone'])

export const findContract = (database: Database, id: string): Promise<ContractRecord | undefined> =>
  selectContracts(database).where('contracts.id', '=', id).executeTakeFirst()

/** Also guards the contract's installments and payments. */
export const lockContract = (transaction: Database, id: string): Promise<ContractRecord | undefined> =>
  selectContracts(transaction).where('contracts.id', '=', id).forNoKeyUpdate('contracts').executeTakeFirst()

export const fetchContractPage = (
  database: Database,
  { userId, dueBefore }: { userId?: string; dueBefore?: IsoDate },
  page: PageQuery,
): Promise<Page<ContractRecord>> => {
  let query = selectContracts(database)
  if (userId) {
    query = query.where('contracts.userId', '=', userId)
  }
  if (dueBefore) {
    query = query.where('nextDueDate', '<', dueBefore)
  }
  return fetchPageById(query, 'contracts.id', page)
}

export const insertContract = async (
  transaction: Database,
  contract: Insertable<ContractTable>,
  schedule: ScheduleRow[],
): Promise<string> => {
  const { id } = await transaction.insertInto('contracts').values(contract).returning('id').executeTakeFirstOrThrow()
  const installments = schedule.map(({ seq, dueDate, amount }) => ({ contractId: id, seq, dueDate, amount }))
  await transaction.insertInto('installments').values(installments).execute()
  return id
}

export const updateContract = async (
  database: Database,
  id: string,
  changes: Updateable<ContractTable>,
): Promise<void> => {
  await database.updateTable('contracts').set(changes).where('id', '=', id).execute()
}

export const listInstallments = (database: Database, contractId: string): Promise<InstallmentRecord[]> =>
  database.selectFrom('installments').selectAll().where('contractId', '=', contractId).orderBy('seq').execute()

/** `installments` is the contract's whole schedule in `seq` order. */
export const savePaidAmounts = async (
  transaction: Database,
  contractId: string,
  installments: InstallmentRecord[],
  now: Date,
): Promise<void> => {
  await sql`
    update installments
    set paid = allocated.paid, paid_at = case when allocated.paid = amount then ${now}::timestamptz end
    from unnest(${installments.map(({ paid }) => paid)}::numeric[]) with ordinality as allocated (paid, seq)
    where contract_id = ${contractId} and installments.seq = allocated.seq and installments.paid <> allocated.paid
  `.execute(transaction)
}

/**
 * Advances `last_reminder` of each unpaid installment that needs a reminder on `today`, and yields one
 * notification per contract and kind. A row that a payment has locked waits for the next run.
 */
export const buildReminderSource = (today: IsoDate, contractId?: string): NotificationSource => {
  const reminderType = sql`case when due_date < ${today} then 'payment_late' else 'payment_upcoming' end`
  return sql`
    reminded as (
      update installments set last_reminder = ${reminderType}
      where ctid = any(array(
        select ctid from installments
        where paid_at is null and last_reminder <> 'payment_late' and due_date <= ${getDueWindowEnd(today)}
          and last_reminder <> ${reminderType} and ${contractId ? sql`contract_id = ${contractId}` : true}
        for no key update skip locked
      ))
      returning contract_id, last_reminder as type, due_date, amount - paid as unpaid
    ),
    grouped as (
      select contract_id, type, sum(unpaid) as unpaid, min(due_date) as due_date
      from reminded group by contract_id, type
    ),
    source as (
      select contracts.user_id, type, '/contracts/' || contract_id as target_route,
        jsonb_build_object(
          'key', type, 'car', car, 'method', quote -> 'method', 'amount', unpaid, 'dueDate', due_date
        ) as message
      from grouped
      join contracts on contracts.id = contract_id
      join applications on applications.id = application_id
      join users on users.id = contracts.user_id and purged_at is null
    )
  `
}
