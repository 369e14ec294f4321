import type { Database } from '@/models/database'

interface IdempotencyKey {
  userId: string
  key: string
}

/**
 * Returns the earlier use of the key, or undefined after claiming it. The insert waits for a concurrent
 * transaction that holds the same key, and a rollback releases the claim.
 */
export const claimIdempotencyKey = async (
  transaction: Database,
  key: IdempotencyKey,
  requestHash: string,
): Promise<{ requestHash: string; response: object | null } | undefined> => {
  const claim = await transaction
    .insertInto('idempotencyKeys')
    .values({ ...key, requestHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst()
  if (claim) {
    return undefined
  }
  return transaction
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'response'])
    .where((row) => row.and(key))
    .executeTakeFirstOrThrow()
}

export const saveIdempotentResponse = async (
  transaction: Database,
  key: IdempotencyKey,
  response: object,
): Promise<void> => {
  await transaction
    .updateTable('idempotencyKeys')
    .set({ response })
    .where((row) => row.and(key))
    .execute()
}
