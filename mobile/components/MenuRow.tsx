import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'

interface MenuRowProps {
  icon: IconName
  label: string
  onPress: () => void
  isDestructive?: boolean
  isExpanded?: boolean
  /** Replaces the chevron. */
  accessory?: ReactNode
}

/** A row of a flush card. The negative margin hides the first row's top border. */
export const MenuRow = ({ icon, label, onPress, isDestructive, isExpanded, accessory }: MenuRowProps) => (
  <Pressable
    role="button"
    aria-expanded={isExpanded}
    onPress={onPress}
    className="-mt-px min-h-12 flex-row items-center gap-2 border-t border-line px-4 py-2 active:bg-accent-soft"
  >
    <Icon name={icon} tone={isDestructive ? 'danger' : 'muted'} />
    <Text tone={isDestructive ? 'danger' : 'ink'} className="flex-1">
      {label}
    </Text>
    {accessory === undefined ? <Icon name="chevron-right" size={24} /> : accessory}
  </Pressable>
)

interface AccordionProps extends Pick<MenuRowProps, 'icon' | 'label'> {
  children: ReactNode
}

export const Accordion = ({ children, ...rowProps }: AccordionProps) => {
  const [isExpanded, setExpanded] = useState(false)
  return (
    <>
      <MenuRow
        {...rowProps}
        isExpanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        accessory={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={24} />}
      />
      {isExpanded && <View className="gap-3 px-4 pb-4">{children}</View>}
    </>
  )
}
