import { profileSchema, type User } from '@qist/contract'
import { isolateLeftToRight } from '@qist/i18n'

import { Card } from '@/components/Card'
import { FormInput } from '@/components/form/FormInput'
import { PhoneField } from '@/components/form/PhoneField'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { Text } from '@/components/Text'
import { ValueRow } from '@/components/ValueRows'
import { useApiForm } from '@/hooks/useApiForm'
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave'
import { accountMessages } from '@/lang/accountMessages'
import { applicationMessages } from '@/lang/applicationMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { Screen } from '@/screens/shared/Screen'
import { SubmitButton } from '@/screens/shared/SubmitButton'
import { UnsavedChangesGuard } from '@/screens/shared/UnsavedChangesGuard'
import { accountApi } from '@/store/accountApi'

const ProfileForm = ({ user: { fullName, phone, nationalId } }: { user: User }) => {
  const t = useTranslator(applicationMessages)
  const tAccount = useTranslator(accountMessages)
  const tCommon = useTranslator(commonMessages)
  const closeAfterSave = useCloseAfterSave()
  const [updateMe] = accountApi.useUpdateMeMutation()
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { fullName, phone },
    onSubmit: (profile) => updateMe(profile).unwrap().then(closeAfterSave),
  })
  return (
    <ScrollBody footer={<SubmitButton form={form} label={tCommon('save')} />}>
      <Card>
        <Text tone="muted">{tAccount('profileHint')}</Text>
        <FormInput
          control={form.control}
          name="fullName"
          label={t('fullName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormInput as={PhoneField} control={form.control} name="phone" label={t('phone')} />
        {nationalId !== null && <ValueRow label={t('nationalId')} value={isolateLeftToRight(nationalId)} />}
      </Card>
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
    </ScrollBody>
  )
}

export const ProfileScreen = () => (
  <Screen title={useTranslator(accountMessages)('profile')}>
    <QueryView query={accountApi.useGetMeQuery({})}>{(user) => <ProfileForm user={user} />}</QueryView>
  </Screen>
)
