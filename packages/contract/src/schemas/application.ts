import { APPLICATION_STATUSES, CAR_STATUSES, LIMITS, PURCHASE_METHODS } from '@qist/rules'
import { z } from 'zod/v3'

import * as fields from '../fields'
import { carCostsSchema, carSummarySchema } from './car'
import { moneyString, percentString, timestampString } from './scalars'

const financingMethodSchema = z.enum(PURCHASE_METHODS).exclude(['cash'])

export const quoteSchema = z.discriminatedUnion('method', [
  carCostsSchema
    .extend({ method: z.literal('cash'), cashDiscountPct: percentString, totalOMR: moneyString })
    .describe('CashQuote'),
  carCostsSchema
    .extend({
      method: financingMethodSchema,
      downPaymentOMR: moneyString,
      months: z.number(),
      ratePct: percentString,
      reducingRatePct: percentString,
      financedOMR: moneyString,
      profitOMR: moneyString,
      monthlyOMR: moneyString,
      lastOMR: moneyString,
      totalOMR: moneyString,
    })
    .describe('FinancingQuote'),
])

export type QuoteJson = z.infer<typeof quoteSchema>

export const applicationSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    userId: z.string(),
    carId: z.string(),
    car: carSummarySchema,
    method: z.enum(PURCHASE_METHODS),
    downPaymentOMR: moneyString,
    months: z.number().nullable(),
    monthlyOMR: moneyString.nullable(),
    totalOMR: moneyString,
    quote: quoteSchema,
    /** The three identity fields are null after a purge. */
    fullName: z.string().nullable(),
    phone: z.string().nullable(),
    /** Masked. */
    nationalId: z.string().nullable(),
    status: z.enum(APPLICATION_STATUSES),
    reason: z.string().nullable(),
    timeline: z.array(z.object({ status: z.enum(APPLICATION_STATUSES), at: timestampString })),
    contractId: z.string().nullable(),
    consentAt: timestampString,
    createdAt: timestampString,
    updatedAt: timestampString,
  })
  .describe('Application')

export type Application = z.infer<typeof applicationSchema>

export const staffApplicationSchema = applicationSchema
  .extend({ staffNote: z.string().nullable(), carStatus: z.enum(CAR_STATUSES) })
  .describe('StaffApplication')

export type StaffApplication = z.infer<typeof staffApplicationSchema>

export const applicantSchema = z.object({
  fullName: fields.fullName,
  phone: fields.phone,
  nationalId: fields.nationalId,
  consent: z.boolean().refine((isGiven) => isGiven, 'consent_required'),
})

export type Applicant = z.output<typeof applicantSchema>

const displayedAmount = fields.createMoneyField({ min: 0, max: LIMITS.total })

const applicationBaseSchema = applicantSchema.extend({
  carId: fields.id,
  totalOMR: displayedAmount,
  // Optional. With them the backend also detects a change that leaves the total equal.
  priceOMR: fields.price.optional(),
  registrationFeeOMR: fields.fee.optional(),
  deliveryFeeOMR: fields.fee.optional(),
  roadsideAssistanceOMR: fields.fee.optional(),
})

export const applicationInputSchema = z.discriminatedUnion('method', [
  applicationBaseSchema.extend({ method: z.literal('cash') }),
  applicationBaseSchema.extend({
    method: financingMethodSchema,
    downPaymentOMR: displayedAmount,
    months: fields.createIntegerField(1, LIMITS.months),
    monthlyOMR: displayedAmount,
  }),
])

export type ApplicationInput = z.output<typeof applicationInputSchema>

export const staffNoteSchema = z.object({
  id: fields.id,
  staffNote: fields.makeOptional(fields.createParagraphField(2000)),
})

export const statusChangeSchema = staffNoteSchema
  .extend({ status: z.enum(APPLICATION_STATUSES), reason: fields.makeOptional(fields.reason) })
  .refine(({ status, reason }) => status !== 'cancelled' || Boolean(reason), { path: ['reason'], message: 'required' })
