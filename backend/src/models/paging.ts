import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@qist/contract'
import { type SelectQueryBuilder, sql } from 'kysely'

export const getPageSize = (page: PageQuery): number => page.limit ?? DEFAULT_PAGE_SIZE

export const parseCursor = (cursor: string): { id: string; sortValue: string | undefined } => {
  const [id = '', sortValue] = cursor.split('_')
  return { id, sortValue }
}

/** `rows` holds one row more than the page size when another page follows. */
export const toPage = <Row>(rows: Row[], page: PageQuery, getCursor: (row: Row) => string): Page<Row> => {
  const items = rows.slice(0, getPageSize(page))
  const lastItem = items.at(-1)
  return { items, nextCursor: lastItem && rows.length > items.length ? getCursor(lastItem) : null }
}

export const mapPage = <Source extends Page<unknown>, Item>(
  page: Source,
  toItem: (row: Source['items'][number]) => Item,
): Omit<Source, 'items'> & { items: Item[] } => ({ ...page, items: page.items.map(toItem) })

/** Keyset pagination on `idColumn`. `getCursor` reads that column from a row. */
export const fetchPageById = async <Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: string,
  page: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
  getCursor = (row: Row): string => row.id,
): Promise<Page<Row>> => {
  const id = sql.ref(idColumn)
  const remainder = page.cursor ? query.where(id, direction === 'asc' ? '>' : '<', parseCursor(page.cursor).id) : query
  const rows = await remainder
    .orderBy(id, direction)
    .limit(getPageSize(page) + 1)
    .execute()
  return toPage(rows, page, getCursor)
}
