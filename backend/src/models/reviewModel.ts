import type { Page, PageQuery, Review } from '@qist/contract'
import { type Insertable, type Selectable, sql } from 'kysely'

import type { Database } from '@/models/database'
import { fetchPageById, mapPage } from '@/models/paging'
import type { ReviewTable, Tables } from '@/models/tables'

const selectReviews = (database: Database) =>
  database
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .selectAll('reviews')
    .select(sql<string | null>`split_part(full_name, ' ', 1)`.as('authorName'))

const toReview = (row: Selectable<ReviewTable> & Pick<Review, 'authorName'>): Review => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
})

export const findReview = async (
  database: Database,
  column: 'id' | 'userId',
  value: string,
): Promise<Review | undefined> => {
  const row = await selectReviews(database).where(`reviews.${column}`, '=', value).executeTakeFirst()
  return row && toReview(row)
}

export const fetchReviewPage = async (
  database: Database,
  scope: 'visible' | 'all',
  page: PageQuery,
): Promise<Page<Review>> => {
  const query = scope === 'all' ? selectReviews(database) : selectReviews(database).where('hidden', '=', false)
  return mapPage(await fetchPageById(query, 'reviews.id', page), toReview)
}

export const getReviewTotals = (database: Database): Promise<Tables['reviewTotals']> =>
  database.selectFrom('reviewTotals').selectAll().executeTakeFirstOrThrow()

export const upsertReview = async (database: Database, review: Insertable<ReviewTable>): Promise<void> => {
  await database
    .insertInto('reviews')
    .values(review)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ rating: review.rating, text: review.text }))
    .execute()
}

export const setReviewHidden = async (transaction: Database, userId: string, hidden: boolean): Promise<void> => {
  await transaction.updateTable('users').set({ reviewHidden: hidden }).where('id', '=', userId).execute()
  await transaction.updateTable('reviews').set({ hidden }).where('userId', '=', userId).execute()
}

export const deleteReview = async (database: Database, userId: string): Promise<void> => {
  await database.deleteFrom('reviews').where('userId', '=', userId).execute()
}
