import { decodeQuote, type QuoteJson } from '@qist/contract'
import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { applicationMessages } from '@/lang/applicationMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { QuoteChangeSheet } from '@/screens/apply/QuoteChangeSheet'
import type { ApplicantForm } from '@/screens/apply/useApplicantForm'
import { SubmitButton } from '@/screens/shared/SubmitButton'
import { UnavailableCarFooter } from '@/screens/shared/UnavailableCar'
import { type QuoteDraft, setQuoteDraft } from '@/store/calculatorSlice'
import { useAppDispatch } from '@/store/hooks'

interface ApplyFooterProps {
  form: ApplicantForm
  draft: QuoteDraft
  onEditTerms: () => void
}

const Refusal = ({ message, label, onPress }: { message: string; label: string; onPress: () => void }) => (
  <>
    <Notice tone="danger" message={message} />
    <Button label={label} onPress={onPress} />
  </>
)

/** The submit button, or the way forward after the backend has refused the application. */
export const ApplyFooter = ({ form, draft, onEditTerms }: ApplyFooterProps) => {
  const t = useTranslator(applicationMessages)
  const tCommon = useTranslator(commonMessages)
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { code, message = '', fields, applicationId, quote: changedQuote } = form.failure ?? {}
  const termsError = fields?.downPaymentOMR ?? fields?.months

  const openApplication = (id: string): void => {
    form.clearFailure()
    navigation.navigate('Application', { id })
  }
  const acceptQuote = (quote: QuoteJson): void => {
    dispatch(setQuoteDraft({ ...draft, quote }))
    form.submitForm()
  }

  if (code === 'car_unavailable') {
    return <UnavailableCarFooter car={draft.car} />
  }
  if (applicationId) {
    return <Refusal message={message} label={t('viewApplication')} onPress={() => openApplication(applicationId)} />
  }
  if (code === 'idempotency_key_reused') {
    // An earlier attempt was saved, but its response was lost.
    return (
      <Refusal
        message={message}
        label={tCommon('Purchases')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Purchases' }, { pop: true })}
      />
    )
  }
  if (termsError) {
    return <Refusal message={`${t('termsInvalid')}\n${termsError}`} label={t('openCalculator')} onPress={onEditTerms} />
  }
  return (
    <>
      <Text variant="caption" tone="muted" align="center">
        {t('nothingToPay')}
      </Text>
      <SubmitButton form={form} label={t('submit')} />
      {changedQuote && (
        <QuoteChangeSheet
          previousQuote={decodeQuote(draft.quote)}
          currentQuote={decodeQuote(changedQuote)}
          onAccept={() => acceptQuote(changedQuote)}
          onClose={form.clearFailure}
        />
      )}
    </>
  )
}
