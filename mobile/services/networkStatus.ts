import { API_PREFIX, endpoints } from '@qist/contract'
import NetInfo from '@react-native-community/netinfo'

export interface NetworkStatus {
  /** Returns the function that unsubscribes. */
  addListener: (listener: (isConnected: boolean) => void) => () => void
}

export const createNetworkStatus = (apiUrl: string): NetworkStatus => {
  // The default reachability probe goes to a Google address.
  NetInfo.configure({
    reachabilityUrl: apiUrl + API_PREFIX + endpoints.getHealth.path,
    reachabilityTest: async (response) => response.ok,
  })
  return { addListener: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)) }
}
