import type { Review } from '@qist/contract'
import { getMuscatDate } from '@qist/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Pill } from '@/components/Pill'
import { Stars } from '@/components/Stars'
import { Text, UserText } from '@/components/Text'
import { useFormatter, useTranslator } from '@/lang/language'
import { reviewMessages } from '@/lang/reviewMessages'

interface ReviewCardProps {
  review: Review
  title?: string
  /** Actions. */
  children?: ReactNode
}

export const ReviewCard = ({ review, title, children }: ReviewCardProps) => {
  const t = useTranslator(reviewMessages)
  const { formatDate } = useFormatter()
  return (
    <Card title={title ?? review.authorName ?? t('anonymous')} accessory={<Stars rating={review.rating} />}>
      {review.text !== '' && <UserText>{review.text}</UserText>}
      <View className="flex-row flex-wrap items-center gap-x-4">
        <Text variant="caption" tone="muted" className="grow">
          {formatDate(getMuscatDate(new Date(review.createdAt)))}
        </Text>
        {review.hidden && <Pill tone="warning" label={t('hidden')} />}
        {children}
      </View>
    </Card>
  )
}
