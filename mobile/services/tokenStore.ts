import * as SecureStore from 'expo-secure-store'

export interface TokenStore {
  loadToken: () => Promise<string | null>
  saveToken: (token: string) => Promise<void>
  clearToken: () => Promise<void>
}

const TOKEN_KEY = 'qist.sessionToken'

export const secureTokenStore: TokenStore = {
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
}

/** Ends with the browser tab, which suits a shared desk. */
export const browserTokenStore: TokenStore = {
  loadToken: async () => sessionStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => sessionStorage.removeItem(TOKEN_KEY),
}
