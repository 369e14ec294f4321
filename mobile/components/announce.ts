import { AccessibilityInfo, Platform } from 'react-native'

/** iOS has no live regions. Android and browsers use `aria-live`. */
export const announceOnIos = (message: string): void => {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message)
  }
}
