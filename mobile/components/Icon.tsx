import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { withUniwind } from 'uniwind'

import { TEXT_TONES, type TextTone } from '@/components/tones'
import { useDirection } from '@/lang/language'

export type IconName = keyof typeof MaterialIcons.glyphMap

const StyledIcon = withUniwind(MaterialIcons)

const DIRECTIONAL_ICONS: IconName[] = ['arrow-back', 'chevron-right', 'logout', 'star-half']
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] }

interface IconProps {
  name: IconName
  size?: number
  tone?: TextTone
}

export const Icon = ({ name, size = 20, tone = 'muted' }: IconProps) => {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICONS.includes(name)
  return (
    <StyledIcon
      aria-hidden
      name={name}
      size={size}
      className={TEXT_TONES[tone]}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  )
}
