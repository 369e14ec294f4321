import type { Language } from '@qist/i18n'
import { I18nManager, Platform } from 'react-native'

import { getDirection } from '@/lang/language'

export const applyLayoutDirection = (language: Language): void => {
  const direction = getDirection(language)
  if (Platform.OS === 'web') {
    document.documentElement.lang = language
    document.documentElement.dir = direction
    return
  }
  I18nManager.allowRTL(direction === 'rtl')
  I18nManager.forceRTL(direction === 'rtl')
}

/** Phones read the I18nManager flags only at start. */
export const isReloadRequired = (language: Language): boolean =>
  Platform.OS !== 'web' && I18nManager.isRTL !== (getDirection(language) === 'rtl')
