import { LANGUAGES } from '@qist/i18n'
import { z } from 'zod/v3'

import * as fields from '../fields'
import { timestampString } from './scalars'

const togglesSchema = z.object({
  notifyApplications: z.boolean(),
  notifyPayments: z.boolean(),
  notifyCarAlerts: z.boolean(),
  notifyOffers: z.boolean(),
  smsEnabled: z.boolean(),
})

export const userSchema = z
  .object({
    id: z.string(),
    /** The phone number or e-mail address that signs in. */
    authId: z.string(),
    role: z.enum(['customer', 'staff']),
    fullName: z.string().nullable(),
    phone: z.string().nullable(),
    /** Masked. */
    nationalId: z.string().nullable(),
    language: z.enum(LANGUAGES),
    pushId: z.string().nullable(),
    deletionRequestedAt: timestampString.nullable(),
    smsAvailable: z.boolean(),
  })
  .merge(togglesSchema)
  .describe('User')

export type User = z.infer<typeof userSchema>
export type UserToggle = keyof z.infer<typeof togglesSchema>

export const profileSchema = z.object({
  fullName: fields.makeOptional(fields.fullName),
  phone: fields.makeOptional(fields.phone),
})

export const userChangesSchema = profileSchema.merge(togglesSchema.partial()).extend({
  nationalId: fields.makeOptional(fields.nationalId),
  language: z.enum(LANGUAGES).optional(),
  pushId: fields.makeOptional(fields.createLineField(500)),
})

export const codeRequestSchema = z.object({ to: fields.recipient })

export const signInSchema = codeRequestSchema.extend({ code: fields.signInCode })

export const deletionRequestSchema = z
  .object({
    /** The user's id. */
    id: z.string(),
    fullName: z.string().nullable(),
    requestedAt: timestampString,
    /** Negative once the deadline has passed. */
    daysLeft: z.number(),
    hasOpenContract: z.boolean(),
  })
  .describe('DeletionRequest')

export type DeletionRequest = z.infer<typeof deletionRequestSchema>
