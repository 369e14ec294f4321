import { codeRequestSchema, type ResponseOf, signInSchema } from '@qist/contract'
import { parsePhone } from '@qist/rules'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { BrandMark } from '@/components/BrandMark'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { FormInput } from '@/components/form/FormInput'
import { PhoneField } from '@/components/form/PhoneField'
import { Notice } from '@/components/Notice'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { Heading, Text } from '@/components/Text'
import { showFailure, showToast } from '@/components/Toasts'
import { useApiForm } from '@/hooks/useApiForm'
import { accountMessages } from '@/lang/accountMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { Screen } from '@/screens/shared/Screen'
import { OnlineButton, SubmitButton } from '@/screens/shared/SubmitButton'
import { useServices } from '@/services/appServices'
import { accountApi } from '@/store/accountApi'
import { signIn } from '@/store/accountThunks'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { publicApi } from '@/store/publicApi'
import { selectIsSignedIn } from '@/store/sessionSlice'

interface RecipientStepProps {
  channels: ResponseOf<'getSignInChannels'>
  onCodeSent: (recipient: string) => void
}

const RecipientStep = ({ channels, onCodeSent }: RecipientStepProps) => {
  const t = useTranslator(accountMessages)
  const [requestCode] = accountApi.useRequestCodeMutation()
  const form = useApiForm({
    schema: codeRequestSchema,
    defaultValues: { to: '' },
    onSubmit: async ({ to }) => {
      await requestCode({ to }).unwrap()
      onCodeSent(to)
    },
  })
  const fieldProps = { control: form.control, name: 'to', onSubmitEditing: form.submitForm } as const
  return (
    <>
      <Heading variant="title">{t('welcome')}</Heading>
      <Text tone="muted">{t('signInIntro')}</Text>
      {channels.email ? (
        <FormInput
          {...fieldProps}
          label={t(channels.sms ? 'phoneOrEmail' : 'emailOnly')}
          direction="ltr"
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <FormInput {...fieldProps} as={PhoneField} label={t('phoneOnly')} />
      )}
      <SubmitButton form={form} label={t('sendCode')} />
    </>
  )
}

interface CodeStepProps {
  recipient: string
  onCodeSent: (recipient: string) => void
  onChangeRecipient: () => void
}

const CodeStep = ({ recipient, onCodeSent, onChangeRecipient }: CodeStepProps) => {
  const t = useTranslator(accountMessages)
  const { formatPhone } = useFormatter()
  const dispatch = useAppDispatch()
  const [requestCode, { isLoading: isResending }] = accountApi.useRequestCodeMutation()
  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { to: recipient, code: '' },
    onSubmit: (request) => dispatch(signIn(request)),
  })

  const resendCode = async (): Promise<void> => {
    const outcome = await requestCode({ to: recipient })
    showFailure(outcome)
    if (outcome.data) {
      showToast('success', t('codeResent'))
      onCodeSent(recipient)
    }
  }

  return (
    <>
      <Heading variant="title">{t('enterCode')}</Heading>
      <Text tone="muted">
        {t('codeSent', { recipient: parsePhone(recipient) ? formatPhone(recipient) : recipient })}
      </Text>
      <FormInput
        control={form.control}
        name="code"
        label={t('code')}
        direction="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isEmphasized
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('signIn')} />
      <OnlineButton variant="link" label={t('resendCode')} isBusy={isResending} onPress={resendCode} />
      <Button variant="link" className="-mt-3" label={t('changeRecipient')} onPress={onChangeRecipient} />
    </>
  )
}

export const SignInView = () => {
  const t = useTranslator(accountMessages)
  const { SignInHint } = useServices()
  const hasExpired = useAppSelector((state) => state.session.hasExpired)
  const channelsQuery = publicApi.useGetSignInChannelsQuery({})
  const [sentCode, setSentCode] = useState<{ recipient: string; sentAt: number } | null>(null)
  const recordSentCode = (recipient: string): void => setSentCode({ recipient, sentAt: Date.now() })

  return (
    <Screen title={t('signIn')}>
      <QueryView query={channelsQuery}>
        {(channels) => (
          <ScrollBody>
            {hasExpired && <Notice tone="info" message={t('sessionExpired')} />}
            <Card>
              <BrandMark size={48} />
              {sentCode ? (
                <CodeStep
                  recipient={sentCode.recipient}
                  onCodeSent={recordSentCode}
                  onChangeRecipient={() => setSentCode(null)}
                />
              ) : (
                <RecipientStep channels={channels} onCodeSent={recordSentCode} />
              )}
            </Card>
            {SignInHint && <SignInHint key={sentCode?.sentAt} recipient={sentCode?.recipient ?? null} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  )
}

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>) => {
  const isSignedIn = useAppSelector(selectIsSignedIn)
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isSignedIn && isFocused) {
      navigation.goBack()
    }
  }, [isFocused, isSignedIn, navigation])
  return <SignInView />
}
