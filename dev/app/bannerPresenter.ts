import { showToast } from '@/components/Toasts'
import type { PushHandler } from '@/services/pushChannel'

import type { Presenter } from './presenter'

export const createBannerPresenter = (): Presenter => {
  const openHandlers = new Set<PushHandler>()
  return {
    requestPermission: async () => true,
    showMessage: async (message) =>
      showToast('info', message.title, {
        body: message.body,
        onPress: () => openHandlers.forEach((handler) => handler(message)),
      }),
    onOpen: (handler) => {
      openHandlers.add(handler)
      return () => openHandlers.delete(handler)
    },
  }
}
