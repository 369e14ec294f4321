import { type Car, type CarSummary, encodeCarCosts } from '@qist/contract'
import type { Insertable, Selectable, Updateable } from 'kysely'

import { getThumbnailPath } from '@/adapters/photoStore'
import type { Database } from '@/models/database'
import type { CarTable } from '@/models/tables'

export type CarRow = Selectable<CarTable>

export const toCarSummary = ({ make, makeAr, model, modelAr, year, photoUrls }: CarRow): CarSummary => ({
  make,
  makeAr,
  model,
  modelAr,
  year,
  thumbnailUrl: photoUrls[0] ? getThumbnailPath(photoUrls[0]) : null,
})

export const toCar = (row: CarRow): Car => ({
  id: row.id,
  ...toCarSummary(row),
  mileageKm: row.mileageKm,
  fuel: row.fuel,
  transmission: row.transmission,
  color: row.color,
  ...encodeCarCosts(row),
  photoUrls: row.photoUrls,
  status: row.status,
  createdAt: row.createdAt.toISOString(),
})

export const findCar = (database: Database, id: string): Promise<CarRow | undefined> =>
  database.selectFrom('cars').selectAll().where('id', '=', id).executeTakeFirst()

/** Also guards the car's applications: every change of their status takes this lock first. */
export const lockCar = (transaction: Database, id: string): Promise<CarRow | undefined> =>
  transaction.selectFrom('cars').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()

export const insertCar = (database: Database, car: Insertable<CarTable>): Promise<CarRow> =>
  database.insertInto('cars').values(car).returningAll().executeTakeFirstOrThrow()

export const updateCarRow = (database: Database, id: string, changes: Updateable<CarTable>): Promise<CarRow> =>
  database.updateTable('cars').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow()

export const hasPublishedCar = async (database: Database): Promise<boolean> =>
  Boolean(await database.selectFrom('cars').select('id').where('wasPublished', '=', true).limit(1).executeTakeFirst())
