import { ApiError, type CarInput, createFieldError, decodeCarCosts, requireFound } from '@qist/contract'

import type { Controller } from '@/controllers/controller'
import { addCar, type CarColumns, changeCar } from '@/controllers/shared/carChanges'
import { isCarHeld } from '@/models/applicationModel'
import { fetchCarPage } from '@/models/carListModel'
import { findCar, lockCar, toCar } from '@/models/carModel'
import { addCarName, findCarName, searchModelIds } from '@/models/catalogModel'
import { mapPage } from '@/models/paging'
import { arePhotosStored, insertPhoto } from '@/models/photoModel'
import { runInTransaction, type Services } from '@/services'

/** Checks `car` against the stored photos and pricing, and adds a new make or model to the catalog. */
const prepareCarColumns = async ({ database, loadReferenceData }: Services, car: CarInput): Promise<CarColumns> => {
  const { year, mileageKm, fuel, transmission, color, status, photoUrls } = car
  const { catalog, pricing } = await loadReferenceData(database)
  if (!(await arePhotosStored(database, photoUrls))) {
    throw createFieldError('photoUrls', 'unknown_photo')
  }
  if (status === 'available' && photoUrls.length === 0) {
    throw new ApiError('photo_required')
  }
  if (status !== 'draft' && !pricing) {
    throw new ApiError('pricing_not_set')
  }
  const nameColumns = findCarName(catalog, car) ?? (await addCarName(database, car))
  return {
    ...nameColumns,
    ...decodeCarCosts(car),
    year,
    mileageKm,
    fuel,
    transmission,
    color,
    status,
    photoUrls: JSON.stringify(photoUrls),
  }
}

export const createCar: Controller<'createCar'> = (context, input) =>
  runInTransaction(context, async (scope) => toCar(await addCar(scope, await prepareCarColumns(scope, input))))

export const updateCar: Controller<'updateCar'> = (context, changes) =>
  runInTransaction(context, async (scope) => {
    const car = requireFound(await lockCar(scope.database, changes.id))
    const columns = await prepareCarColumns(scope, { ...toCar(car), makeAr: null, modelAr: null, ...changes })
    if (columns.status !== car.status && (await isCarHeld(scope.database, car.id))) {
      throw new ApiError('car_held')
    }
    return toCar(await changeCar(scope, car, columns))
  })

export const listStaffCars: Controller<'listStaffCars'> = async ({ database, loadReferenceData }, query) => {
  const modelIds = query.q ? searchModelIds((await loadReferenceData(database)).catalog, query.q) : undefined
  const filter = { status: query.status, modelIds }
  return mapPage(await fetchCarPage(database, filter, query, { sort: 'newest', includeTotal: false }), toCar)
}

export const getStaffCar: Controller<'getStaffCar'> = async ({ database }, { id }) =>
  toCar(requireFound(await findCar(database, id)))

export const uploadPhoto: Controller<'uploadPhoto'> = async ({ database, photoStore }, { photo }) => {
  const url = await photoStore.savePhoto(photo)
  await insertPhoto(database, url)
  return { url }
}
