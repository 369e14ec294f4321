import { Pressable, View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'
import type { TextTone } from '@/components/tones'

const MAX_BADGE_COUNT = 99

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  tone?: TextTone
  badgeCount?: number
  isDisabled?: boolean
  className?: string
}

export const IconButton = ({
  icon,
  label,
  onPress,
  tone = 'ink',
  badgeCount = 0,
  isDisabled,
  className = '',
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={`size-11 items-center justify-center rounded-full active:bg-line ${isDisabled ? 'opacity-35' : ''} ${className}`}
  >
    <Icon name={icon} size={24} tone={tone} />
    {badgeCount > 0 && (
      <View className="absolute end-0 top-0 min-w-5 rounded-full border border-surface bg-accent px-1">
        <Text variant="caption" weight="semibold" tone="inverse" align="center" maxFontSizeMultiplier={1.2}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Text>
      </View>
    )}
  </Pressable>
)
