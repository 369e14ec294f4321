import { readFile } from 'node:fs/promises'

import dotenv from 'dotenv'

import { createDataKey } from '@/adapters/dataKey'
import { createMailSender } from '@/adapters/mailSender'
import { createPhotoStore } from '@/adapters/photoStore'
import { createSmsSender } from '@/adapters/smsSender'
import { createLogger } from '@/config/logger'
import { parseSettings } from '@/config/settings'
import { startServer } from '@/server'
import { type Adapters, systemClock } from '@/services'
import { runCommand, waitForShutdownSignal } from '@/setup/runCommand'

runCommand(async () => {
  dotenv.config({ quiet: true })
  const settings = parseSettings(process.env)
  const { SMS_GATEWAY_URL, SMTP_URL, MAIL_FROM, TLS_CERT, TLS_KEY, WEB_ORIGIN } = settings
  const logger = createLogger()

  const adapters: Adapters = {
    clock: systemClock,
    dataKey: createDataKey(settings.DATA_KEY),
    logger,
    photoStore: await createPhotoStore(settings.PHOTO_DIR),
    senders: {
      sms: SMS_GATEWAY_URL ? createSmsSender(SMS_GATEWAY_URL) : undefined,
      email: SMTP_URL && MAIL_FROM ? createMailSender(SMTP_URL, MAIL_FROM) : undefined,
    },
  }
  const server = await startServer(adapters, {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    tls: TLS_CERT && TLS_KEY ? { cert: await readFile(TLS_CERT), key: await readFile(TLS_KEY) } : undefined,
    trustedProxies: settings.TRUST_PROXY,
    webOrigins: WEB_ORIGIN ? [WEB_ORIGIN] : [],
  })
  const shutdownSignal = waitForShutdownSignal()
  logger.info('Listening', { url: server.url })

  logger.info('Shutting down', { signal: await shutdownSignal })
  await server.stop()
})
