import type { Notification } from '@qist/contract'

export type PushMessage = Pick<Notification, 'title' | 'body' | 'targetRoute'>

export type PushHandler = (message: PushMessage) => void

/** `onMessage` and `onOpen` return the function that unsubscribes. */
export interface PushChannel {
  /** Resolves to the device's push token, or to null when permission is denied. */
  register: () => Promise<string | null>
  onMessage: (handler: PushHandler) => () => void
  onOpen: (handler: PushHandler) => () => void
}
