import type { User } from '@qist/contract'
import { useState } from 'react'

import { MenuRow } from '@/components/MenuRow'
import { Notice } from '@/components/Notice'
import { accountMessages } from '@/lang/accountMessages'
import { useTranslator } from '@/lang/language'
import { ConfirmButton, ConfirmSheet } from '@/screens/shared/ConfirmSheet'
import { accountApi } from '@/store/accountApi'
import { useAppDispatch } from '@/store/hooks'
import { endSession } from '@/store/sessionSlice'

const WithdrawDeletionSheet = ({ onClose }: { onClose: () => void }) => {
  const t = useTranslator(accountMessages)
  const [withdrawDeletion] = accountApi.useWithdrawDeletionMutation()
  return (
    <ConfirmSheet
      label={t('withdrawDeletion')}
      message={t('deletionPending')}
      onConfirm={() => withdrawDeletion({})}
      onClose={onClose}
    />
  )
}

/** Opens once when an account that awaits deletion signs in. */
export const WithdrawDeletionPrompt = () => {
  const isPending = Boolean(accountApi.endpoints.getMe.useQueryState({}).currentData?.deletionRequestedAt)
  const [isDismissed, setDismissed] = useState(false)
  return isPending && !isDismissed && <WithdrawDeletionSheet onClose={() => setDismissed(true)} />
}

export const AccountDeletionRow = ({ user }: { user: User }) => {
  const t = useTranslator(accountMessages)
  const dispatch = useAppDispatch()
  const [requestDeletion] = accountApi.useRequestDeletionMutation()
  const [isWithdrawing, setWithdrawing] = useState(false)

  if (user.deletionRequestedAt) {
    return (
      <>
        <MenuRow icon="restore" label={t('withdrawDeletion')} onPress={() => setWithdrawing(true)} />
        {isWithdrawing && <WithdrawDeletionSheet onClose={() => setWithdrawing(false)} />}
      </>
    )
  }
  return (
    <ConfirmButton
      isDestructive
      label={t('deleteAccount')}
      message={t('deletionEffects')}
      onConfirm={() => requestDeletion({})}
      onSuccess={() => dispatch(endSession({ hasExpired: false }))}
      renderTrigger={(openSheet) => (
        <MenuRow isDestructive icon="delete-outline" label={t('deleteAccount')} onPress={openSheet} />
      )}
    >
      <Notice tone="info" message={t('deletionRetention')} />
    </ConfirmButton>
  )
}
