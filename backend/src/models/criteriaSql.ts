import { type CarCriteria, foldName } from '@qist/rules'
import { type Expression, type SqlBool, sql } from 'kysely'

import type { CarTable, CriteriaColumns } from '@/models/tables'
import type { BindParameter } from '@/models/textQuery'

// The car list and alert matching both derive their SQL from this table, so they cannot disagree.
const COMPARISONS = [
  { carField: 'makeKey', carColumn: 'make_key', operator: '=', criterion: 'makeKey' },
  { carField: 'modelKey', carColumn: 'model_key', operator: '=', criterion: 'modelKey' },
  { carField: 'year', carColumn: 'year', operator: '>=', criterion: 'yearFrom' },
  { carField: 'year', carColumn: 'year', operator: '<=', criterion: 'yearTo' },
  { carField: 'price', carColumn: 'price', operator: '<=', criterion: 'maxPrice' },
  { carField: 'fuel', carColumn: 'fuel', operator: '=', criterion: 'fuel' },
] as const

type ComparedCar = Pick<CarTable, (typeof COMPARISONS)[number]['carField']>

export const toCriteriaColumns = ({ make, model, yearFrom, yearTo, maxPrice, fuel }: CarCriteria): CriteriaColumns => ({
  makeKey: make === null ? null : foldName(make),
  modelKey: model === null ? null : foldName(model),
  yearFrom,
  yearTo,
  maxPrice,
  fuel,
})

/** Conditions on `cars` that select the rows matching `criteria`. */
export const buildCarConditions = (criteria: CarCriteria, bindParameter: BindParameter): string[] => {
  const columns = toCriteriaColumns(criteria)
  return COMPARISONS.filter(({ criterion }) => columns[criterion] !== null).map(
    ({ carColumn, operator, criterion }) => `${carColumn} ${operator} ${bindParameter(columns[criterion])}`,
  )
}

/** A condition on `alerts` that selects the rows that `car` matches. */
export const buildAlertCondition = (car: ComparedCar): Expression<SqlBool> => {
  const conditions = COMPARISONS.map(
    ({ carField, operator, criterion }) =>
      sql`(${sql.ref(criterion)} is null or ${car[carField]} ${sql.raw(operator)} ${sql.ref(criterion)})`,
  )
  return sql`(${sql.join(conditions, sql` and `)})`
}
