import { createURL } from 'expo-linking'
import { Platform, Share } from 'react-native'

/** Opens the share sheet on phones. Desk browsers have none, so there it copies the link. */
export const shareLink = async (path: string, queryParams: Record<string, string>): Promise<'shared' | 'copied'> => {
  const url = createURL(path, { queryParams })
  if (Platform.OS === 'web') {
    await navigator.clipboard.writeText(url)
    return 'copied'
  }
  await Share.share({ message: url })
  return 'shared'
}
