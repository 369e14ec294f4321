import { decodePricing } from '@qist/contract'
import type { Pricing } from '@qist/rules'
import { sql } from 'kysely'

import { type Catalog, loadCatalog } from '@/models/catalogModel'
import { createBatchedLookup } from '@/models/batching'
import type { Database } from '@/models/database'
import { findPricing } from '@/models/pricingModel'

export interface ReferenceData {
  catalog: Catalog
  pricing: Pricing | undefined
}

/** Call it before a transaction adds catalog names, so that uncommitted names are never cached. */
export type ReferenceLoader = (database: Database) => Promise<ReferenceData>

// Both tables are append-only, so these two figures change whenever their content does.
const revisionQuery = sql<{ revision: string }>`
  select concat((select count(*) from models), ':', (select max(id) from pricing_revisions)) as revision
`

const REVISION_KEY = 'current'

const findRevision = createBatchedLookup(
  async (database) => (await revisionQuery.execute(database)).rows,
  () => REVISION_KEY,
)

/** Caches the catalog and the pricing, and revalidates on every call, so a change on any server is seen at once. */
export const createReferenceLoader = (): ReferenceLoader => {
  let cached: { revision: string | undefined; data: ReferenceData } | undefined

  return async (database) => {
    const revision = (await findRevision(database, REVISION_KEY))?.revision
    if (cached && cached.revision === revision) {
      return cached.data
    }
    const settings = await findPricing(database)
    const data = { catalog: await loadCatalog(database), pricing: settings && decodePricing(settings) }
    cached = { revision, data }
    return data
  }
}
