export const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  inverse: 'text-surface',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
}

export type TextTone = keyof typeof TEXT_TONES

export const BACKGROUND_TONES = {
  muted: 'bg-photo',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  info: 'bg-info-soft',
}

export type StatusTone = keyof typeof BACKGROUND_TONES
