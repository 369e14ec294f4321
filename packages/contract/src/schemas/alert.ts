import { FUELS } from '@qist/rules'
import { z } from 'zod/v3'

import * as fields from '../fields'
import { checkYearOrder, criteriaFields } from './car'
import { moneyString, timestampString } from './scalars'

export const carAlertSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    make: z.string().nullable(),
    makeAr: z.string().nullable(),
    model: z.string().nullable(),
    modelAr: z.string().nullable(),
    yearFrom: z.number().nullable(),
    yearTo: z.number().nullable(),
    maxPriceOMR: moneyString.nullable(),
    fuel: z.enum(FUELS).nullable(),
    active: z.boolean(),
    /** Available cars that match now. */
    matchCount: z.number(),
    createdAt: timestampString,
  })
  .describe('CarAlert')

export type CarAlert = z.infer<typeof carAlertSchema>

const alertFieldsSchema = z.object({ ...criteriaFields, active: z.boolean().optional() })

export const alertInputSchema = alertFieldsSchema.superRefine(checkYearOrder)

export const alertChangesSchema = alertFieldsSchema.extend({ id: fields.id }).superRefine(checkYearOrder)
