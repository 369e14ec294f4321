import { hash } from 'node:crypto'

import type { User } from '@qist/contract'

import { createBatchedLookup } from '@/models/batching'
import type { Database } from '@/models/database'

export interface Session {
  tokenHash: string
  userId: string
  role: User['role']
}

const MAX_CODE_ATTEMPTS = 5

const hashToken = (token: string): string => hash('sha256', token, 'base64url')

export const insertSession = async (
  database: Database,
  token: string,
  userId: string,
  expiresAt: Date,
): Promise<void> => {
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute()
}

const findSessionByHash = createBatchedLookup(
  (database, tokenHashes) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['tokenHash', 'userId', 'role', 'expiresAt'])
      .where('tokenHash', 'in', tokenHashes)
      .execute(),
  (session) => session.tokenHash,
)

export const findSession = async (database: Database, token: string, now: Date): Promise<Session | undefined> => {
  const session = await findSessionByHash(database, hashToken(token))
  return session && session.expiresAt > now ? session : undefined
}

export const revokeSession = async (database: Database, tokenHash: string): Promise<void> => {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute()
}

export const revokeAllSessions = async (database: Database, userId: string): Promise<void> => {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute()
}

export interface HashedCode {
  recipientHash: string
  codeHash: string
}

/** Replaces the recipient's previous code. */
export const saveSignInCode = async (database: Database, code: HashedCode, expiresAt: Date): Promise<void> => {
  const row = { ...code, expiresAt, attemptCount: 0 }
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('recipientHash').doUpdateSet(row))
    .execute()
}

/** Counts the attempt before comparing, so that concurrent guesses cannot exceed the limit. */
export const consumeSignInCode = async (database: Database, code: HashedCode, now: Date): Promise<boolean> => {
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set((row) => ({ attemptCount: row('attemptCount', '+', 1) }))
    .where('recipientHash', '=', code.recipientHash)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .executeTakeFirst()
  if (numUpdatedRows === 0n) {
    return false
  }
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('recipientHash', '=', code.recipientHash)
    .where('codeHash', '=', code.codeHash)
    .executeTakeFirst()
  return numDeletedRows === 1n
}

export const deleteExpiredCredentials = async (database: Database, now: Date): Promise<void> => {
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute()
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute()
}
