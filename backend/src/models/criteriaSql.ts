import { type CarCriteria, foldName } from '@qist/rules'
import { type Expression, type SqlBool, sql } from 'kysely'

import type { CarTable, CriteriaColumns } from '@/models/tables'

// The car list and alert matching both derive their SQL from this table, so they cannot disagree.
const COMPARISONS = [
  { carColumn: 'makeKey', operator: sql`=`, criterion: 'makeKey' },
  { carColumn: 'modelKey', operator: sql`=`, criterion: 'modelKey' },
  { carColumn: 'year', operator: sql`>=`, criterion: 'yearFrom' },
  { carColumn: 'year', operator: sql`<=`, criterion: 'yearTo' },
  { carColumn: 'price', operator: sql`<=`, criterion: 'maxPrice' },
  { carColumn: 'fuel', operator: sql`=`, criterion: 'fuel' },
] as const

type ComparedCar = Pick<CarTable, (typeof COMPARISONS)[number]['carColumn']>

export const toCriteriaColumns = ({ make, model, yearFrom, yearTo, maxPrice, fuel }: CarCriteria): CriteriaColumns => ({
  makeKey: make === null ? null : foldName(make),
  modelKey: model === null ? null : foldName(model),
  yearFrom,
  yearTo,
  maxPrice,
  fuel,
})

/** Conditions on `cars` that select the rows matching `criteria`. */
export const buildCarConditions = (criteria: CarCriteria): Expression<SqlBool>[] => {
  const columns = toCriteriaColumns(criteria)
  return COMPARISONS.filter(({ criterion }) => columns[criterion] !== null).map(
    ({ carColumn, operator, criterion }) => sql`${sql.ref(carColumn)} ${operator} ${columns[criterion]}`,
  )
}

/** A condition on `alerts` that selects the rows that `car` matches. */
export const buildAlertCondition = (car: ComparedCar): Expression<SqlBool> => {
  const conditions = COMPARISONS.map(
    ({ carColumn, operator, criterion }) =>
      sql`(${sql.ref(criterion)} is null or ${car[carColumn]} ${operator} ${sql.ref(criterion)})`,
  )
  return sql`(${sql.join(conditions, sql` and `)})`
}
