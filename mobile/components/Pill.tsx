import { View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'
import { BACKGROUND_TONES, type StatusTone } from '@/components/tones'

interface PillProps {
  label: string
  tone: StatusTone
  trailingIcon?: IconName
}

export const Pill = ({ label, tone, trailingIcon }: PillProps) => (
  <View className={`min-h-7 max-w-full flex-row items-center gap-1 rounded-full px-3 ${BACKGROUND_TONES[tone]}`}>
    <Text variant="label" tone={tone} className="shrink">
      {label}
    </Text>
    {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
  </View>
)
