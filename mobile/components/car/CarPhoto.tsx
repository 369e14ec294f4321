import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { useServices } from '@/services/appServices'

interface CarPhotoProps {
  url: string | null
  /** A cached small version, shown until `url` has loaded. */
  placeholderUrl?: string | null
  /** Sets the size and the corners. */
  className: string
}

/** The icon shows until the photo covers it. */
export const CarPhoto = ({ url, placeholderUrl, className }: CarPhotoProps) => {
  const { api } = useServices()
  return (
    <View
      aria-hidden
      className={`pointer-events-none items-center justify-center overflow-hidden bg-photo ${className}`}
    >
      <Icon name="directions-car" size={28} />
      {url !== null && (
        <Image
          source={api.resolvePhotoUrl(url)}
          placeholder={placeholderUrl ? { uri: api.resolvePhotoUrl(placeholderUrl) } : undefined}
          placeholderContentFit="cover"
          recyclingKey={url}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}
