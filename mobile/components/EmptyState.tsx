import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Heading, Text } from '@/components/Text'
import { BACKGROUND_TONES, type StatusTone } from '@/components/tones'

interface EmptyStateProps {
  icon: IconName
  title: string
  body?: string
  tone?: StatusTone
  /** What to do next. */
  children?: ReactNode
}

export const EmptyState = ({ icon, title, body, tone = 'muted', children }: EmptyStateProps) => (
  <View className="w-full max-w-100 gap-2 self-center px-4 py-8">
    <View className={`mb-2 size-18 items-center justify-center self-center rounded-full ${BACKGROUND_TONES[tone]}`}>
      <Icon name={icon} size={36} tone={tone} />
    </View>
    <Heading align="center">{title}</Heading>
    {body !== undefined && (
      <Text tone="muted" align="center">
        {body}
      </Text>
    )}
    {children !== undefined && <View className="mt-3 gap-2">{children}</View>}
  </View>
)
