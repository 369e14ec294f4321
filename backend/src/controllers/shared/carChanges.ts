import type { Insertable, Updateable } from 'kysely'

import { sendNotifications } from '@/controllers/shared/notifications'
import { buildMatchSource } from '@/models/alertModel'
import { type CarRow, insertCar, updateCarRow } from '@/models/carModel'
import type { CarTable } from '@/models/tables'
import type { Services } from '@/services'

// Every write to a car goes through this module, inside a transaction, so that none skips alert matching.

export type CarColumns = Omit<Insertable<CarTable>, 'wasPublished' | 'createdAt'>

const announceCar = async (scope: Services, car: CarRow, previous?: CarRow): Promise<void> => {
  if (car.status !== 'available') {
    return
  }
  const source =
    previous?.status === 'available'
      ? buildMatchSource(car, car.price < previous.price ? 'car_cheaper' : 'car_new', previous)
      : buildMatchSource(car, previous?.wasPublished ? 'car_back' : 'car_new')
  await sendNotifications(scope, source)
}

export const addCar = async (scope: Services, columns: CarColumns): Promise<CarRow> => {
  const wasPublished = columns.status === 'available'
  const car = await insertCar(scope.database, { ...columns, wasPublished, createdAt: scope.clock.now() })
  await announceCar(scope, car)
  return car
}

/** `lockedCar` is the row as `lockCar` returned it in this transaction. */
export const changeCar = async (scope: Services, lockedCar: CarRow, changes: Updateable<CarTable>): Promise<CarRow> => {
  const wasPublished = lockedCar.wasPublished || changes.status === 'available'
  const car = await updateCarRow(scope.database, lockedCar.id, { ...changes, wasPublished })
  await announceCar(scope, car, lockedCar)
  return car
}
