import type { CarQuery, CriteriaInput } from '@qist/contract'
import { type CatalogIndex, resolveSearchText } from '@qist/rules'

const UNSUPPORTED_FILTERS = ['minPriceOMR', 'maxMonthlyOMR', 'transmission'] as const

export type DroppedFilter = 'q' | (typeof UNSUPPORTED_FILTERS)[number]

const isConflicting = (first?: string | null, second?: string | null): boolean =>
  Boolean(first && second && first !== second)

/** Converts the car list's query to an alert's criteria, and lists the filters that an alert cannot hold. */
export const convertFiltersToAlert = (
  query: CarQuery,
  catalog: CatalogIndex,
): { criteria: CriteriaInput; droppedFilters: DroppedFilter[] } => {
  const droppedFilters = UNSUPPORTED_FILTERS.filter((name) => query[name])
  if (!query.q) {
    return { criteria: query, droppedFilters }
  }
  const resolved = resolveSearchText(catalog, query.q)
  if (!resolved || isConflicting(query.make, resolved.make) || isConflicting(query.model, resolved.model)) {
    return { criteria: query, droppedFilters: ['q', ...droppedFilters] }
  }
  return { criteria: { ...query, make: resolved.make, model: query.model ?? resolved.model }, droppedFilters }
}
