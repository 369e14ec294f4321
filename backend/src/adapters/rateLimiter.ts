import { ApiError } from '@qist/contract'
import type { Pool } from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'

import type { DataKey } from '@/adapters/dataKey'

const HOUR_SECONDS = 3600

const RATE_LIMITS = {
  codesPerAddress: { points: 300, duration: HOUR_SECONDS },
  codesPerRecipientAndAddress: { points: 5, duration: HOUR_SECONDS },
  codesPerRecipient: { points: 15, duration: HOUR_SECONDS },
  wrongCodes: { points: 20, duration: 24 * HOUR_SECONDS },
  customerWrites: { points: 120, duration: 60 },
}

type LimitName = keyof typeof RATE_LIMITS

interface RateLimiter {
  /** Throws `rate_limited` past the limit. Uses its own connection, so never call it inside a transaction. */
  consumePoint: (key: string) => Promise<void>
  refundPoint: (key: string) => Promise<void>
}

export type RateLimiters = Record<LimitName, RateLimiter>

/** Keys are stored as keyed hashes because they hold phone numbers and network addresses. */
export const createRateLimiters = (pool: Pool, dataKey: DataKey): RateLimiters => {
  const entries = Object.entries(RATE_LIMITS).map(([keyPrefix, limit]): [string, RateLimiter] => {
    const limiter = new RateLimiterPostgres({
      ...limit,
      keyPrefix,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    })
    return [
      keyPrefix,
      {
        consumePoint: async (key) => {
          await limiter.consume(dataKey.computeHmac(key)).catch((rejection: unknown) => {
            throw rejection instanceof RateLimiterRes ? new ApiError('rate_limited') : rejection
          })
        },
        refundPoint: async (key) => {
          await limiter.reward(dataKey.computeHmac(key))
        },
      },
    ]
  })
  return Object.fromEntries(entries) as RateLimiters
}
