import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { ReviewCard } from '@/components/ReviewCard'
import { Stars } from '@/components/Stars'
import { Text } from '@/components/Text'
import { useTranslator } from '@/lang/language'
import { reviewMessages } from '@/lang/reviewMessages'
import { OwnReview } from '@/screens/reviews/OwnReview'
import { Screen } from '@/screens/shared/Screen'
import { ConnectNotice, OnlineButton } from '@/screens/shared/SubmitButton'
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
  return (
    <>
      <ConnectNotice />
      <OnlineButton variant="secondary" label={t('signInToWrite')} onPress={() => navigation.navigate('SignIn')} />
    </>
  )
}

export const ReviewsScreen = () => {
  const t = useTranslator(reviewMessages)
  const isSignedIn = useAppSelector(selectIsSignedIn)
  const reviewsQuery = publicApi.useListReviewsInfiniteQuery({})
  const summary = reviewsQuery.currentData?.pages[0]
  const header = summary && (
    <>
      {summary.average !== null && <AverageRating average={summary.average} count={summary.count} />}
      {isSignedIn ? <OwnReview /> : <SignInToReview />}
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
