import { z } from 'zod/v3'

export const moneyString = z
  .string()
  .regex(/^\d+\.\d{3}$/)
  .describe('amount')
export const percentString = z
  .string()
  .regex(/^\d+\.\d{2}$/)
  .describe('percentage')
export const dateString = z.string().date().describe('date')
export const timestampString = z.string().datetime().describe('timestamp')
