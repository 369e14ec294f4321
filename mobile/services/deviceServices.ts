import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'

import { getSentryDsn } from '@/config/environment'
import type { AppServices } from '@/services/appServices'
import { createCrashReporter } from '@/services/crashReporter'
import { createHttpApiClient } from '@/services/httpApiClient'
import { createNetworkStatus } from '@/services/networkStatus'
import { browserTokenStore, secureTokenStore } from '@/services/tokenStore'

export const createDeviceServices = (apiUrl: string): AppServices => ({
  api: createHttpApiClient(apiUrl),
  tokenStore: Platform.OS === 'web' ? browserTokenStore : secureTokenStore,
  storage: AsyncStorage,
  networkStatus: createNetworkStatus(apiUrl),
  crashReporter: createCrashReporter(getSentryDsn()),
})
