import { execSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import path from 'node:path'

import compression from 'compression'
import express from 'express'

import { listenOnLoopback, type LoopbackServer } from '../server/network'

/** The loopback ports compiled into test builds. Chromium redirects them, so nothing listens on them. */
export const COMPILED_PORTS = { api: 4000, outbox: 4001, sentry: 4002 }

const BUILD_DIRECTORIES = { mobile: path.resolve('.cache/release-app'), dev: path.resolve('.cache/dev-app') }

type Workspace = keyof typeof BUILD_DIRECTORIES

export const exportApp = (workspace: Workspace): void => {
  execSync(`npm run export --workspace ${workspace} -- --output-dir "${BUILD_DIRECTORIES[workspace]}"`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${COMPILED_PORTS.api}`,
      EXPO_PUBLIC_OUTBOX_URL: `http://127.0.0.1:${COMPILED_PORTS.outbox}`,
      EXPO_PUBLIC_SENTRY_DSN: workspace === 'dev' ? `http://publickey@127.0.0.1:${COMPILED_PORTS.sentry}/1` : '',
    },
  })
}

/** Returns the path of a platform's release bundle. Its source map has `.map` appended. */
export const findReleaseBundle = (platform: 'android' | 'ios' | 'web'): string => {
  const directory = path.join(BUILD_DIRECTORIES.mobile, '_expo/static/js', platform)
  return path.join(directory, readdirSync(directory).find((name) => /^index-.*\.(hbc|js)$/.test(name)) ?? '')
}

export const serveApp = (workspace: Workspace): Promise<LoopbackServer> => {
  const root = BUILD_DIRECTORIES[workspace]
  return listenOnLoopback(
    express()
      .use(compression(), express.static(root))
      .use((_, response) => response.sendFile('index.html', { root })),
  )
}
