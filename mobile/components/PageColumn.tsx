import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Centers content at a readable width on tablets and desks. */
export const PageColumn = ({ className = '', ...props }: ViewProps) => (
  <View className={`w-full max-w-page self-center ${className}`} {...props} />
)

/** Zero inside a tab, where the tab bar already clears the home indicator. */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets()
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0
}
