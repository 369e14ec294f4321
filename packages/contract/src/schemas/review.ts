import { LIMITS } from '@qist/rules'
import { z } from 'zod/v3'

import * as fields from '../fields'
import { timestampString } from './scalars'

export const reviewSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    /** The first name only. */
    authorName: z.string().nullable(),
    rating: z.number(),
    text: z.string(),
    hidden: z.boolean(),
    createdAt: timestampString,
  })
  .describe('Review')

export type Review = z.infer<typeof reviewSchema>

export const reviewInputSchema = z.object({
  rating: fields.createIntegerField(1, 5),
  text: fields.makeOptional(fields.createParagraphField(LIMITS.reviewLength)),
})
