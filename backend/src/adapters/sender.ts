import type { Recipient } from '@qist/rules'

export interface OutgoingMessage {
  /** An 8-digit phone number or an e-mail address. */
  to: string
  subject: string
  text: string
}

/** A rejection is logged, so its error must hold neither the recipient nor the text. */
export type Sender = (message: OutgoingMessage) => Promise<void>

export type Senders = Partial<Record<Recipient['channel'], Sender>>

export const SEND_TIMEOUT_MS = 8000
