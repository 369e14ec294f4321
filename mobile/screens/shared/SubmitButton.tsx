import { Button, type ButtonProps } from '@/components/Button'
import { Notice } from '@/components/Notice'
import type { Submission } from '@/hooks/useApiForm'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { selectIsOffline } from '@/store/connectionSlice'
import { useAppSelector } from '@/store/hooks'

/** Disabled while offline. */
export const OnlineButton = ({ isDisabled, ...props }: ButtonProps) => (
  <Button {...props} isDisabled={useAppSelector(selectIsOffline) || isDisabled} />
)

export const ConnectNotice = () => {
  const t = useTranslator(commonMessages)
  return useAppSelector(selectIsOffline) && <Notice tone="warning" icon="cloud-off" message={t('connectToContinue')} />
}

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  form: Submission
}

export const SubmitButton = ({ form, ...props }: SubmitButtonProps) => {
  const isOffline = useAppSelector(selectIsOffline)
  return (
    <>
      <ConnectNotice />
      {form.failure && !isOffline && <Notice tone="danger" message={form.failure.message} />}
      <OnlineButton {...props} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  )
}
