import { type Insertable, sql } from 'kysely'

import type { Database } from '@/models/database'
import type { OfferTable } from '@/models/tables'

export const countOfferAudience = async (database: Database): Promise<number> => {
  const { count } = await database.selectFrom('offerAudience').select('count').executeTakeFirstOrThrow()
  return count
}

export const insertOffer = (database: Database, offer: Insertable<OfferTable>): Promise<{ id: string }> =>
  database.insertInto('offers').values(offer).returning('id').executeTakeFirstOrThrow()

/** One statement claims the offer and fills the inboxes, so a repeated job writes nothing. */
export const deliverOffer = async (database: Database, offerId: string, createdAt: Date): Promise<void> => {
  await sql`
    with claimed as (
      update offers set delivered = true where id = ${offerId} and not delivered returning message, target_route
    )
    insert into notifications (user_id, type, message, target_route, created_at)
    select users.id, 'offer', message, target_route, ${createdAt} from claimed, users where receives_offers
  `.execute(database)
}
