import type { EndpointName, ErrorBody, ErrorCode, RequestOf, ResponseOf } from '@qist/contract'
import type { Language } from '@qist/i18n'

export interface ApiFailure extends Omit<ErrorBody, 'code'> {
  /** 0 when no response arrived. */
  status: number
  code: ErrorCode | 'unreachable'
}

export type ApiResult<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure }

/** What awaiting a mutation gives. */
export interface MutationOutcome<Data = unknown> {
  data?: Data
  error?: Partial<Pick<ApiFailure, 'message' | 'fields'>>
}

export interface CallOptions {
  language: Language
  token?: string | null
  idempotencyKey?: string
  /** Receives a fraction from 0 to 1. */
  onUploadProgress?: (fraction: number) => void
}

export interface ApiClient {
  /** Never rejects. A failure is returned as `error`. */
  sendRequest: <Name extends EndpointName>(
    name: Name,
    request: RequestOf<Name>,
    options: CallOptions,
  ) => Promise<ApiResult<ResponseOf<Name>>>
  resolvePhotoUrl: (photoUrl: string) => string
}

export const isApiFailure = (error: unknown): error is ApiFailure =>
  typeof error === 'object' && error !== null && 'status' in error && 'code' in error

export const isUnreachable = (error: unknown): boolean =>
  isApiFailure(error) && (error.code === 'unreachable' || error.code === 'database_unavailable')

/** RTK Query aborts the mutations in flight when the session ends. */
export const isAborted = (error: unknown): boolean =>
  typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError'

export const isNotFound = (error: unknown): boolean => isApiFailure(error) && error.status === 404

/** For a failure that is shown away from its form, where field errors have no field to stand beside. */
export const describeFailure = ({ message = '', fields }: NonNullable<MutationOutcome['error']>): string =>
  fields ? Object.values(fields).join('\n') : message
