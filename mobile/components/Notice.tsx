import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'
import { BACKGROUND_TONES, type StatusTone } from '@/components/tones'

interface NoticeProps {
  tone: StatusTone
  message: string
  icon?: IconName
  /** Actions or details below the message. */
  children?: ReactNode
}

export const Notice = ({ tone, message, icon, children }: NoticeProps) => (
  <View className={`gap-2 rounded-field p-3 ${BACKGROUND_TONES[tone]}`}>
    <View role={tone === 'danger' ? 'alert' : undefined} className="flex-row gap-2">
      <Icon name={icon ?? (tone === 'danger' ? 'error' : 'info')} tone={tone} />
      <Text variant="label" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
    {children}
  </View>
)
