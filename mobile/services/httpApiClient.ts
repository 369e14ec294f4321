import { API_PREFIX, type Endpoint, endpoints, type ErrorBody } from '@qist/contract'
import type { Language } from '@qist/i18n'
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios'
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry'

import { commonMessages } from '@/lang/commonMessages'
import type { ApiClient, ApiFailure, CallOptions } from '@/services/apiClient'

const READ_TIMEOUT_MS = 8000
const WRITE_TIMEOUT_MS = 20_000
const UPLOAD_TIMEOUT_MS = 120_000

/** Only reads and keyed calls are safe to repeat. */
const shouldRetry = (error: AxiosError): boolean => {
  const isRepeatable = error.config?.method === 'get' || Boolean(error.config?.headers.get('Idempotency-Key'))
  return isRepeatable && isRetryableError(error) && error.response?.status !== 429
}

const buildPayload = (
  endpoint: Endpoint,
  fields: Record<string, unknown>,
  options: CallOptions,
): AxiosRequestConfig => {
  if (endpoint.method === 'GET') {
    return { params: fields, timeout: READ_TIMEOUT_MS }
  }
  if (!endpoint.isMultipart) {
    return { data: endpoint.method === 'DELETE' ? undefined : fields, timeout: WRITE_TIMEOUT_MS }
  }
  const data = new FormData()
  // React Native's FormData also accepts a file reference, which the DOM type lacks.
  data.append('photo', fields.photo as Blob)
  return {
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => options.onUploadProgress?.(progress),
  }
}

const toApiFailure = (error: unknown, language: Language): ApiFailure => {
  const response = axios.isAxiosError<{ error?: ErrorBody } | undefined>(error) ? error.response : undefined
  // A response without our error body comes from a proxy, so the backend was not reached.
  return response?.data?.error?.code
    ? { ...response.data.error, status: response.status }
    : { status: 0, code: 'unreachable', message: commonMessages[language]('unreachable') }
}

export const createHttpApiClient = (apiUrl: string): ApiClient => {
  const http = axios.create({ baseURL: apiUrl + API_PREFIX })
  axiosRetry(http, { retries: 2, retryDelay: exponentialDelay, retryCondition: shouldRetry })

  return {
    resolvePhotoUrl: (photoUrl) => apiUrl + photoUrl,
    sendRequest: async (name, request, options) => {
      const endpoint: Endpoint = endpoints[name]
      const { id, ...fields } = request as Record<string, unknown>
      const payload = buildPayload(endpoint, fields, options)
      try {
        const response = await http.request({
          ...payload,
          method: endpoint.method,
          url: endpoint.path.replace(':id', encodeURIComponent(String(id))),
          // A captive portal answers 200 with HTML, which must fail and not be cached as data.
          responseType: 'json',
          transitional: { silentJSONParsing: false },
          headers: {
            ...payload.headers,
            'Accept-Language': options.language,
            Authorization: options.token ? `Bearer ${options.token}` : undefined,
            'Idempotency-Key': options.idempotencyKey,
          },
        })
        return { data: response.status === 204 ? {} : response.data }
      } catch (error) {
        return { error: toApiFailure(error, options.language) }
      }
    },
  }
}
