import { API_PREFIX, isSecureUrl } from '@qist/contract'

const DEFAULT_API_URL = 'http://127.0.0.1:4000'

/** The backend's address, without the API prefix. */
export const getApiUrl = (): string =>
  (process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL).replace(new RegExp(`(${API_PREFIX})?/?$`), '')

export const getReleaseApiUrl = (apiUrl = getApiUrl()): string => {
  if (!isSecureUrl(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https or loopback URL, got ${apiUrl}`)
  }
  return apiUrl
}

export const getSentryDsn = (): string | undefined => process.env.EXPO_PUBLIC_SENTRY_DSN
