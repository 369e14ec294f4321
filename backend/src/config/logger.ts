import winston from 'winston'

export type Logger = winston.Logger

export const createLogger = (transport: winston.transport = new winston.transports.Console()): Logger =>
  winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [transport],
  })

export const getErrorCode = (error: unknown): string | undefined =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : undefined

/** Leaves out the error's other properties: a PostgreSQL error's `detail` holds row values. */
export const toLogFields = (error: unknown): { code?: string; stack?: string } => ({
  code: getErrorCode(error),
  stack: error instanceof Error ? error.stack : undefined,
})
