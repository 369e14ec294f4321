import { CAR_STATUSES, decodeMoney, FUELS, LIMITS, TRANSMISSIONS } from '@qist/rules'
import { z } from 'zod/v3'

import * as fields from '../fields'
import { pageQuerySchema } from './page'
import { moneyString, timestampString } from './scalars'

export const CAR_SORTS = ['newest', 'price_asc', 'price_desc', 'year_desc', 'mileage_asc'] as const
export type CarSort = (typeof CAR_SORTS)[number]

export const carCostsSchema = z.object({
  priceOMR: moneyString,
  registrationFeeOMR: moneyString,
  deliveryFeeOMR: moneyString,
  roadsideAssistanceOMR: moneyString,
})

export type CarCostsJson = z.infer<typeof carCostsSchema>

export const carSummarySchema = z
  .object({
    make: z.string(),
    makeAr: z.string(),
    model: z.string(),
    modelAr: z.string(),
    year: z.number(),
    thumbnailUrl: z.string().nullable(),
  })
  .describe('CarSummary')

export type CarSummary = z.infer<typeof carSummarySchema>

export const carSchema = z
  .object({
    id: z.string(),
    ...carSummarySchema.shape,
    mileageKm: z.number(),
    fuel: z.enum(FUELS),
    transmission: z.enum(TRANSMISSIONS),
    color: z.string(),
    ...carCostsSchema.shape,
    photoUrls: z.array(z.string()),
    status: z.enum(CAR_STATUSES),
    createdAt: timestampString,
  })
  .describe('Car')

export type Car = z.infer<typeof carSchema>

const catalogNameSchema = z.object({ name: z.string(), nameAr: z.string(), aliases: z.array(z.string()) })

export const catalogMakeSchema = catalogNameSchema.extend({ models: z.array(catalogNameSchema) }).describe('Make')

/** The fields that an alert shares with the car list. */
export const criteriaFields = {
  make: fields.makeOptional(fields.carName),
  model: fields.makeOptional(fields.carName),
  yearFrom: fields.makeOptional(fields.year),
  yearTo: fields.makeOptional(fields.year),
  maxPriceOMR: fields.makeOptional(fields.price),
  fuel: fields.makeOptional(z.enum(FUELS)),
}

export type CriteriaInput = z.output<z.ZodObject<typeof criteriaFields>>

export const checkYearOrder = ({ yearFrom, yearTo }: CriteriaInput, context: z.RefinementCtx): void => {
  if (yearFrom && yearTo && yearFrom > yearTo) {
    fields.addFieldError(context, 'reversed_years', 'yearTo')
  }
}

export const carQuerySchema = pageQuerySchema
  .extend({
    q: fields.searchText,
    ...criteriaFields,
    minPriceOMR: fields.makeOptional(fields.createMoneyField({ min: 0, max: LIMITS.price })),
    maxMonthlyOMR: fields.makeOptional(fields.price),
    transmission: fields.makeOptional(z.enum(TRANSMISSIONS)),
    sort: fields.makeOptional(z.enum(CAR_SORTS)),
  })
  .superRefine((query, context) => {
    checkYearOrder(query, context)
    if (query.minPriceOMR && query.maxPriceOMR && decodeMoney(query.minPriceOMR) > decodeMoney(query.maxPriceOMR)) {
      fields.addFieldError(context, 'reversed_range', 'maxPriceOMR')
    }
  })

export type CarQuery = z.output<typeof carQuerySchema>

const carFieldsSchema = z.object({
  make: fields.carName,
  model: fields.carName,
  /** Used only when `make` is new to the catalog. */
  makeAr: fields.makeOptional(fields.carName),
  /** Used only when `model` is new to the catalog. */
  modelAr: fields.makeOptional(fields.carName),
  year: fields.year,
  mileageKm: fields.createIntegerField(0, LIMITS.mileageKm),
  fuel: z.enum(FUELS),
  transmission: z.enum(TRANSMISSIONS),
  color: fields.createLineField(40),
  priceOMR: fields.price,
  registrationFeeOMR: fields.fee,
  deliveryFeeOMR: fields.fee,
  roadsideAssistanceOMR: fields.fee,
  photoUrls: fields.createListField(fields.createLineField(200), LIMITS.photosPerCar).default([]),
  status: z.enum(CAR_STATUSES).default('draft'),
})

export const carInputSchema = carFieldsSchema.refine((car) => car.status !== 'available' || car.photoUrls.length > 0, {
  path: ['photoUrls'],
  message: 'photo_required',
})

export type CarInput = z.output<typeof carInputSchema>

export const carChangesSchema = carFieldsSchema.partial().extend({ id: fields.id })

/** A Blob on the web, and a file reference on phones. */
export type PhotoFile = Blob | { uri: string; name: string; type: string }

/** The backend receives the multipart file as bytes. */
export const photoUploadSchema = z.object({
  photo: z.custom((file) => file !== undefined, 'required') as z.ZodType<Uint8Array, z.ZodTypeDef, PhotoFile>,
})
