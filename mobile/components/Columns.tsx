import { Children, type ReactNode } from 'react'
import { View } from 'react-native'

/** Equal columns that stack when the screen is too narrow for them. */
export const Columns = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap gap-3">
    {Children.map(children, (child) => child && <View className="shrink grow basis-[7.5rem]">{child}</View>)}
  </View>
)
