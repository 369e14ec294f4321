import { execFile } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

import manifest from '../../package.json' with { type: 'json' }
import { listenOnLoopback } from '../server/network'
import { createOutbox, type Outbox } from '../server/outbox'
import { createTemporaryDatabase } from '../server/postgres'
import { BLANK_SETTINGS, type ServerProcess, startServerProcess } from './serverProcess'

const RELEASE_NODE_ARGUMENTS = manifest.scripts.start.replace('exec node ', '').split(' ')

/** An empty database, a photo directory and a local SMS gateway, for running the release build. */
export interface Deployment {
  settings: Record<'DATABASE_URL' | 'DATA_KEY' | 'PHOTO_DIR' | 'SMS_GATEWAY_URL', string>
  outbox: Outbox
  startBackend: (overrides?: NodeJS.ProcessEnv) => Promise<ServerProcess>
  grantStaff: (recipient: string) => Promise<void>
  destroy: () => Promise<void>
}

export const createDeployment = async (): Promise<Deployment> => {
  const database = await createTemporaryDatabase()
  const outbox = createOutbox()
  const gateway = await listenOnLoopback((request, response) => {
    const { to = '', text = '' } = Object.fromEntries(new URL(request.url ?? '', gateway.url).searchParams)
    outbox.messages.push({ to: to.replace('+968', ''), subject: '', text })
    response.writeHead(202).end('0: Accepted for delivery')
  })
  const settings = {
    ...BLANK_SETTINGS,
    DATABASE_URL: database.url,
    DATA_KEY: randomBytes(32).toString('base64'),
    PHOTO_DIR: await mkdtemp(path.join(tmpdir(), 'qist-photos-')),
    SMS_GATEWAY_URL: gateway.url,
  }
  const backends: ServerProcess[] = []

  return {
    settings,
    outbox,
    startBackend: async (overrides) => {
      const backend = await startServerProcess(RELEASE_NODE_ARGUMENTS, { ...settings, ...overrides })
      backends.push(backend)
      return backend
    },
    grantStaff: async (recipient) => {
      await promisify(execFile)(process.execPath, ['backend/dist/setup/grantStaff.js', recipient], {
        env: { ...process.env, ...settings },
      })
    },
    destroy: async () => {
      await Promise.all(backends.map((backend) => backend.stop('SIGKILL')))
      await gateway.stop()
      await database.drop()
      await rm(settings.PHOTO_DIR, { recursive: true })
    },
  }
}
