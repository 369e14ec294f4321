import { type CarSort, createFieldError, type Page, type PageQuery } from '@qist/contract'
import type { AmountRange, Baisa, CarCriteria, CarStatus, Transmission } from '@qist/rules'
import { type Expression, type SqlBool, sql } from 'kysely'

import type { CarRow } from '@/models/carModel'
import { buildCarConditions } from '@/models/criteriaSql'
import { type Database, rowCount } from '@/models/database'
import { fetchPageById, getPageSize, parseCursor, toPage } from '@/models/paging'

export interface CarFilter {
  status?: CarStatus | null
  criteria?: CarCriteria
  modelIds?: number[]
  minPrice?: Baisa
  totalRange?: AmountRange
  transmission?: Transmission | null
}

const SORT_ORDERS = {
  price_asc: { column: 'price', direction: 'asc' },
  price_desc: { column: 'price', direction: 'desc' },
  year_desc: { column: 'year', direction: 'desc' },
  mileage_asc: { column: 'mileageKm', direction: 'asc' },
} as const

const buildFilterCondition = (filter: CarFilter): Expression<SqlBool> => {
  const { status, criteria, modelIds, minPrice, totalRange, transmission } = filter
  const conditions = [
    status ? sql`status = ${sql.lit(status)}` : sql`true`,
    ...(criteria ? buildCarConditions(criteria) : []),
    modelIds && sql`model_id = any(${modelIds})`,
    minPrice && sql`price >= ${minPrice}`,
    totalRange && sql`total between ${totalRange.min} and ${totalRange.max}`,
    transmission && sql`transmission = ${transmission}`,
  ]
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`
}

export const countCars = async (database: Database, filter: CarFilter): Promise<number> => {
  const { count } = await database
    .selectFrom('cars')
    .select(rowCount)
    .where(buildFilterCondition(filter))
    .executeTakeFirstOrThrow()
  return count
}

export const fetchCarPage = async (
  database: Database,
  filter: CarFilter,
  sort: CarSort,
  page: PageQuery,
): Promise<Page<CarRow>> => {
  let query = database.selectFrom('cars').selectAll().where(buildFilterCondition(filter))
  if (sort === 'newest') {
    return fetchPageById(query, 'id', page)
  }

  const { column, direction } = SORT_ORDERS[sort]
  if (page.cursor) {
    const { id, sortValue } = parseCursor(page.cursor)
    if (sortValue === undefined) {
      throw createFieldError('cursor', 'invalid')
    }
    query = query.where(sql`(${sql.ref(column)}, id)`, direction === 'asc' ? '>' : '<', sql`(${sortValue}, ${id})`)
  }
  const rows = await query
    .orderBy(column, direction)
    .orderBy('id', direction)
    .limit(getPageSize(page) + 1)
    .execute()
  return toPage(rows, page, (row) => `${row.id}_${row[column]}`)
}
