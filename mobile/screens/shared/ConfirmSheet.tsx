import { type ReactNode, useState } from 'react'

import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { showFailure } from '@/components/Toasts'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { ConnectNotice, OnlineButton } from '@/screens/shared/SubmitButton'
import { isUnreachable, type MutationOutcome } from '@/services/apiClient'

interface ConfirmationProps<Data> {
  /** The sheet's title and its button's label. */
  label: string
  message?: string
  children?: ReactNode
  isDestructive?: boolean
  onConfirm: () => PromiseLike<MutationOutcome<Data>>
  onSuccess?: (data: Data) => void
}

export const ConfirmSheet = <Data,>({
  label,
  message,
  children,
  isDestructive,
  onConfirm,
  onSuccess,
  onClose,
}: ConfirmationProps<Data> & { onClose: () => void }) => {
  const t = useTranslator(commonMessages)
  const [isBusy, setBusy] = useState(false)

  const confirmAction = async (): Promise<void> => {
    setBusy(true)
    const outcome = await onConfirm()
    setBusy(false)
    // The sheet stays open for a retry. A refusal is a toast, because the refetch after it can unmount the sheet.
    if (isUnreachable(outcome.error)) {
      return
    }
    onClose()
    showFailure(outcome)
    if (outcome.data) {
      onSuccess?.(outcome.data)
    }
  }

  const footer = (
    <>
      <ConnectNotice />
      <OnlineButton
        label={label}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={confirmAction}
      />
      <Button variant="link" label={t('goBack')} onPress={onClose} />
    </>
  )
  return (
    <Sheet title={label} onClose={onClose} footer={footer}>
      {message !== undefined && <Text>{message}</Text>}
      {children}
    </Sheet>
  )
}

interface ConfirmButtonProps<Data> extends ConfirmationProps<Data> {
  /** Replaces the default button. */
  renderTrigger?: (openSheet: () => void) => ReactNode
}

export const ConfirmButton = <Data,>({ renderTrigger, ...props }: ConfirmButtonProps<Data>) => {
  const [isOpen, setOpen] = useState(false)
  const openSheet = (): void => setOpen(true)
  return (
    <>
      {renderTrigger?.(openSheet) ?? (
        <OnlineButton label={props.label} variant={props.isDestructive ? 'danger' : 'secondary'} onPress={openSheet} />
      )}
      {isOpen && <ConfirmSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}
