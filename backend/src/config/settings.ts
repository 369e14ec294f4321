import { existsSync } from 'node:fs'
import { isIP } from 'node:net'

import { isLoopbackHost, isSecureUrl } from '@qist/contract'
import { z } from 'zod/v3'

const hasProtocol = (url: string, protocols: string[]): boolean =>
  URL.canParse(url) && protocols.includes(new URL(url).protocol)

const isAddressOrRange = (entry: string): boolean => {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(entry) ?? []
  const maxPrefixLength = isIP(address) === 4 ? 32 : 128
  return isIP(address) !== 0 && Number(prefixLength) > 0 && Number(prefixLength) <= maxPrefixLength
}

const required = z.string({ message: 'is required' })
const filePath = z.string().refine(existsSync, 'must be the path of an existing file')
const secureUrl = z.string().refine(isSecureUrl, 'must be an https URL, or an http URL on loopback')

const databaseSettingsSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
})

const settingsSchema = databaseSettingsSchema.extend({
  DATA_KEY: required.regex(/^[A-Za-z0-9+/]{43}=$/, 'must be 32 bytes in base64'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ message: 'must be a port number' }).int().min(0).max(65_535).default(4000),
  TLS_CERT: filePath.optional(),
  TLS_KEY: filePath.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((entries) => entries.every(isAddressOrRange), 'must list IP addresses or CIDR ranges other than /0')
    .optional(),
  WEB_ORIGIN: secureUrl.transform((url) => new URL(url).origin).optional(),
  SMS_GATEWAY_URL: secureUrl.optional(),
  SMTP_URL: z
    .string()
    .refine((url) => hasProtocol(url, ['smtp:', 'smtps:']), 'must be an smtp:// or smtps:// URL')
    // nodemailer reads query parameters as options, which could turn TLS off.
    .refine(
      (url) => !URL.canParse(url) || new URL(url).search === '' || isLoopbackHost(new URL(url).hostname),
      'must have no query parameters beyond loopback',
    )
    .optional(),
  MAIL_FROM: z.string().optional(),
  PHOTO_DIR: z.string().default('data/photos'),
})

export type Settings = z.output<typeof settingsSchema>

const listCombinationErrors = (environment: NodeJS.ProcessEnv): string[] => {
  const { HOST, TLS_CERT, TLS_KEY, TRUST_PROXY, SMS_GATEWAY_URL, SMTP_URL, MAIL_FROM } = environment
  const errors: string[] = []
  if (Boolean(TLS_CERT) !== Boolean(TLS_KEY)) {
    errors.push('TLS_CERT and TLS_KEY must be set together')
  }
  if (HOST && !isLoopbackHost(HOST) && !TLS_CERT && !TRUST_PROXY) {
    errors.push('HOST is beyond loopback, so TLS_CERT and TLS_KEY, or TRUST_PROXY, must be set')
  }
  if (!SMS_GATEWAY_URL && !SMTP_URL) {
    errors.push('SMS_GATEWAY_URL or SMTP_URL is required')
  }
  if (SMTP_URL && !MAIL_FROM) {
    errors.push('MAIL_FROM is required with SMTP_URL')
  }
  return errors
}

/** Throws one error that names every invalid setting. Values are left out because they hold secrets. */
const parseEnvironment = <Schema extends z.ZodTypeAny>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
  otherErrors: string[] = [],
): z.output<Schema> => {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)))
  const errors = [...(result.error?.issues ?? []).map(({ path, message }) => `${path[0]} ${message}`), ...otherErrors]
  if (errors.length > 0) {
    throw new Error(`Invalid settings: ${errors.join('; ')}`)
  }
  return result.data
}

export const parseSettings = (environment: NodeJS.ProcessEnv): Settings =>
  parseEnvironment(settingsSchema, environment, listCombinationErrors(environment))

export const parseDatabaseUrl = (environment: NodeJS.ProcessEnv): string =>
  parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL
