import { createFieldError } from '@qist/contract'

import type { Controller } from '@/controllers/controller'
import { isSmsAvailable, toNationalIdColumns, toUser } from '@/controllers/shared/users'
import { getUser, releasePushId, updateUser } from '@/models/userModel'
import { runInTransaction } from '@/services'

export const getMe: Controller<'getMe'> = async (context) =>
  toUser(context, await getUser(context.database, context.session.userId))

export const updateMe: Controller<'updateMe'> = (context, { nationalId, ...changes }) =>
  runInTransaction(context, async ({ database, dataKey, session }) => {
    if (changes.smsEnabled && !isSmsAvailable(context, await getUser(database, session.userId))) {
      throw createFieldError('smsEnabled', 'sms_unavailable')
    }
    // A device whose previous user signed out while offline must stop receiving that user's pushes.
    if (changes.pushId) {
      await releasePushId(database, changes.pushId)
    }
    const nationalIdColumns = nationalId === undefined ? {} : toNationalIdColumns(dataKey, nationalId)
    return toUser(context, await updateUser(database, session.userId, { ...changes, ...nationalIdColumns }))
  })
