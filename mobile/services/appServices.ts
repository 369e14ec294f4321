import { type ComponentType, createContext, use } from 'react'
import type { Storage } from 'redux-persist'

import type { ApiClient } from '@/services/apiClient'
import type { CrashReporter } from '@/services/crashReporter'
import type { NetworkStatus } from '@/services/networkStatus'
import type { PushChannel } from '@/services/pushChannel'
import type { TokenStore } from '@/services/tokenStore'

export interface SignInHintProps {
  /** Null until a code has been sent. */
  recipient: string | null
}

/** What an entry point hands to the app. */
export interface AppServices {
  api: ApiClient
  tokenStore: TokenStore
  storage: Storage
  networkStatus: NetworkStatus
  crashReporter: CrashReporter
  pushChannel?: PushChannel
  /** Rendered below the sign-in form, and remounted for each new code. */
  SignInHint?: ComponentType<SignInHintProps>
}

export const ServicesContext = createContext<AppServices | null>(null)

export const useServices = (): AppServices => {
  const services = use(ServicesContext)
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider')
  }
  return services
}
