import { randomUUID } from 'node:crypto'

import { API_PREFIX, type EndpointName, endpoints } from '@qist/contract'

export interface RawResponse {
  status: number
  body: object
}

export type RequestSender = (name: EndpointName, request: object, token?: string) => Promise<RawResponse>

const encodeBody = ({ photo, ...fields }: { photo?: Blob }): FormData | string => {
  if (!photo) {
    return JSON.stringify(fields)
  }
  const form = new FormData()
  form.append('photo', photo)
  return form
}

/** Calls the backend from Node, without retries, and reports the HTTP status. */
export const createHttpSender =
  (baseUrl: string): RequestSender =>
  async (name, request, token = '') => {
    const { method, path } = endpoints[name]
    const { id = '', ...fields } = request as Record<string, string>
    const query = method === 'GET' ? `?${new URLSearchParams(fields)}` : ''
    const response = await fetch(baseUrl + API_PREFIX + path.replace(':id', id) + query, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() },
      body: method === 'GET' ? undefined : encodeBody(fields),
    })
    return { status: response.status, body: JSON.parse((await response.text()) || '{}') }
  }
