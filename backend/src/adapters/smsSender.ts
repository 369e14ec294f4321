import { toInternationalPhone } from '@qist/rules'

import { SEND_TIMEOUT_MS, type Sender } from '@/adapters/sender'
import { getErrorCode } from '@/config/logger'

const KANNEL_UCS2_CODING = '2'
const NON_ASCII_CHARACTER = /[^\n -~]/

/** `gatewayUrl` is a Kannel `sendsms` address. Its own parameters are kept. */
export const createSmsSender =
  (gatewayUrl: string): Sender =>
  async (message) => {
    // A no-break space alone would force an English message into UCS-2, at twice the length.
    const text = message.text.replaceAll('\u00a0', ' ')
    const url = new URL(gatewayUrl)
    url.searchParams.set('to', toInternationalPhone(message.to))
    url.searchParams.set('text', text)
    url.searchParams.set('charset', 'UTF-8')
    if (NON_ASCII_CHARACTER.test(text)) {
      url.searchParams.set('coding', KANNEL_UCS2_CODING)
    }

    const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(SEND_TIMEOUT_MS) }).catch(
      (error: Error) => {
        throw new Error(`SMS gateway request failed with ${getErrorCode(error.cause) ?? error.name}`)
      },
    )
    await response.body?.cancel()
    if (!response.ok) {
      throw new Error(`SMS gateway responded with status ${response.status}`)
    }
  }
