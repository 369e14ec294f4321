import type { User, UserToggle } from '@qist/contract'
import { Linking, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Switch } from '@/components/Switch'
import { Text } from '@/components/Text'
import { showFailure } from '@/components/Toasts'
import { accountMessages } from '@/lang/accountMessages'
import { useTranslator } from '@/lang/language'
import { accountApi } from '@/store/accountApi'
import { registerForPush } from '@/store/accountThunks'
import { selectIsOffline } from '@/store/connectionSlice'
import { useAppSelector, useAppStore } from '@/store/hooks'

const TYPE_TOGGLES: UserToggle[] = ['notifyApplications', 'notifyPayments', 'notifyCarAlerts', 'notifyOffers']

const PushPermissionNotice = () => {
  const t = useTranslator(accountMessages)
  const store = useAppStore()

  const requestPermission = async (): Promise<void> => {
    await store.dispatch(registerForPush())
    // After a denial, the system no longer shows its own prompt.
    if (store.getState().session.isPushDenied) {
      await Linking.openSettings()
    }
  }

  return (
    <Notice tone="warning" icon="notifications-off" message={t('pushDenied')}>
      <Button variant="secondary" label={t('enableNotifications')} onPress={requestPermission} />
    </Notice>
  )
}

export const NotificationSettings = ({ user }: { user: User }) => {
  const t = useTranslator(accountMessages)
  const isOffline = useAppSelector(selectIsOffline)
  const isPushDenied = useAppSelector((state) => state.session.isPushDenied)
  const [updateMe] = accountApi.useUpdateMeMutation()
  const toggles: UserToggle[] = user.smsAvailable ? [...TYPE_TOGGLES, 'smsEnabled'] : TYPE_TOGGLES

  return (
    <Card title={t('notifications')}>
      {isPushDenied && <PushPermissionNotice />}
      <View>
        {toggles.map((toggle) => (
          <View key={toggle} className="flex-row items-center gap-3">
            <Text className="flex-1">{t(toggle)}</Text>
            <Switch
              label={t(toggle)}
              isOn={user[toggle]}
              isDisabled={isOffline}
              onChange={(isOn) => updateMe({ [toggle]: isOn }).then(showFailure)}
            />
          </View>
        ))}
        {user.smsAvailable && (
          <Text variant="caption" tone="muted">
            {t('smsHint')}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="muted">
        {t('togglesHint')}
      </Text>
    </Card>
  )
}
