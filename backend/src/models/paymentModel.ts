import type { Payment } from '@qist/contract'
import { encodeMoney } from '@qist/rules'
import type { Insertable } from 'kysely'

import type { Database } from '@/models/database'
import type { PaymentTable, Tables } from '@/models/tables'

export const listPayments = async (
  database: Database,
  column: 'id' | 'contractId',
  value: string,
): Promise<Payment[]> => {
  const rows = await database
    .selectFrom('payments')
    .leftJoin('paymentReversals', 'paymentReversals.paymentId', 'payments.id')
    .selectAll('payments')
    .select(['paymentReversals.createdAt as reversedAt', 'reason as reversalReason'])
    .where(column, '=', value)
    .orderBy('id', 'desc')
    .execute()
  return rows.map(({ amount, createdAt, reversedAt, ...row }) => ({
    ...row,
    amountOMR: encodeMoney(amount),
    createdAt: createdAt.toISOString(),
    reversedAt: reversedAt?.toISOString() ?? null,
  }))
}

export const findPayment = async (database: Database, id: string): Promise<Payment | undefined> =>
  (await listPayments(database, 'id', id))[0]

export const insertPayment = (database: Database, payment: Insertable<PaymentTable>): Promise<{ id: string }> =>
  database.insertInto('payments').values(payment).returning('id').executeTakeFirstOrThrow()

/** Returns false if the payment is already reversed. */
export const insertReversal = async (database: Database, reversal: Tables['paymentReversals']): Promise<boolean> => {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('paymentReversals')
    .values(reversal)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst()
  return numInsertedOrUpdatedRows === 1n
}
