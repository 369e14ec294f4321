import type { User } from '@qist/contract'
import type { Language } from '@qist/i18n'
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import type { Option } from '@/components/form/choice'
import { Icon } from '@/components/Icon'
import { MenuRow } from '@/components/MenuRow'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Heading, Text } from '@/components/Text'
import { accountMessages } from '@/lang/accountMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useLanguage, useTranslator } from '@/lang/language'
import { privacyMessages } from '@/lang/privacyMessages'
import { reviewMessages } from '@/lang/reviewMessages'
import { AccountDeletionRow } from '@/screens/account/AccountDeletion'
import { NotificationSettings } from '@/screens/account/NotificationSettings'
import { TabScreen } from '@/screens/shared/Screen'
import { SignInPrompt } from '@/screens/shared/SignInPrompt'
import { accountApi } from '@/store/accountApi'
import { changeLanguage, signOut } from '@/store/accountThunks'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectIsSignedIn } from '@/store/sessionSlice'

const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
]

const UserCard = ({ user }: { user: User }) => {
  const t = useTranslator(accountMessages)
  const navigation = useNavigation()
  return (
    <Card isFlush>
      <View className="flex-row items-center gap-3 p-4">
        <View className="size-12 items-center justify-center rounded-full bg-accent-soft">
          <Icon name="person" size={28} tone="accent" />
        </View>
        <View className="flex-1">
          <Heading>{user.fullName ?? t('welcome')}</Heading>
          <Text variant="note" tone="muted">
            {user.authId}
          </Text>
        </View>
      </View>
      {user.role === 'staff' && (
        <MenuRow icon="badge" label={t('staffArea')} onPress={() => navigation.navigate('Staff')} />
      )}
      <MenuRow icon="edit" label={t('profile')} onPress={() => navigation.navigate('Profile')} />
    </Card>
  )
}

export const AccountScreen = () => {
  const t = useTranslator(accountMessages)
  const language = useLanguage()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const isSignedIn = useAppSelector(selectIsSignedIn)
  const userQuery = accountApi.useGetMeQuery({}, { skip: !isSignedIn })
  const user = userQuery.currentData

  return (
    <TabScreen title={commonMessages[language]('Account')}>
      <ScrollBody>
        {isSignedIn ? (
          <QueryView query={userQuery}>{(loadedUser) => <UserCard user={loadedUser} />}</QueryView>
        ) : (
          <Card isFlush>
            <SignInPrompt icon="person-outline" body={t('signInBenefits')} />
          </Card>
        )}
        <Card title={t('language')}>
          <SegmentedControl
            label={t('language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => dispatch(changeLanguage(value))}
          />
        </Card>
        {user && <NotificationSettings user={user} />}
        <Card isFlush>
          <MenuRow
            icon="star-border"
            label={reviewMessages[language]('title')}
            onPress={() => navigation.navigate('Reviews')}
          />
          <MenuRow
            icon="lock-outline"
            label={privacyMessages[language]('title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          {isSignedIn && <MenuRow icon="logout" label={t('signOut')} onPress={() => dispatch(signOut())} />}
          {user && <AccountDeletionRow user={user} />}
        </Card>
      </ScrollBody>
    </TabScreen>
  )
}
