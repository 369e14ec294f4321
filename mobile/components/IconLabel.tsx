import { View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Text, type TextProps } from '@/components/Text'

interface IconLabelProps extends TextProps {
  icon: IconName
}

export const IconLabel = ({ icon, tone = 'muted', variant = 'note', ...textProps }: IconLabelProps) => (
  <View className="shrink flex-row items-center gap-1">
    <Icon name={icon} size={16} tone={tone} />
    <Text className="shrink" variant={variant} tone={tone} {...textProps} />
  </View>
)
