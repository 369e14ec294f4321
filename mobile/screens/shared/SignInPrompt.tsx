import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import type { IconName } from '@/components/Icon'
import { accountMessages } from '@/lang/accountMessages'
import { useTranslator } from '@/lang/language'

export const SignInPrompt = ({ icon, body }: { icon: IconName; body: string }) => {
  const t = useTranslator(accountMessages)
  const navigation = useNavigation()
  return (
    <EmptyState icon={icon} title={t('signInRequired')} body={body}>
      <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  )
}
