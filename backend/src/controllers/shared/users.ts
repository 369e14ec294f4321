import { ApiError, requireFound, type User } from '@qist/contract'
import { maskNationalId, parsePhone } from '@qist/rules'

import type { DataKey } from '@/adapters/dataKey'
import type { SessionContext } from '@/controllers/controller'
import { lockUser, type UserRow } from '@/models/userModel'
import type { Services } from '@/services'

/** SMS goes only to a number that the user has proved by signing in with it. */
export const isSmsAvailable = ({ senders }: Services, user: UserRow): boolean =>
  Boolean(senders.sms && user.authId && parsePhone(user.authId))

export const toUser = (services: Services, user: UserRow): User => ({
  id: user.id,
  authId: requireFound(user.authId),
  role: user.role,
  fullName: user.fullName,
  phone: user.phone,
  nationalId: user.nationalIdMasked,
  language: user.language,
  pushId: user.pushId,
  deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  notifyApplications: user.notifyApplications,
  notifyPayments: user.notifyPayments,
  notifyCarAlerts: user.notifyCarAlerts,
  notifyOffers: user.notifyOffers,
  smsEnabled: user.smsEnabled,
  smsAvailable: isSmsAvailable(services, user),
})

export const toNationalIdColumns = (
  dataKey: DataKey,
  nationalId: string | null,
): Pick<UserRow, 'nationalIdEncrypted' | 'nationalIdMasked'> => ({
  nationalIdEncrypted: nationalId && dataKey.encrypt(nationalId),
  nationalIdMasked: nationalId && maskNationalId(nationalId),
})

/** Locks the signed-in user for the transaction, and refuses an account that awaits deletion. */
export const lockActiveUser = async ({ database, session }: SessionContext): Promise<UserRow> => {
  const user = requireFound(await lockUser(database, session.userId))
  if (user.deletionRequestedAt) {
    throw new ApiError('deletion_pending')
  }
  return user
}
