import { parseRecipient } from '@qist/rules'
import dotenv from 'dotenv'

import { createLogger } from '@/config/logger'
import { parseDatabaseUrl } from '@/config/settings'
import { migrateDatabase } from '@/migrations'
import { createDatabase, createPool } from '@/models/database'
import { grantStaffRole } from '@/models/userModel'
import { runCommand } from '@/setup/runCommand'

runCommand(async () => {
  dotenv.config({ quiet: true })
  const recipient = parseRecipient(process.argv.slice(2).join(' '))
  if (!recipient) {
    throw new Error('Usage: npm run staff:grant -- <Omani mobile number or e-mail address>')
  }
  const database = createDatabase(createPool(parseDatabaseUrl(process.env), createLogger()))
  await migrateDatabase(database)
  const user = await grantStaffRole(database, recipient.address)
  await database.destroy()
  console.log(`User ${user.id} has the staff role.`)
})
