import { type CarQuery, decodeCriteria, requireFound } from '@qist/contract'
import { decodeMoney, getCarTotalRange } from '@qist/rules'

import type { Controller } from '@/controllers/controller'
import { type CarFilter, fetchCarPage } from '@/models/carListModel'
import { findCar, toCar } from '@/models/carModel'
import { searchModelIds } from '@/models/catalogModel'
import { mapPage } from '@/models/paging'
import type { ReferenceData } from '@/models/referenceCache'

const toCarFilter = (query: CarQuery, { catalog, pricing }: ReferenceData): CarFilter => ({
  status: 'available',
  criteria: decodeCriteria(query, catalog.index),
  modelIds: query.q ? searchModelIds(catalog, query.q) : undefined,
  minPrice: query.minPriceOMR ? decodeMoney(query.minPriceOMR) : undefined,
  totalRange: query.maxMonthlyOMR && pricing ? getCarTotalRange(pricing, decodeMoney(query.maxMonthlyOMR)) : undefined,
  transmission: query.transmission,
})

export const listCars: Controller<'listCars'> = async ({ database, loadReferenceData }, query) => {
  const filter = toCarFilter(query, await loadReferenceData(database))
  const page = await fetchCarPage(database, filter, query, {
    sort: query.sort ?? 'newest',
    includeTotal: !query.cursor,
  })
  return mapPage(page, toCar)
}

export const getCar: Controller<'getCar'> = async ({ database }, { id }) => {
  const car = await findCar(database, id)
  return toCar(requireFound(car?.status === 'draft' ? undefined : car))
}

export const listMakes: Controller<'listMakes'> = async ({ database, loadReferenceData }) => {
  const { catalog } = await loadReferenceData(database)
  return { items: catalog.index.makes, nextCursor: null }
}
