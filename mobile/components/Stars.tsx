import { Pressable, View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { useTranslator } from '@/lang/language'
import { reviewMessages } from '@/lang/reviewMessages'

const STAR_VALUES = [1, 2, 3, 4, 5]

const getStarIcon = (starValue: number, rating: number): IconName => {
  const nearestHalf = Math.round(rating * 2) / 2
  if (nearestHalf >= starValue) {
    return 'star'
  }
  return nearestHalf + 0.5 === starValue ? 'star-half' : 'star-border'
}

export const Stars = ({ rating, size = 18 }: { rating: number; size?: number }) => {
  const t = useTranslator(reviewMessages)
  return (
    <View accessible role="img" aria-label={t('stars', { rating: Number(rating.toFixed(1)) })} className="flex-row">
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size={size} tone="accent" />
      ))}
    </View>
  )
}

export const StarInput = ({ rating, onChange }: { rating: number; onChange: (rating: number) => void }) => {
  const t = useTranslator(reviewMessages)
  return (
    <View role="radiogroup" aria-label={t('rating')} className="flex-row">
      {STAR_VALUES.map((starValue) => (
        <Pressable
          key={starValue}
          role="radio"
          aria-checked={starValue === rating}
          aria-label={t('stars', { rating: starValue })}
          onPress={() => onChange(starValue)}
          className="size-11 items-center justify-center active:opacity-60"
        >
          <Icon name={getStarIcon(starValue, rating)} size={36} tone="accent" />
        </Pressable>
      ))}
    </View>
  )
}
