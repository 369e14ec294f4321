import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'

/** Asks before the user leaves a screen whose form has changes. */
export const UnsavedChangesGuard = ({ isActive }: { isActive: boolean }) => {
  const t = useTranslator(commonMessages)
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) {
    return null
  }
  const closeSheet = (): void => setBlockedAction(null)
  return (
    <Sheet title={t('discardTitle')} onClose={closeSheet}>
      <Text>{t('discardBody')}</Text>
      <Button
        variant="danger"
        label={t('discard')}
        onPress={() => {
          closeSheet()
          navigation.dispatch(blockedAction)
        }}
      />
      <Button variant="link" label={t('goBack')} onPress={closeSheet} />
    </Sheet>
  )
}
