import { contractInputSchema, decodeQuote, type StaffApplication } from '@qist/contract'
import { parseDate } from '@qist/rules'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import { Card, Divider } from '@/components/Card'
import { DateField } from '@/components/form/DateField'
import { FormInput } from '@/components/form/FormInput'
import { ApplicationHeader, BuyerRow } from '@/components/purchase/PurchaseSummaries'
import { QueryView } from '@/components/QueryView'
import { listSummaryRows } from '@/components/quote/quoteRows'
import { ScheduleTable } from '@/components/quote/ScheduleTable'
import { ScrollBody } from '@/components/ScrollBody'
import { ValueRows } from '@/components/ValueRows'
import { useApiForm } from '@/hooks/useApiForm'
import { useToday } from '@/hooks/useToday'
import { contractMessages } from '@/lang/contractMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useFormatter, useLanguage, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'
import type { ScreenProps } from '@/navigation/routes'
import { ConfirmSheet } from '@/screens/shared/ConfirmSheet'
import { Screen } from '@/screens/shared/Screen'
import { SubmitButton } from '@/screens/shared/SubmitButton'
import { staffApi } from '@/store/staffApi'

interface ContractFormProps {
  application: StaffApplication
  onCreated: (contractId: string) => void
}

const ContractForm = ({ application, onCreated }: ContractFormProps) => {
  const t = useTranslator(deskMessages)
  const language = useLanguage()
  const { formatDate } = useFormatter()
  const [createContract] = staffApi.useCreateContractMutation()
  const [isConfirming, setConfirming] = useState(false)
  const applicationId = application.id
  const quote = decodeQuote(application.quote)
  const form = useApiForm({
    schema: contractInputSchema,
    defaultValues: { applicationId, startDate: useToday() },
    onSubmit: () => setConfirming(true),
  })
  const startDate = parseDate(useWatch({ control: form.control, name: 'startDate' }))

  return (
    <ScrollBody footer={<SubmitButton form={form} label={t('converted')} />}>
      <Card>
        <ApplicationHeader application={application} />
        <BuyerRow fullName={application.fullName} />
        <Divider />
        <ValueRows rows={listSummaryRows(quote, language)} />
      </Card>
      <Card title={quoteMessages[language](`${quote.method}_schedule`)}>
        <FormInput
          as={DateField}
          control={form.control}
          name="startDate"
          label={contractMessages[language]('startDate')}
        />
        {startDate !== null && <ScheduleTable quote={quote} startDate={startDate} />}
      </Card>
      {isConfirming && startDate !== null && (
        <ConfirmSheet
          label={t('confirmContract')}
          message={t('contractEffects', { date: formatDate(startDate) })}
          onConfirm={() => createContract({ applicationId, startDate })}
          onSuccess={({ id }) => onCreated(id)}
          onClose={() => setConfirming(false)}
        />
      )}
    </ScrollBody>
  )
}

export const ContractBuilderScreen = ({ route, navigation }: ScreenProps<'ContractBuilder'>) => (
  <Screen title={useTranslator(deskMessages)('converted')}>
    <QueryView query={staffApi.useGetStaffApplicationQuery({ id: route.params.id })}>
      {(application) => (
        <ContractForm application={application} onCreated={(id) => navigation.replace('StaffContract', { id })} />
      )}
    </QueryView>
  </Screen>
)
