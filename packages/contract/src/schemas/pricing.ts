import { LIMITS, PERIOD_STEP_MONTHS } from '@qist/rules'
import { z } from 'zod/v3'

import * as fields from '../fields'
import { percentString } from './scalars'

export const pricingSettingsSchema = z
  .object({
    cashDiscountPct: percentString,
    installmentProfitRatePct: percentString,
    leaseProfitRatePct: percentString,
    minDownPct: percentString,
    leaseMinDownPct: percentString,
    minMonths: z.number(),
    maxMonths: z.number(),
    contactPhone: z.string().nullable(),
    paymentInstructionsAr: z.string().nullable(),
    paymentInstructionsEn: z.string().nullable(),
  })
  .describe('PricingSettings')

export type PricingSettings = z.infer<typeof pricingSettingsSchema>

export const PRICING_DEFAULTS = { minDownPct: '20', leaseMinDownPct: '10', minMonths: 12, maxMonths: 84 }

const period = fields
  .createIntegerField(PERIOD_STEP_MONTHS, LIMITS.months)
  .refine((months) => months % PERIOD_STEP_MONTHS === 0, `not_multiple:${PERIOD_STEP_MONTHS}`)

const paymentInstructions = fields.makeOptional(fields.createParagraphField(1000)).default(null)

export const pricingInputSchema = z
  .object({
    cashDiscountPct: fields.createPercentField(LIMITS.cashDiscount),
    installmentProfitRatePct: fields.createPercentField(LIMITS.profitRate),
    leaseProfitRatePct: fields.createPercentField(LIMITS.profitRate),
    minDownPct: fields.createPercentField(LIMITS.minDownPercent).default(PRICING_DEFAULTS.minDownPct),
    leaseMinDownPct: fields.createPercentField(LIMITS.minDownPercent).default(PRICING_DEFAULTS.leaseMinDownPct),
    minMonths: period.default(PRICING_DEFAULTS.minMonths),
    maxMonths: period.default(PRICING_DEFAULTS.maxMonths),
    contactPhone: fields.makeOptional(fields.businessPhone).default(null),
    paymentInstructionsAr: paymentInstructions,
    paymentInstructionsEn: paymentInstructions,
  })
  .refine(({ minMonths, maxMonths }) => minMonths <= maxMonths, { path: ['maxMonths'], message: 'reversed_range' })
