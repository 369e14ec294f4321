import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { TEXT_TONES, type TextTone } from '@/components/tones'
import { type Direction, useDirection } from '@/lang/language'

const WEIGHTS = { regular: 'font-plex-regular', medium: 'font-plex-medium', semibold: 'font-plex-semibold' }

const VARIANTS = {
  display: { size: 'text-display leading-display', weight: 'semibold' },
  title: { size: 'text-title leading-title', weight: 'semibold' },
  heading: { size: 'text-heading leading-heading', weight: 'semibold' },
  button: { size: 'text-button leading-button', weight: 'semibold' },
  body: { size: 'text-body leading-body', weight: 'regular' },
  label: { size: 'text-label leading-label', weight: 'medium' },
  note: { size: 'text-label leading-label', weight: 'regular' },
  caption: { size: 'text-caption leading-caption', weight: 'regular' },
} as const

// Phones swap left and right in a right-to-left layout. Browsers do not.
const ALIGNMENTS = {
  start: 'native:text-left web:text-start',
  end: 'native:text-right web:text-end',
  center: 'text-center',
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  weight?: keyof typeof WEIGHTS
  tone?: TextTone
  align?: keyof typeof ALIGNMENTS
  direction?: Direction
}

export const Text = ({
  variant = 'body',
  weight,
  tone = 'ink',
  align = 'start',
  direction,
  className = '',
  ...props
}: TextProps) => {
  const layoutDirection = useDirection()
  const { size, weight: defaultWeight } = VARIANTS[variant]
  return (
    <NativeText
      className={`${size} ${WEIGHTS[weight ?? defaultWeight]} ${TEXT_TONES[tone]} ${ALIGNMENTS[align]} ${className}`}
      style={{ writingDirection: direction ?? layoutDirection }}
      maxFontSizeMultiplier={2}
      {...props}
    />
  )
}

export const Heading = (props: TextProps) => <Text role="heading" aria-level={2} variant="heading" {...props} />

const STARTS_IN_ARABIC = /^[^a-z\u0621-\u064a]*[\u0621-\u064a]/i

/** Text that a person wrote, which may not be in the app's language. */
export const UserText = (props: TextProps & { children: string }) => (
  <Text direction={STARTS_IN_ARABIC.test(props.children) ? 'rtl' : 'ltr'} {...props} />
)
