import cors from 'cors'
import express, { type Express } from 'express'

import type { OutgoingMessage, Sender } from '../../backend/src/adapters/sender'

export interface Outbox {
  messages: OutgoingMessage[]
  /** Stands in for both the SMS and the mail sender. */
  sendMessage: Sender
  findLatestCode: (recipient: string) => string | undefined
}

export const createOutbox = (onMessage?: (message: OutgoingMessage) => void): Outbox => {
  const messages: OutgoingMessage[] = []
  return {
    messages,
    sendMessage: async (message) => {
      messages.push(message)
      onMessage?.(message)
    },
    findLatestCode: (recipient) =>
      messages
        .filter(({ to }) => to === recipient)
        .flatMap(({ text }) => /(?<= )\d{6}\b/.exec(text) ?? [])
        .at(-1),
  }
}

/** Lets the dev entry show the latest code on Sign-in. Serve it on loopback only. */
export const createOutboxApp = (outbox: Outbox, webOrigins: string[]): Express =>
  express()
    .use(cors({ origin: webOrigins }))
    .get('/codes/:recipient', (request, response) => {
      response.json({ code: outbox.findLatestCode(request.params.recipient) ?? null })
    })
