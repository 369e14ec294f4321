import { getErrorCode } from '@/config/logger'
import { isConnectionError } from '@/models/database'

/** Runs an entry point. On failure, prints one line without a stack trace and exits with status 1. */
export const runCommand = (command: () => Promise<void>): void => {
  command().catch((error: Error) => {
    const isDatabaseDown = isConnectionError(error)
    console.error(
      isDatabaseDown
        ? `No PostgreSQL server answers at DATABASE_URL (${getErrorCode(error) ?? error.message})`
        : error.message,
    )
    process.exit(1)
  })
}

/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored, because npm forwards a second copy. */
export const waitForShutdownSignal = (): Promise<NodeJS.Signals> =>
  new Promise((resolve) => {
    process.on('SIGINT', resolve)
    process.on('SIGTERM', resolve)
  })
