import { ActivityIndicator, Pressable } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'

const VARIANTS = {
  primary: { container: 'min-h-13 px-3 bg-accent active:bg-accent-pressed', tone: 'inverse' },
  secondary: { container: 'min-h-13 px-3 border border-accent bg-surface active:bg-accent-soft', tone: 'accent' },
  danger: { container: 'min-h-13 px-3 border border-danger bg-surface active:bg-danger-soft', tone: 'danger' },
  link: { container: 'min-h-11 min-w-11 active:opacity-60', tone: 'accent' },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isDisabled?: boolean
  isBusy?: boolean
  accessibilityLabel?: string
  className?: string
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  className = '',
}: ButtonProps) => {
  const { container, tone } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-field py-1 ${container} ${isDisabled ? 'opacity-45' : ''} ${className}`}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden colorClassName={tone === 'inverse' ? 'accent-surface' : 'accent-accent'} />
      )}
      {icon && !isBusy && <Icon name={icon} tone={tone} />}
      <Text
        variant={variant === 'link' ? 'body' : 'button'}
        weight="semibold"
        tone={tone}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  )
}
