import type { Review } from '@qist/contract'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { ReviewCard } from '@/components/ReviewCard'
import { Stars } from '@/components/Stars'
import { Text } from '@/components/Text'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { reviewMessages } from '@/lang/reviewMessages'
import { ReviewForm } from '@/screens/reviews/ReviewForm'
import { ConfirmButton } from '@/screens/shared/ConfirmSheet'
import { Screen } from '@/screens/shared/Screen'
import { ConnectNotice, OnlineButton } from '@/screens/shared/SubmitButton'
import { accountApi } from '@/store/accountApi'
import { useAppSelector } from '@/store/hooks'
import { publicApi } from '@/store/publicApi'
import { selectIsSignedIn } from '@/store/sessionSlice'

const AverageRating = ({ average, count }: { average: number; count: number }) => (
  <Card testID="average-rating">
    <View className="flex-row flex-wrap items-center gap-x-4">
      <Text variant="display">{average.toFixed(1)}</Text>
      <View className="shrink">
        <Stars rating={average} size={24} />
        <Text variant="note" tone="muted">
          {useTranslator(reviewMessages)('reviewCount', { count })}
        </Text>
      </View>
    </View>
  </Card>
)

const SignInToReview = () => {
  const t = useTranslator(reviewMessages)
  const navigation = useNavigation()
  return <OnlineButton variant="secondary" label={t('signInToWrite')} onPress={() => navigation.navigate('SignIn')} />
}

const OwnReview = ({ review, onEdit }: { review: Review | null; onEdit: () => void }) => {
  const t = useTranslator(reviewMessages)
  const tCommon = useTranslator(commonMessages)
  const [deleteReview] = accountApi.useDeleteMyReviewMutation()
  if (!review) {
    return <OnlineButton label={t('write')} onPress={onEdit} />
  }
  return (
    <ReviewCard review={review} title={t('yourReview')}>
      <OnlineButton variant="link" label={tCommon('edit')} onPress={onEdit} />
      <ConfirmButton
        isDestructive
        label={t('deleteReview')}
        message={t('deleteBody')}
        onConfirm={() => deleteReview({})}
        renderTrigger={(openSheet) => <OnlineButton variant="link" label={tCommon('delete')} onPress={openSheet} />}
      />
    </ReviewCard>
  )
}

export const ReviewsScreen = () => {
  const t = useTranslator(reviewMessages)
  const isSignedIn = useAppSelector(selectIsSignedIn)
  const reviewsQuery = publicApi.useListReviewsInfiniteQuery({})
  const ownReview = accountApi.useGetMyReviewQuery({}, { skip: !isSignedIn }).currentData?.review
  const [isEditing, setEditing] = useState(false)

  if (isEditing && ownReview !== undefined) {
    return (
      <Screen title={t('title')}>
        <ReviewForm review={ownReview} onClose={() => setEditing(false)} />
      </Screen>
    )
  }
  const summary = reviewsQuery.currentData?.pages[0]
  const header = summary && (
    <>
      {summary.average !== null && <AverageRating average={summary.average} count={summary.count} />}
      <ConnectNotice />
      {!isSignedIn && <SignInToReview />}
      {ownReview !== undefined && <OwnReview review={ownReview} onEdit={() => setEditing(true)} />}
    </>
  )
  return (
    <Screen title={t('title')}>
      <PagedList
        query={reviewsQuery}
        header={header}
        renderItem={(review) => <ReviewCard review={review} />}
        emptyState={<EmptyState icon="star-border" title={t('noReviews')} body={t('noReviewsBody')} />}
      />
    </Screen>
  )
}
