import type { Baisa } from './money'
import { foldName } from './text'

export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric'] as const
export type Fuel = (typeof FUELS)[number]

export const TRANSMISSIONS = ['automatic', 'manual'] as const
export type Transmission = (typeof TRANSMISSIONS)[number]

export const CAR_STATUSES = ['draft', 'available', 'reserved', 'sold'] as const
export type CarStatus = (typeof CAR_STATUSES)[number]

/** An alert's fields. Null matches any value. Names are canonical, as `resolveCarName` returns them. */
export interface CarCriteria {
  make: string | null
  model: string | null
  yearFrom: number | null
  yearTo: number | null
  maxPrice: Baisa | null
  fuel: Fuel | null
}

export interface MatchableCar {
  make: string
  model: string
  year: number
  price: Baisa
  fuel: Fuel
}

/** The reference rule. The backend's SQL predicate is property-tested against it. */
export const matchesCriteria = (car: MatchableCar, criteria: CarCriteria): boolean =>
  (criteria.make === null || foldName(criteria.make) === foldName(car.make)) &&
  (criteria.model === null || foldName(criteria.model) === foldName(car.model)) &&
  (criteria.yearFrom === null || car.year >= criteria.yearFrom) &&
  (criteria.yearTo === null || car.year <= criteria.yearTo) &&
  (criteria.maxPrice === null || car.price <= criteria.maxPrice) &&
  (criteria.fuel === null || car.fuel === criteria.fuel)

const toCriteriaKey = ({ make, model, yearFrom, yearTo, maxPrice, fuel }: CarCriteria): string =>
  JSON.stringify([foldName(make ?? ''), foldName(model ?? ''), yearFrom, yearTo, maxPrice, fuel])

export const areCriteriaEqual = (first: CarCriteria, second: CarCriteria): boolean =>
  toCriteriaKey(first) === toCriteriaKey(second)
