import { text as readText } from 'node:stream/consumers'

import { expect, test as base } from '@playwright/test'

import { startTestBackend } from '../../backend/__tests__/support/testBackend'
import { findFreePort, listenOnLoopback } from '../../dev/server/network'
import { createOutboxApp } from '../../dev/server/outbox'
import { COMPILED_PORTS, serveApp } from '../../dev/testing/appBuilds'
import { createLaunchOptions } from '../../dev/testing/chromium'
import { createDriver } from './driver'

export { expect }

export const LANGUAGES = ['en', 'ar']

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter. */
export const test = base.extend({
  ports: [
    async ({}, use) => use({ api: await findFreePort(), outbox: await findFreePort(), sentry: await findFreePort() }),
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ ports }, use) =>
      use(
        createLaunchOptions(Object.fromEntries(Object.keys(ports).map((name) => [COMPILED_PORTS[name], ports[name]]))),
      ),
    { scope: 'worker' },
  ],

  workspace: ['dev', { option: true }],

  baseURL: async ({ workspace }, use) => {
    const site = await serveApp(workspace)
    await use(site.url)
    await site.stop()
  },

  /** The real backend on a new database, with pricing and a staff user. */
  backend: async ({ ports, baseURL }, use) => {
    const backend = await startTestBackend({ port: ports.api, webOrigins: [baseURL] })
    const outboxServer = await listenOnLoopback(createOutboxApp(backend.outbox, [baseURL]), ports.outbox)
    await use(backend)
    await outboxServer.stop()
    await backend.stop()
  },

  /** The envelopes that a stand-in for Sentry received. In every other test, Sentry is unreachable. */
  sentryEnvelopes: async ({ ports }, use) => {
    const envelopes = []
    const server = await listenOnLoopback(async (request, response) => {
      envelopes.push(await readText(request))
      response.setHeader('Access-Control-Allow-Origin', '*').end('{}')
    }, ports.sentry)
    await use(envelopes)
    await server.stop()
  },

  app: async ({ page, locale }, use) => {
    const driver = createDriver(page, locale)
    await use(driver)
    expect(driver.pageErrors).toEqual([])
  },

  /** A second window, at desk size and signed in as staff. */
  desk: async ({ browser, backend, baseURL, locale }, use) => {
    const context = await browser.newContext({ baseURL, locale, viewport: { width: 1280, height: 900 } })
    const driver = createDriver(await context.newPage(), locale)
    await driver.openAs(backend.staff, '/staff')
    await use(driver)
    expect(driver.pageErrors).toEqual([])
    await context.close()
  },
})
