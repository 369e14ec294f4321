import { randomBytes, randomInt } from 'node:crypto'

import { ApiError, createFieldError } from '@qist/contract'
import { parsePhone } from '@qist/rules'

import type { DataKey } from '@/adapters/dataKey'
import { toLogFields } from '@/config/logger'
import type { Controller } from '@/controllers/controller'
import { toUser } from '@/controllers/shared/users'
import { signInMessages } from '@/lang/signInMessages'
import { consumeSignInCode, type HashedCode, insertSession, revokeSession, saveSignInCode } from '@/models/sessionModel'
import { findOrCreateUser, updateUser } from '@/models/userModel'
import { runInTransaction } from '@/services'

const CODE_LIFETIME_MS = 5 * 60 * 1000
const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000

const hashCode = (dataKey: DataKey, recipient: string, code: string): HashedCode => ({
  recipientHash: dataKey.computeHmac(recipient),
  codeHash: dataKey.computeHmac(`${recipient} ${code}`),
})

export const getSignInChannels: Controller<'getSignInChannels'> = async ({ senders }) => ({
  sms: Boolean(senders.sms),
  email: Boolean(senders.email),
})

export const requestCode: Controller<'requestCode'> = async (context, { to }) => {
  const { clock, database, dataKey, rateLimiters } = context
  const clientAddress = context.getClientAddress()
  const channel = parsePhone(to) ? 'sms' : 'email'
  const sendMessage = context.senders[channel]
  if (!sendMessage) {
    throw createFieldError('to', `${channel}_unavailable`)
  }

  // In this order, one network address cannot use up the recipient's whole allowance.
  const recipientAndAddress = `${to} ${clientAddress}`
  await rateLimiters.codesPerAddress.consumePoint(clientAddress)
  await rateLimiters.codesPerRecipientAndAddress.consumePoint(recipientAndAddress)
  await rateLimiters.codesPerRecipient.consumePoint(to)

  const code = String(randomInt(1_000_000)).padStart(6, '0')
  await saveSignInCode(database, hashCode(dataKey, to, code), new Date(clock.now().getTime() + CODE_LIFETIME_MS))
  const t = signInMessages[context.language]
  try {
    await sendMessage({ to, subject: t('subject'), text: t('text', { code }) })
  } catch (error) {
    context.logger.error('Sign-in code delivery failed', { channel, ...toLogFields(error) })
    await rateLimiters.codesPerRecipientAndAddress.refundPoint(recipientAndAddress)
    await rateLimiters.codesPerRecipient.refundPoint(to)
    throw new ApiError('sender_unavailable')
  }
  return {}
}

export const createSession: Controller<'createSession'> = async (context, { to, code }) => {
  const { clock, database, dataKey, rateLimiters } = context
  // Charged first and refunded on success, so that concurrent guesses cannot exceed the limit.
  await rateLimiters.wrongCodes.consumePoint(to)
  if (!(await consumeSignInCode(database, hashCode(dataKey, to, code), clock.now()))) {
    throw createFieldError('code', 'wrong_code')
  }
  await rateLimiters.wrongCodes.refundPoint(to)

  const user = await findOrCreateUser(database, to, context.language)
  const token = randomBytes(32).toString('base64url')
  await insertSession(database, token, user.id, new Date(clock.now().getTime() + SESSION_LIFETIME_MS))
  return { token, user: toUser(context, user) }
}

export const deleteSession: Controller<'deleteSession'> = (context) =>
  runInTransaction(context, async ({ database, session }) => {
    await updateUser(database, session.userId, { pushId: null })
    await revokeSession(database, session.tokenHash)
    return {}
  })
