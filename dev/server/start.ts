import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { setTimeout } from 'node:timers/promises'
import { parseArgs } from 'node:util'

import { createDataKey } from '@/adapters/dataKey'
import { createPhotoStore } from '@/adapters/photoStore'
import { createLogger } from '@/config/logger'
import { startServer } from '@/server'
import { systemClock } from '@/services'
import { runCommand, waitForShutdownSignal } from '@/setup/runCommand'

import { TEST_LOGINS } from '../testLogins'
import { markSeeded, prepareDevDatabase } from './devDatabase'
import { findFreePort, getLanAddress, listenOnLoopback } from './network'
import { createOutbox, createOutboxApp } from './outbox'
import { getDevDatabaseUrl } from './postgres'
import { seedDemoData } from './seed/demoData'
import { saveDemoPhotos } from './seed/demoPhotos'

// Public by design. It protects demo data only.
const DEV_DATA_KEY = Buffer.from('qist-development-data-key-000000').toString('base64')
const PHOTO_DIRECTORY = process.env.PHOTO_DIR || 'data/photos'

const spawnExpo = (port: number, isLan: boolean, environment: NodeJS.ProcessEnv): ChildProcess => {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli')
  // With IPv4 first, "localhost" binds 127.0.0.1 on every platform.
  const nodeArguments = ['--dns-result-order=ipv4first', expoCli]
  return spawn(process.execPath, [...nodeArguments, 'start', isLan ? '--lan' : '--localhost', '--port', String(port)], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...environment,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    },
  })
}

const waitUntilReachable = async (url: string): Promise<void> => {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await setTimeout(250, undefined, { ref: false })
  }
}

runCommand(async () => {
  const isLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan
  const databaseUrl = getDevDatabaseUrl()
  const { isSeeded } = await prepareDevDatabase(databaseUrl)
  const hasPhotos = existsSync(PHOTO_DIRECTORY)

  const publicHost = isLan ? getLanAddress() : '127.0.0.1'
  const apiPort = Number(process.env.PORT) || (await findFreePort(4000))
  const appPort = await findFreePort(8081)
  const apiUrl = `http://${publicHost}:${apiPort}`
  const webOrigins = ['localhost', '127.0.0.1', publicHost].map((host) => `http://${host}:${appPort}`)

  const outbox = createOutbox(({ to, text }) => console.log(`Message to ${to}: ${text}`))
  const backend = await startServer(
    {
      clock: systemClock,
      dataKey: createDataKey(DEV_DATA_KEY),
      logger: createLogger(),
      photoStore: await createPhotoStore(PHOTO_DIRECTORY),
      senders: { sms: outbox.sendMessage, email: outbox.sendMessage },
    },
    { databaseUrl, host: isLan ? '0.0.0.0' : '127.0.0.1', port: apiPort, webOrigins },
  )
  if (!isSeeded) {
    console.log('Seeding demo data...')
    await seedDemoData(backend.services)
    await markSeeded(databaseUrl)
  } else if (!hasPhotos) {
    // Another clone seeded this database. Photo names are content hashes, so they come out the same.
    await saveDemoPhotos(backend.services)
  }

  const outboxServer = isLan ? undefined : await listenOnLoopback(createOutboxApp(outbox, webOrigins))
  const expo = spawnExpo(appPort, isLan, { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_OUTBOX_URL: outboxServer?.url })
  void waitUntilReachable(`http://127.0.0.1:${appPort}`).then(() =>
    console.log(`
Qist is running.
  App       http://${publicHost}:${appPort}
  API       ${apiUrl}/api/v1
  Customer  ${TEST_LOGINS.customer}
  Staff     ${TEST_LOGINS.staff}
${isLan ? `Open exp://${publicHost}:${appPort} in Expo Go. Sign-in codes appear here.` : 'Sign-in codes appear here and on the Sign-in screen.'}
`),
  )

  await Promise.race([waitForShutdownSignal(), once(expo, 'exit')])
  process.exitCode = expo.exitCode ?? 0
  expo.kill()
  await outboxServer?.stop()
  await backend.stop()
})
