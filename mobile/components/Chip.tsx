import { Pressable } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'

interface ChipProps {
  label: string
  onPress: () => void
  isSelected: boolean
  role?: 'button' | 'radio'
  icon?: IconName
  trailingIcon?: IconName
}

export const Chip = ({ label, onPress, isSelected, role = 'button', icon, trailingIcon }: ChipProps) => {
  const tone = isSelected ? 'accent' : 'ink'
  const colors = isSelected ? 'border-accent bg-accent-soft' : 'border-line bg-surface'
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-48 grow flex-row items-center justify-center gap-1 rounded-full border px-2 active:opacity-60 ${colors}`}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone={isSelected ? 'accent' : 'muted'} />}
    </Pressable>
  )
}
