import type { PushChannel, PushMessage } from '@/services/pushChannel'

export interface ScheduledMessage extends PushMessage {
  date: Date
}

/** How the local push channel reaches the user on one platform. */
export interface Presenter {
  requestPermission: () => Promise<boolean>
  showMessage: (message: PushMessage) => Promise<void>
  onOpen: PushChannel['onOpen']
  /** Phones only. */
  replaceScheduledMessages?: (messages: ScheduledMessage[]) => Promise<void>
  /** Phones only. */
  dismissMessages?: () => Promise<void>
}
