import { once } from 'node:events'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import { networkInterfaces } from 'node:os'

export interface LoopbackServer {
  port: number
  url: string
  stop: () => Promise<void>
}

export const listenOnLoopback = async (listener?: http.RequestListener, requestedPort = 0): Promise<LoopbackServer> => {
  const server = http.createServer(listener)
  await once(server.listen(requestedPort, '127.0.0.1'), 'listening')
  const { port } = server.address() as AddressInfo
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    stop: async () => {
      const closed = once(server.close(), 'close')
      server.closeAllConnections()
      await closed
    },
  }
}

export const findFreePort = async (preferredPort = 0): Promise<number> => {
  const server = await listenOnLoopback(undefined, preferredPort).catch(() => listenOnLoopback())
  await server.stop()
  return server.port
}

export const getLanAddress = (): string => {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address
  if (!address) {
    throw new Error('--lan needs a network interface with an IPv4 address.')
  }
  return address
}
