import { isLoopbackHost } from '@qist/contract'
import nodemailer from 'nodemailer'

import { SEND_TIMEOUT_MS, type Sender } from '@/adapters/sender'
import { getErrorCode } from '@/config/logger'

export const createMailSender = (smtpUrl: string, from: string): Sender => {
  const url = new URL(smtpUrl)
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SEND_TIMEOUT_MS))
  }
  // A relay on loopback commonly offers STARTTLS with a self-signed certificate.
  url.searchParams.set(isLoopbackHost(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true')
  const transport = nodemailer.createTransport(url.href)

  return async (message) => {
    await transport.sendMail({ from, ...message }).catch((error: unknown) => {
      throw new Error(`SMTP delivery failed with ${getErrorCode(error)}`)
    })
  }
}
