import { type Car, type InputOf, offerInputSchema } from '@qist/contract'
import { LANGUAGES } from '@qist/i18n'
import { useState } from 'react'

import { Card } from '@/components/Card'
import { FormInput } from '@/components/form/FormInput'
import { SelectField } from '@/components/form/SelectField'
import { Notice } from '@/components/Notice'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { UserText } from '@/components/Text'
import { showToast } from '@/components/Toasts'
import { useApiForm } from '@/hooks/useApiForm'
import { getDirection, useFormatter, useTranslator } from '@/lang/language'
import { staffMessages } from '@/lang/staffMessages'
import { ConfirmSheet } from '@/screens/shared/ConfirmSheet'
import { Screen } from '@/screens/shared/Screen'
import { SubmitButton } from '@/screens/shared/SubmitButton'
import { UnsavedChangesGuard } from '@/screens/shared/UnsavedChangesGuard'
import { OfferCarSheet } from '@/screens/staff/OfferCarSheet'
import { staffApi } from '@/store/staffApi'

const OfferForm = ({ audienceCount, onSent }: { audienceCount: number; onSent: () => void }) => {
  const t = useTranslator(staffMessages)
  const { formatCarTitle } = useFormatter()
  const [sendOffer] = staffApi.useSendOfferMutation()
  const [car, setCar] = useState<Car>()
  const [isChoosingCar, setChoosingCar] = useState(false)
  const [pendingOffer, setPendingOffer] = useState<InputOf<'sendOffer'> | null>(null)
  const form = useApiForm({
    schema: offerInputSchema,
    defaultValues: { title: { ar: '', en: '' }, body: { ar: '', en: '' } },
    onSubmit: (offer) => setPendingOffer(offer),
  })
  const audience = t('audience', { count: audienceCount })

  return (
    <ScrollBody footer={<SubmitButton form={form} label={t('reviewOffer')} />}>
      <Notice tone="info" icon="group" message={audience} />
      {LANGUAGES.map((language) => (
        <Card key={language}>
          <FormInput
            control={form.control}
            name={`title.${language}`}
            label={t(`title_${language}`)}
            direction={getDirection(language)}
          />
          <FormInput
            multiline
            control={form.control}
            name={`body.${language}`}
            label={t(`body_${language}`)}
            direction={getDirection(language)}
          />
        </Card>
      ))}
      <Card>
        <SelectField
          label={t('offerCar')}
          valueLabel={car ? formatCarTitle(car) : t('noOfferCar')}
          onPress={() => setChoosingCar(true)}
        />
      </Card>
      {isChoosingCar && <OfferCarSheet selectedCar={car} onSelect={setCar} onClose={() => setChoosingCar(false)} />}
      {pendingOffer && (
        <ConfirmSheet
          label={t('sendOffer')}
          message={`${audience} ${t('offerFinal')}`}
          onConfirm={() => sendOffer({ ...pendingOffer, carId: car?.id, idempotencyKey: form.idempotencyKey })}
          onSuccess={onSent}
          onClose={() => setPendingOffer(null)}
        >
          {LANGUAGES.map((language) => (
            <Card key={language}>
              <UserText weight="semibold">{pendingOffer.title[language]}</UserText>
              <UserText>{pendingOffer.body[language]}</UserText>
            </Card>
          ))}
        </ConfirmSheet>
      )}
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
    </ScrollBody>
  )
}

export const OfferScreen = () => {
  const t = useTranslator(staffMessages)
  const audienceQuery = staffApi.useGetOfferAudienceQuery({})
  // As the form's key, this gives the next offer empty fields and a new idempotency key.
  const [sentCount, setSentCount] = useState(0)
  const finishOffer = (): void => {
    showToast('success', t('offerSent'))
    setSentCount(sentCount + 1)
  }
  return (
    <Screen title={t('offers')}>
      <QueryView query={audienceQuery}>
        {({ count }) => <OfferForm key={sentCount} audienceCount={count} onSent={finishOffer} />}
      </QueryView>
    </Screen>
  )
}
