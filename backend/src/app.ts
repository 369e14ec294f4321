import { ApiError } from '@qist/contract'
import compression from 'compression'
import cors from 'cors'
import express, { type Express } from 'express'
import helmet, { type HelmetOptions } from 'helmet'

import { PHOTO_URL_PREFIX } from '@/adapters/photoStore'
import { createErrorHandler } from '@/middlewares/errorHandler'
import { registerApiRoutes } from '@/routes/apiRoutes'
import type { Services } from '@/services'

export interface HttpOptions {
  webOrigins: string[]
  trustedProxies?: string[]
}

const PREFLIGHT_CACHE_SECONDS = 7200

// The backend serves only JSON and JPEG, so the headers that concern HTML documents are left out.
const SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  // The web build loads photos from another origin.
  crossOriginResourcePolicy: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
}

export const createApp = (services: Services, { webOrigins, trustedProxies }: HttpOptions): Express => {
  const app = express()
  app.set('trust proxy', trustedProxies ?? false)
  // API responses are never cached, so hashing them would be wasted work.
  app.set('etag', false)

  app.use(helmet(SECURITY_HEADERS))
  app.use(cors({ origin: webOrigins, maxAge: PREFLIGHT_CACHE_SECONDS }))
  app.use(compression())

  registerApiRoutes(app, services)
  app.use(
    PHOTO_URL_PREFIX,
    express.static(services.photoStore.directory, { immutable: true, maxAge: '1y', index: false, redirect: false }),
  )

  app.use(() => {
    throw new ApiError('not_found')
  })
  app.use(createErrorHandler(services.logger))
  return app
}
