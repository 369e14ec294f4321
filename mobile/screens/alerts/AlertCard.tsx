import type { CarAlert } from '@qist/contract'
import { describeAlert } from '@qist/i18n'
import { decodeMoney } from '@qist/rules'
import { useNavigation } from '@react-navigation/native'
import { Pressable, View } from 'react-native'

import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Pill } from '@/components/Pill'
import { Switch } from '@/components/Switch'
import { Text } from '@/components/Text'
import { showFailure } from '@/components/Toasts'
import { useCarNavigation } from '@/hooks/useCarNavigation'
import { alertMessages } from '@/lang/alertMessages'
import { useFormatter, useLanguage, useTranslator } from '@/lang/language'
import { pickCriteria } from '@/screens/alerts/AlertForm'
import { ConfirmButton } from '@/screens/shared/ConfirmSheet'
import { accountApi } from '@/store/accountApi'
import { selectIsOffline } from '@/store/connectionSlice'
import { useAppSelector } from '@/store/hooks'

const AlertSentence = ({ sentence, carName }: { sentence: string; carName: string }) => {
  const nameIndex = sentence.indexOf(carName)
  return (
    <Text className="flex-1">
      {sentence.slice(0, nameIndex)}
      <Text weight="semibold">{carName}</Text>
      {sentence.slice(nameIndex + carName.length)}
    </Text>
  )
}

const AlertStatus = ({ alert }: { alert: CarAlert }) => {
  const t = useTranslator(alertMessages)
  const { openCarList } = useCarNavigation()
  const matchLabel = t('matchCount', { count: alert.matchCount })
  if (!alert.active || alert.matchCount === 0) {
    return <Pill tone="muted" label={alert.active ? matchLabel : t('paused')} />
  }
  return (
    <Pressable
      role="button"
      onPress={() => openCarList(pickCriteria(alert))}
      className="max-w-full py-2 active:opacity-60"
    >
      <Pill tone="success" label={matchLabel} trailingIcon="chevron-right" />
    </Pressable>
  )
}

export const AlertCard = ({ alert }: { alert: CarAlert }) => {
  const t = useTranslator(alertMessages)
  const { formatCarName } = useFormatter()
  const navigation = useNavigation()
  const isOffline = useAppSelector(selectIsOffline)
  const [updateAlert] = accountApi.useUpdateAlertMutation()
  const [deleteAlert] = accountApi.useDeleteAlertMutation()
  const { id, maxPriceOMR } = alert
  const sentence = describeAlert({ ...alert, maxPrice: maxPriceOMR ? decodeMoney(maxPriceOMR) : null }, useLanguage())

  return (
    <Card isFlush testID="alert-card">
      <View className="flex-row items-center gap-4 px-4 pt-3">
        <AlertSentence sentence={sentence} carName={formatCarName(alert)} />
        <Switch
          label={sentence}
          isOn={alert.active}
          isDisabled={isOffline}
          onChange={(active) => updateAlert({ id, active }).then(showFailure)}
        />
      </View>
      <View className="flex-row items-center py-1 ps-4 pe-2">
        <View className="flex-1 items-start">
          <AlertStatus alert={alert} />
        </View>
        <IconButton
          icon="edit"
          tone="muted"
          label={t('editAlert')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('EditAlert', { id })}
        />
        <ConfirmButton
          isDestructive
          label={t('deleteAlert')}
          message={sentence}
          onConfirm={() => deleteAlert({ id })}
          renderTrigger={(openSheet) => (
            <IconButton
              icon="delete-outline"
              tone="muted"
              label={t('deleteAlert')}
              isDisabled={isOffline}
              onPress={openSheet}
            />
          )}
        />
      </View>
    </Card>
  )
}
