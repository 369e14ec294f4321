import { LIMITS } from '@qist/rules'
import { z } from 'zod/v3'

import * as fields from '../fields'

export const DEFAULT_PAGE_SIZE = 20

export const pageQuerySchema = z.object({
  /** The last item's id, followed by its sort value in a sorted list. Opaque to clients. */
  cursor: fields.makeOptional(z.string().regex(/^\d{1,15}(_1?\d{1,9})?$/)),
  limit: fields.makeOptional(fields.createIntegerField(1, LIMITS.pageSize)),
})

export type PageQuery = z.output<typeof pageQuerySchema>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export const createPageSchema = <Item extends z.ZodTypeAny>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })
