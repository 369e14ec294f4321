import type { Car } from '@qist/contract'
import { encodeMoney } from '@qist/rules'
import type { Insertable, Selectable, Updateable } from 'kysely'

import { getThumbnailPath } from '@/adapters/photoStore'
import { createBatchedLookup } from '@/models/batching'
import type { Database } from '@/models/database'
import type { CarTable } from '@/models/tables'
import { toIsoTimestampSql } from '@/models/textQuery'

export type CarRow = Selectable<CarTable>

/** The columns that a response needs. `createdAt` is text when the row arrives as JSON. */
export type ListedCarRow = Omit<CarRow, 'modelId' | 'makeKey' | 'modelKey' | 'total' | 'wasPublished' | 'createdAt'> & {
  createdAt: Date | string
}

export const LISTED_CAR_COLUMNS = `
  id::text, make, make_ar as "makeAr", model, model_ar as "modelAr", year, mileage_km as "mileageKm", fuel,
  transmission, color, price, registration_fee as "registrationFee", delivery_fee as "deliveryFee",
  roadside_assistance as "roadsideAssistance", photo_urls as "photoUrls", status,
  ${toIsoTimestampSql('created_at')} as "createdAt"
`

// One literal without spreads, because this runs for every listed car.
export const toCar = (row: ListedCarRow): Car => ({
  id: row.id,
  make: row.make,
  makeAr: row.makeAr,
  model: row.model,
  modelAr: row.modelAr,
  year: row.year,
  mileageKm: row.mileageKm,
  fuel: row.fuel,
  transmission: row.transmission,
  color: row.color,
  priceOMR: encodeMoney(row.price),
  registrationFeeOMR: encodeMoney(row.registrationFee),
  deliveryFeeOMR: encodeMoney(row.deliveryFee),
  roadsideAssistanceOMR: encodeMoney(row.roadsideAssistance),
  photoUrls: row.photoUrls,
  thumbnailUrl: row.photoUrls[0] ? getThumbnailPath(row.photoUrls[0]) : null,
  status: row.status,
  createdAt: typeof row.createdAt === 'string' ? row.createdAt : row.createdAt.toISOString(),
})

export const findCar = createBatchedLookup<CarRow>(
  (database, ids) => database.selectFrom('cars').selectAll().where('id', 'in', ids).execute(),
  (car) => car.id,
)

/** Also guards the car's applications: every change of their status takes this lock first. */
export const lockCar = (transaction: Database, id: string): Promise<CarRow | undefined> =>
  transaction.selectFrom('cars').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()

export const insertCar = (database: Database, car: Insertable<CarTable>): Promise<CarRow> =>
  database.insertInto('cars').values(car).returningAll().executeTakeFirstOrThrow()

export const updateCarRow = (database: Database, id: string, changes: Updateable<CarTable>): Promise<CarRow> =>
  database.updateTable('cars').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow()

export const hasPublishedCar = async (database: Database): Promise<boolean> =>
  Boolean(await database.selectFrom('cars').select('id').where('wasPublished', '=', true).limit(1).executeTakeFirst())
