import { Children, type ReactNode } from 'react'
import { View } from 'react-native'

import { useTextBasis } from '@/components/useTextBasis'

/** Equal columns that stack when the screen is too narrow for them. */
export const Columns = ({ children }: { children: ReactNode }) => {
  const basis = useTextBasis(7.5)
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className="shrink grow" style={basis}>
          {child}
        </View>
      ))}
    </View>
  )
}
