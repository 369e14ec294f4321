import { requireFound } from '@qist/contract'

import type { Controller } from '@/controllers/controller'
import { lockActiveUser } from '@/controllers/shared/users'
import {
  deleteReview,
  fetchReviewPage,
  findReview,
  getReviewTotals,
  setReviewHidden,
  upsertReview,
} from '@/models/reviewModel'
import { runInTransaction } from '@/services'

export const listReviews: Controller<'listReviews'> = async ({ database }, query) => {
  const { reviewCount, ratingSum } = await getReviewTotals(database)
  return {
    ...(await fetchReviewPage(database, 'visible', query)),
    average: reviewCount === 0 ? null : ratingSum / reviewCount,
    count: reviewCount,
  }
}

export const getMyReview: Controller<'getMyReview'> = async ({ database, session }) => ({
  review: (await findReview(database, 'userId', session.userId)) ?? null,
})

export const saveMyReview: Controller<'saveMyReview'> = (context, { rating, text }) =>
  runInTransaction(context, async (scope) => {
    const user = await lockActiveUser(scope)
    await upsertReview(scope.database, {
      userId: user.id,
      rating,
      text: text ?? '',
      hidden: user.reviewHidden,
      createdAt: scope.clock.now(),
    })
    return requireFound(await findReview(scope.database, 'userId', user.id))
  })

export const deleteMyReview: Controller<'deleteMyReview'> = async ({ database, session }) => {
  await deleteReview(database, session.userId)
  return {}
}

export const listStaffReviews: Controller<'listStaffReviews'> = ({ database }, query) =>
  fetchReviewPage(database, 'all', query)

export const moderateReview: Controller<'moderateReview'> = (context, { id, hidden }) =>
  runInTransaction(context, async ({ database }) => {
    const review = requireFound(await findReview(database, 'id', id))
    await setReviewHidden(database, review.userId, hidden)
    return { ...review, hidden }
  })
