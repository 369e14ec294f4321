import { Platform, View, type ViewProps } from 'react-native'

import { type Direction, useDirection } from '@/lang/language'

export const getDirectionProps = (direction: Direction): Pick<ViewProps, 'style'> & { dir?: Direction } =>
  Platform.OS === 'web' ? { dir: direction } : { style: { direction } }

/** Sets the layout direction of a view hierarchy. A modal starts a new hierarchy. */
export const DirectionRoot = ({ className = '', children }: ViewProps) => (
  <View className={`flex-1 ${className}`} {...getDirectionProps(useDirection())}>
    {children}
  </View>
)
