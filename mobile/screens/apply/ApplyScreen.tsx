import { decodeQuote } from '@qist/contract'
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { CarSummaryRow } from '@/components/car/CarSummaryRow'
import { Card, Divider } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { FormCheckbox } from '@/components/form/FormCheckbox'
import { FormInput } from '@/components/form/FormInput'
import { PhoneField } from '@/components/form/PhoneField'
import { IconLabel } from '@/components/IconLabel'
import { listSummaryRows } from '@/components/quote/quoteRows'
import { ScrollBody } from '@/components/ScrollBody'
import { ValueRows } from '@/components/ValueRows'
import { applicationMessages } from '@/lang/applicationMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useLanguage, useTranslator } from '@/lang/language'
import { privacyMessages } from '@/lang/privacyMessages'
import { quoteMessages } from '@/lang/quoteMessages'
import type { ScreenProps } from '@/navigation/routes'
import { ApplyFooter } from '@/screens/apply/ApplyFooter'
import { useApplicantForm } from '@/screens/apply/useApplicantForm'
import { toTermsParams } from '@/screens/calculator/savedTerms'
import { Screen } from '@/screens/shared/Screen'
import type { QuoteDraft } from '@/store/calculatorSlice'
import { useAppSelector } from '@/store/hooks'

const ApplyForm = ({ draft }: { draft: QuoteDraft }) => {
  const t = useTranslator(applicationMessages)
  const language = useLanguage()
  const navigation = useNavigation<ScreenProps<'Apply'>['navigation']>()
  const quote = decodeQuote(draft.quote)
  const form = useApplicantForm(draft.car.id)
  const { control } = form
  const editTerms = (): void => navigation.popTo('Calculator', { id: draft.car.id, ...toTermsParams(quote) })

  return (
    <ScrollBody footer={<ApplyFooter form={form} draft={draft} onEditTerms={editTerms} />}>
      <Card testID="apply-summary">
        <CarSummaryRow
          car={draft.car}
          subtitle={quoteMessages[language](`${quote.method}_full`)}
          accessory={<Button variant="link" label={commonMessages[language]('edit')} onPress={editTerms} />}
        />
        <Divider />
        <ValueRows rows={listSummaryRows(quote, language)} />
      </Card>
      <Card title={t('yourDetails')}>
        <FormInput control={control} name="fullName" label={t('fullName')} autoComplete="name" autoCapitalize="words" />
        <FormInput as={PhoneField} control={control} name="phone" label={t('phone')} />
        <View className="gap-1">
          <FormInput
            control={control}
            name="nationalId"
            label={t('nationalId')}
            inputMode="numeric"
            autoComplete="off"
          />
          <IconLabel icon="lock" variant="caption">
            {t('nationalIdHint')}
          </IconLabel>
        </View>
      </Card>
      <View>
        <FormCheckbox control={control} name="consent" label={t('consent')} />
        <Button
          variant="link"
          className="ms-9.5 self-start"
          label={privacyMessages[language]('title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </ScrollBody>
  )
}

export const ApplyScreen = ({ route, navigation }: ScreenProps<'Apply'>) => {
  const t = useTranslator(applicationMessages)
  const { id } = route.params
  const draft = useAppSelector((state) => state.calculator.quoteDraft)
  return (
    <Screen title={t(draft?.quote.method === 'cash' ? 'applyCashTitle' : 'applyTitle')}>
      {draft?.car.id === id ? (
        <ApplyForm draft={draft} />
      ) : (
        <EmptyState icon="calculate" title={t('chooseTerms')}>
          <Button label={t('openCalculator')} onPress={() => navigation.popTo('Calculator', { id })} />
        </EmptyState>
      )}
    </Screen>
  )
}
