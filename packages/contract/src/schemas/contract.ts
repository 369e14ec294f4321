import { CONTRACT_STATUSES, INSTALLMENT_STATES, LIMITS, PURCHASE_METHODS } from '@qist/rules'
import { z } from 'zod/v3'

import * as fields from '../fields'
import { quoteSchema } from './application'
import { carSummarySchema } from './car'
import { dateString, moneyString, timestampString } from './scalars'

const installmentSchema = z
  .object({
    id: z.string(),
    contractId: z.string(),
    seq: z.number(),
    dueDate: dateString,
    amountOMR: moneyString,
    paidOMR: moneyString,
    paidAt: timestampString.nullable(),
    state: z.enum(INSTALLMENT_STATES),
  })
  .describe('Installment')

export type Installment = z.infer<typeof installmentSchema>

export const paymentSchema = z
  .object({
    id: z.string(),
    contractId: z.string(),
    amountOMR: moneyString,
    receivedOn: dateString,
    reference: z.string().nullable(),
    /** The staff user's id. */
    recordedBy: z.string(),
    createdAt: timestampString,
    reversedAt: timestampString.nullable(),
    reversalReason: z.string().nullable(),
  })
  .describe('Payment')

export type Payment = z.infer<typeof paymentSchema>

export const contractSchema = z
  .object({
    id: z.string(),
    applicationId: z.string(),
    applicationNumber: z.string(),
    userId: z.string(),
    fullName: z.string().nullable(),
    phone: z.string().nullable(),
    carId: z.string(),
    car: carSummarySchema,
    method: z.enum(PURCHASE_METHODS),
    quote: quoteSchema,
    principalOMR: moneyString,
    totalPayableOMR: moneyString,
    remainingOMR: moneyString,
    startDate: dateString,
    nextDueDate: dateString.nullable(),
    overdue: z.boolean(),
    status: z.enum(CONTRACT_STATUSES),
  })
  .describe('Contract')

export type Contract = z.infer<typeof contractSchema>

export const contractDetailSchema = contractSchema
  .extend({ installments: z.array(installmentSchema), payments: z.array(paymentSchema) })
  .describe('ContractDetail')

export type ContractDetail = z.infer<typeof contractDetailSchema>

export const contractInputSchema = z.object({ applicationId: fields.id, startDate: fields.date })

export const paymentInputSchema = z.object({
  id: fields.id,
  amountOMR: fields.createMoneyField({ min: 1, max: LIMITS.total }),
  receivedOn: fields.makeOptional(fields.date),
  reference: fields.makeOptional(fields.createLineField(100)),
})

export const reversalInputSchema = z.object({ id: fields.id, reason: fields.reason })
