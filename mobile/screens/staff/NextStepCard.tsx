import type { StaffApplication } from '@qist/contract'
import { canTransition, listNextStatuses, type NextApplicationStatus } from '@qist/rules'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { showFailure } from '@/components/Toasts'
import { applicationMessages } from '@/lang/applicationMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useTranslator } from '@/lang/language'
import { ConfirmSheet } from '@/screens/shared/ConfirmSheet'
import { OnlineButton } from '@/screens/shared/SubmitButton'
import { ReasonSheet } from '@/screens/staff/ReasonSheet'
import { staffApi } from '@/store/staffApi'

const needsReason = (status: NextApplicationStatus): boolean => status === 'rejected' || status === 'cancelled'

export const NextStepCard = ({ application: { id, status, contractId } }: { application: StaffApplication }) => {
  const t = useTranslator(deskMessages)
  const tApplication = useTranslator(applicationMessages)
  const navigation = useNavigation()
  const [changeStatus, { isLoading }] = staffApi.useChangeApplicationStatusMutation()
  const [pendingDecision, setPendingDecision] = useState<NextApplicationStatus | null>(null)
  const closeSheet = (): void => setPendingDecision(null)
  const nextStatuses = listNextStatuses('staff', status)

  const startStep = (nextStatus: NextApplicationStatus): void => {
    if (needsReason(nextStatus) || nextStatus === 'approved') {
      setPendingDecision(nextStatus)
    } else {
      void changeStatus({ id, status: nextStatus }).then(showFailure)
    }
  }

  return (
    <>
      {contractId !== null && (
        <Button
          label={tApplication('viewContract')}
          onPress={() => navigation.navigate('StaffContract', { id: contractId })}
        />
      )}
      {nextStatuses.length > 0 && (
        <Card title={t('nextStep')} testID="next-steps">
          {canTransition('contract', status, 'converted') && (
            <OnlineButton label={t('converted')} onPress={() => navigation.navigate('ContractBuilder', { id })} />
          )}
          {nextStatuses.map((nextStatus) => (
            <OnlineButton
              key={nextStatus}
              label={t(nextStatus)}
              variant={needsReason(nextStatus) ? 'danger' : 'primary'}
              isDisabled={isLoading}
              onPress={() => startStep(nextStatus)}
            />
          ))}
        </Card>
      )}
      {pendingDecision === 'approved' && (
        <ConfirmSheet
          label={t('approved')}
          message={t('approvalEffects')}
          onConfirm={() => changeStatus({ id, status: 'approved' })}
          onClose={closeSheet}
        />
      )}
      {pendingDecision !== null && needsReason(pendingDecision) && (
        <ReasonSheet
          label={t(pendingDecision)}
          onSubmit={(reason) => changeStatus({ id, status: pendingDecision, reason }).unwrap()}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
