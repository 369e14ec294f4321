import { useNavigation } from '@react-navigation/native'

import { showToast } from '@/components/Toasts'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'

/** Returns the function that confirms a save and leaves the form's screen. */
export const useCloseAfterSave = (): (() => void) => {
  const t = useTranslator(commonMessages)
  const navigation = useNavigation()
  return () => {
    showToast('success', t('saved'))
    if (navigation.isFocused()) {
      navigation.goBack()
    }
  }
}
