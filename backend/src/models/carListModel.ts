import { type CarSort, createFieldError, type Page, type PageQuery } from '@qist/contract'
import type { AmountRange, Baisa, CarCriteria, CarStatus, Transmission } from '@qist/rules'

import { LISTED_CAR_COLUMNS, type ListedCarRow } from '@/models/carModel'
import { buildCarConditions } from '@/models/criteriaSql'
import type { Database } from '@/models/database'
import { getPageSize, parseCursor, toPage } from '@/models/paging'
import { type BindParameter, fetchRowByText } from '@/models/textQuery'

export interface CarFilter {
  status?: CarStatus | null
  criteria?: CarCriteria
  modelIds?: number[]
  minPrice?: Baisa
  totalRange?: AmountRange
  transmission?: Transmission | null
}

interface SortOrder {
  direction: 'asc' | 'desc'
  /** Ties, and an order without a key, go by id. */
  key?: { column: string; field: 'price' | 'year' | 'mileageKm' }
}

const SORT_ORDERS: Record<CarSort, SortOrder> = {
  newest: { direction: 'desc' },
  price_asc: { direction: 'asc', key: { column: 'price', field: 'price' } },
  price_desc: { direction: 'desc', key: { column: 'price', field: 'price' } },
  year_desc: { direction: 'desc', key: { column: 'year', field: 'year' } },
  mileage_asc: { direction: 'asc', key: { column: 'mileage_km', field: 'mileageKm' } },
}

const buildFilterCondition = (filter: CarFilter, bindParameter: BindParameter): string => {
  const { status, criteria, modelIds, minPrice, totalRange, transmission } = filter
  const conditions = [
    status ? `status = ${bindParameter(status)}` : 'true',
    ...(criteria ? buildCarConditions(criteria, bindParameter) : []),
    modelIds && `model_id = any(${bindParameter(modelIds)})`,
    minPrice && `price >= ${bindParameter(minPrice)}`,
    totalRange && `total between ${bindParameter(totalRange.min)} and ${bindParameter(totalRange.max)}`,
    transmission && `transmission = ${bindParameter(transmission)}`,
  ]
  return conditions.filter(Boolean).join(' and ')
}

const buildCursorCondition = ({ direction, key }: SortOrder, cursor: string, bindParameter: BindParameter): string => {
  const operator = direction === 'asc' ? '>' : '<'
  const { id, sortValue } = parseCursor(cursor)
  if (!key) {
    return `id ${operator} ${bindParameter(id)}`
  }
  if (sortValue === undefined) {
    throw createFieldError('cursor', 'invalid')
  }
  return `(${key.column}, id) ${operator} (${bindParameter(sortValue)}, ${bindParameter(id)})`
}

const buildCountQuery = (condition: string): string => `select count(*)::integer from cars where ${condition}`

export const countCars = async (database: Database, filter: CarFilter): Promise<number> => {
  const { count } = await fetchRowByText<{ count: number }>(database, (bindParameter) =>
    buildCountQuery(buildFilterCondition(filter, bindParameter)),
  )
  return count
}

/** One round trip. The page arrives as one JSON value, which Node parses faster than twenty wide rows. */
export const fetchCarPage = async (
  database: Database,
  filter: CarFilter,
  page: PageQuery,
  { sort, includeTotal }: { sort: CarSort; includeTotal: boolean },
): Promise<Page<ListedCarRow> & { total?: number }> => {
  const order = SORT_ORDERS[sort]
  const { direction, key } = order
  const { rows, total } = await fetchRowByText<{ rows: ListedCarRow[] | null; total?: number }>(
    database,
    (bindParameter) => {
      const condition = buildFilterCondition(filter, bindParameter)
      return `
      select json_agg(page) as rows ${includeTotal ? `, (${buildCountQuery(condition)}) as total` : ''}
      from (
        select ${LISTED_CAR_COLUMNS} from cars
        where ${condition} and ${page.cursor ? buildCursorCondition(order, page.cursor, bindParameter) : 'true'}
        order by ${key ? `${key.column} ${direction},` : ''} cars.id ${direction}
        limit ${bindParameter(getPageSize(page) + 1)}
      ) page`
    },
  )
  const { items, nextCursor } = toPage(rows ?? [], page, (row) => (key ? `${row.id}_${row[key.field]}` : row.id))
  return { items, nextCursor, total }
}
