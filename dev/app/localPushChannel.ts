import type { User } from '@qist/contract'
import { LIMITS } from '@qist/rules'

import type { CallOptions } from '@/services/apiClient'
import type { AppServices } from '@/services/appServices'
import type { PushHandler } from '@/services/pushChannel'

import type { Presenter, ScheduledMessage } from './presenter'
import { toDueDateMessages, toPushMessages } from './pushMessages'

const SEEN_IDS_KEY = 'qist-dev.seenNotificationIds'

/** Adds a push channel that polls the inbox, and stops it when the session token is cleared. */
export const addLocalPushChannel = (
  services: AppServices,
  presenter: Presenter,
  pollIntervalMs = 2000,
): AppServices => {
  const { api, storage, tokenStore } = services
  const pushToken = `local-${Math.random().toString(36).slice(2)}`
  const messageHandlers = new Set<PushHandler>()
  let pollTimer: ReturnType<typeof setInterval> | undefined
  let runningPoll: Promise<void> | undefined
  let scheduleKey: string | undefined

  /** The first poll of a session only records what the inbox already holds. */
  const raiseNewMessages = async (user: User, options: CallOptions): Promise<void> => {
    const { data } = await api.sendRequest('listNotifications', { limit: LIMITS.pageSize }, options)
    const seenIds: string[] | null = JSON.parse((await storage.getItem(SEEN_IDS_KEY)) ?? 'null')
    if (!data || options.token !== (await tokenStore.loadToken())) {
      return
    }
    await storage.setItem(SEEN_IDS_KEY, JSON.stringify(data.items.map(({ id }) => id)))
    for (const message of toPushMessages(
      data.items.filter(({ id }) => seenIds && !seenIds.includes(id)),
      user,
    )) {
      await presenter.showMessage(message)
      messageHandlers.forEach((handler) => handler(message))
    }
  }

  const replaceSchedule = async (messages: ScheduledMessage[]): Promise<void> => {
    if (scheduleKey !== JSON.stringify(messages)) {
      scheduleKey = JSON.stringify(messages)
      await presenter.replaceScheduledMessages?.(messages)
    }
  }

  const scheduleDueDates = async (user: User, options: CallOptions): Promise<void> => {
    const { data } = await api.sendRequest('listContracts', {}, options)
    const results = await Promise.all(
      (data?.items ?? []).map(({ id }) => api.sendRequest('getContract', { id }, options)),
    )
    const contracts = results.flatMap((result) => result.data ?? [])
    if (contracts.length === data?.items.length && options.token === (await tokenStore.loadToken())) {
      await replaceSchedule(contracts.flatMap((contract) => toDueDateMessages(contract, user)))
    }
  }

  const pollBackend = async (): Promise<void> => {
    const token = await tokenStore.loadToken()
    const user = token ? (await api.sendRequest('getMe', {}, { token, language: 'en' })).data : undefined
    if (!user) {
      return
    }
    await raiseNewMessages(user, { token, language: user.language })
    if (presenter.replaceScheduledMessages) {
      await scheduleDueDates(user, { token, language: user.language })
    }
  }

  const startPoll = (): Promise<void> =>
    (runningPoll ??= pollBackend().finally(() => {
      runningPoll = undefined
    }))

  return {
    ...services,
    pushChannel: {
      register: async () => {
        if (!(await presenter.requestPermission())) {
          return null
        }
        clearInterval(pollTimer)
        pollTimer = setInterval(startPoll, pollIntervalMs)
        await startPoll()
        return pushToken
      },
      onMessage: (handler) => {
        messageHandlers.add(handler)
        return () => messageHandlers.delete(handler)
      },
      onOpen: presenter.onOpen,
    },
    tokenStore: {
      ...tokenStore,
      clearToken: async () => {
        clearInterval(pollTimer)
        await tokenStore.clearToken()
        await storage.removeItem(SEEN_IDS_KEY)
        await replaceSchedule([])
        await presenter.dismissMessages?.()
      },
    },
  }
}
