import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Heading } from '@/components/Text'

const CARD_CLASSES = 'overflow-hidden rounded-card border border-line bg-surface'

interface CardProps {
  children: ReactNode
  title?: string
  /** Shown at the end of the title row. */
  accessory?: ReactNode
  /** Without padding, for rows that run from edge to edge. */
  isFlush?: boolean
  testID?: string
}

export const Card = ({ children, title, accessory, isFlush, testID }: CardProps) => (
  <View testID={testID} className={`${CARD_CLASSES} ${isFlush ? '' : 'gap-3 p-4'}`}>
    {title !== undefined && (
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading className="shrink">{title}</Heading>
        {accessory}
      </View>
    )}
    {children}
  </View>
)

interface PressableCardProps {
  children: ReactNode
  onPress: () => void
}

export const PressableCard = ({ children, onPress }: PressableCardProps) => (
  <Pressable role="button" onPress={onPress} className={`${CARD_CLASSES} gap-3 p-4 active:bg-accent-soft`}>
    {children}
  </Pressable>
)

export const Divider = () => <View className="h-px bg-line" />
