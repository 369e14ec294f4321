import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { ReviewCard } from '@/components/ReviewCard'
import { showFailure } from '@/components/Toasts'
import { useTranslator } from '@/lang/language'
import { reviewMessages } from '@/lang/reviewMessages'
import { Screen } from '@/screens/shared/Screen'
import { OnlineButton } from '@/screens/shared/SubmitButton'
import { staffApi } from '@/store/staffApi'

export const StaffReviewsScreen = () => {
  const t = useTranslator(reviewMessages)
  const [moderateReview] = staffApi.useModerateReviewMutation()
  return (
    <Screen title={t('title')}>
      <PagedList
        query={staffApi.useListStaffReviewsInfiniteQuery({})}
        renderItem={(review) => (
          <ReviewCard review={review}>
            <OnlineButton
              variant="link"
              label={t(review.hidden ? 'show' : 'hide')}
              onPress={() => moderateReview({ id: review.id, hidden: !review.hidden }).then(showFailure)}
            />
          </ReviewCard>
        )}
        emptyState={<EmptyState icon="star-border" title={t('noReviews')} body={t('noReviewsBody')} />}
      />
    </Screen>
  )
}
