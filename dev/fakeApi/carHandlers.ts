import {
  type Car,
  type CarAlert,
  type CarQuery,
  type CarSort,
  decodeCarCosts,
  decodeCriteria,
  decodePricing,
  encodeCriteria,
  type PageQuery,
  requireFound,
  type ResponseOf,
} from '@qist/contract'
import {
  calculateCarTotal,
  decodeMoney,
  getCarTotalRange,
  isInRange,
  matchesCriteria,
  resolveCarName,
  searchCatalog,
} from '@qist/rules'

import {
  createId,
  createRecord,
  type FakeContext,
  type FakeHandlers,
  type FakeState,
  filterOwned,
  getById,
  paginateItems,
  prependItem,
} from './state'

const SORT_KEYS: Record<CarSort, (car: Car) => number> = {
  newest: (car) => -Number(car.id),
  price_asc: (car) => decodeMoney(car.priceOMR),
  price_desc: (car) => -decodeMoney(car.priceOMR),
  year_desc: (car) => -car.year,
  mileage_asc: (car) => car.mileageKm,
}

const findCars = ({ cars, catalog, pricing }: FakeState, query: CarQuery): Car[] => {
  const { q, minPriceOMR, maxMonthlyOMR, transmission } = query
  const totalRange = maxMonthlyOMR && pricing && getCarTotalRange(decodePricing(pricing), decodeMoney(maxMonthlyOMR))
  const getSortKey = SORT_KEYS[query.sort ?? 'newest']
  return cars
    .filter((car) => car.status === 'available')
    .filter((car) => matchesCriteria({ ...car, ...decodeCarCosts(car) }, decodeCriteria(query, catalog)))
    .filter(
      (car) =>
        !q || searchCatalog(catalog, q).some(({ make, model }) => make.name === car.make && model.name === car.model),
    )
    .filter((car) => !minPriceOMR || decodeMoney(car.priceOMR) >= decodeMoney(minPriceOMR))
    .filter((car) => !totalRange || isInRange(calculateCarTotal(decodeCarCosts(car)), totalRange))
    .filter((car) => !transmission || car.transmission === transmission)
    .sort((first, second) => getSortKey(first) - getSortKey(second))
}

const getFavoriteIds = ({ state, user }: FakeContext): string[] => state.favoriteIdsByUser.get(user.id) ?? []

const listFavorites = (context: FakeContext, query: PageQuery = {}): ResponseOf<'listFavorites'> => {
  const carIds = getFavoriteIds(context)
  return {
    ...paginateItems(
      carIds.map((id) => getById(context.state.cars, id)),
      query,
    ),
    carIds,
  }
}

const saveFavoriteIds = (context: FakeContext, carIds: string[]): ResponseOf<'listFavorites'> => {
  context.state.favoriteIdsByUser.set(context.user.id, [...new Set(carIds)])
  return listFavorites(context)
}

const toAlert = (state: FakeState, alert: Omit<CarAlert, 'matchCount'>): CarAlert => ({
  ...alert,
  matchCount: findCars(state, alert).length,
})

export const carHandlers = {
  listMakes: ({ state }) => ({ items: state.catalog.makes, nextCursor: null }),
  listCars: ({ state }, query) => {
    const cars = findCars(state, query)
    return { ...paginateItems(cars, query), total: query.cursor ? undefined : cars.length }
  },
  getCar: ({ state }, { id }) =>
    getById(
      state.cars.filter(({ status }) => status !== 'draft'),
      id,
    ),
  getPricing: ({ state }) => requireFound(state.pricing),

  getSetupProgress: ({ state }) => ({
    hasPricing: Boolean(state.pricing),
    hasPublishedCar: findCars(state, {}).length > 0,
    hasApplication: state.applications.length > 0,
  }),
  savePricing: ({ state }, pricing) => {
    state.pricing = pricing
    return pricing
  },
  uploadPhoto: ({ state }) => ({ url: `/photos/${createId(state)}.jpg` }),
  listStaffCars: ({ state }, query) =>
    paginateItems(
      state.cars.filter(({ status }) => !query.status || status === query.status),
      query,
    ),
  getStaffCar: ({ state }, { id }) => getById(state.cars, id),
  createCar: ({ state }, input) => {
    const { makeAr, modelAr } = resolveCarName(state.catalog, input)
    return prependItem(state.cars, {
      ...input,
      ...createRecord(state),
      makeAr: makeAr ?? input.make,
      modelAr: modelAr ?? input.model,
      thumbnailUrl: input.photoUrls[0] ?? null,
    })
  },
  updateCar: ({ state }, changes) => {
    const car = getById(state.cars, changes.id)
    return Object.assign(car, changes, resolveCarName(state.catalog, { ...car, ...changes }))
  },

  listFavorites,
  addFavorites: (context, { carIds }) => saveFavoriteIds(context, [...carIds, ...getFavoriteIds(context)]),
  removeFavorite: (context, { id }) =>
    saveFavoriteIds(
      context,
      getFavoriteIds(context).filter((carId) => carId !== id),
    ),

  listAlerts: ({ state, user }, query) =>
    paginateItems(
      filterOwned(state.alerts, user).map((alert) => toAlert(state, alert)),
      query,
    ),
  createAlert: ({ state, user }, input) => {
    const criteria = encodeCriteria(decodeCriteria(input, state.catalog))
    return toAlert(
      state,
      prependItem(state.alerts, { ...createRecord(state), ...criteria, userId: user.id, active: input.active ?? true }),
    )
  },
  updateAlert: ({ state, user }, changes) => {
    const alert = getById(filterOwned(state.alerts, user), changes.id)
    return toAlert(state, Object.assign(alert, changes, resolveCarName(state.catalog, { ...alert, ...changes })))
  },
  deleteAlert: ({ state, user }, { id }) => {
    state.alerts.splice(state.alerts.indexOf(getById(filterOwned(state.alerts, user), id)), 1)
    return {}
  },
} satisfies Partial<FakeHandlers>
