import { type StaffApplication, staffNoteSchema } from '@qist/contract'
import { isolateLeftToRight } from '@qist/i18n'

import { CallButton } from '@/components/CallButton'
import { Card, Divider } from '@/components/Card'
import { FormInput } from '@/components/form/FormInput'
import { ApplicationHeader, BuyerRow } from '@/components/purchase/PurchaseSummaries'
import { Timeline } from '@/components/purchase/Timeline'
import { QueryView } from '@/components/QueryView'
import { FrozenQuoteCard } from '@/components/quote/BreakdownCard'
import { ScrollBody } from '@/components/ScrollBody'
import { showFailure, showToast } from '@/components/Toasts'
import { ValueRow } from '@/components/ValueRows'
import { useApiForm } from '@/hooks/useApiForm'
import { useFreshSnapshot } from '@/hooks/useFreshSnapshot'
import { applicationMessages } from '@/lang/applicationMessages'
import { carMessages } from '@/lang/carMessages'
import { commonMessages } from '@/lang/commonMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { Screen } from '@/screens/shared/Screen'
import { OnlineButton, SubmitButton } from '@/screens/shared/SubmitButton'
import { UnsavedChangesGuard } from '@/screens/shared/UnsavedChangesGuard'
import { NextStepCard } from '@/screens/staff/NextStepCard'
import { staffApi } from '@/store/staffApi'

const ApplicantCard = ({ application }: { application: StaffApplication }) => {
  const t = useTranslator(deskMessages)
  const tApplication = useTranslator(applicationMessages)
  const tCar = useTranslator(carMessages)
  const [revealNationalId, { data: revealed, isLoading }] = staffApi.useRevealNationalIdMutation()
  const { id, nationalId } = application
  return (
    <Card>
      <ApplicationHeader application={application} />
      <Divider />
      <ValueRow label={t('carStatus')} value={tCar(application.carStatus)} />
      <BuyerRow fullName={application.fullName} />
      {nationalId !== null && (
        <ValueRow label={tApplication('nationalId')} value={isolateLeftToRight(revealed?.nationalId ?? nationalId)} />
      )}
      {nationalId !== null && !revealed && (
        <OnlineButton
          variant="link"
          icon="visibility"
          label={t('reveal')}
          isBusy={isLoading}
          onPress={() => revealNationalId({ id }).then(showFailure)}
        />
      )}
      <CallButton phone={application.phone} />
    </Card>
  )
}

const StaffNoteCard = ({ application: { id, staffNote } }: { application: StaffApplication }) => {
  const t = useTranslator(deskMessages)
  const tCommon = useTranslator(commonMessages)
  const [saveStaffNote] = staffApi.useSaveStaffNoteMutation()
  const form = useApiForm({
    schema: staffNoteSchema,
    defaultValues: { id, staffNote },
    onSubmit: async (values) => {
      await saveStaffNote(values).unwrap()
      form.reset(values)
      showToast('success', tCommon('saved'))
    },
  })
  return (
    <Card>
      <FormInput multiline control={form.control} name="staffNote" label={t('staffNote')} hint={t('staffNoteHint')} />
      <SubmitButton form={form} variant="secondary" label={t('saveNote')} />
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
    </Card>
  )
}

export const StaffApplicationScreen = ({ route }: ScreenProps<'StaffApplication'>) => {
  const t = useTranslator(applicationMessages)
  const applicationQuery = staffApi.useGetStaffApplicationQuery({ id: route.params.id })
  const snapshot = useFreshSnapshot(applicationQuery).currentData
  return (
    <Screen title={t('application')}>
      <QueryView query={applicationQuery}>
        {(application) => (
          <ScrollBody onRefresh={applicationQuery.refetch}>
            <ApplicantCard application={application} />
            <NextStepCard application={application} />
            {snapshot && <StaffNoteCard application={snapshot} />}
            <Timeline application={application} />
            <FrozenQuoteCard quote={application.quote} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  )
}
