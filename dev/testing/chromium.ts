import type { LaunchOptions } from '@playwright/test'
import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const findChromium = (): string => {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.')
  }
  return executablePath
}

/** `portMap` redirects the loopback ports that a web build has compiled in to the ports of this run's servers. */
export const createLaunchOptions = (portMap: Record<number, number>): LaunchOptions => {
  const rules = Object.entries(portMap).map(([compiledPort, port]) => `MAP 127.0.0.1:${compiledPort} 127.0.0.1:${port}`)
  return { executablePath: findChromium(), args: ['--disable-quic', `--host-resolver-rules=${rules.join(',')}`] }
}
