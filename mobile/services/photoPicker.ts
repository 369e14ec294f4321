import type { PhotoFile } from '@qist/contract'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker'
import { Platform } from 'react-native'

const MAX_SIDE_PIXELS = 1600

export const pickPhotos = async (selectionLimit: number): Promise<ImagePickerAsset[]> => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  })
  return assets ?? []
}

/** Rejects if `asset` cannot be decoded. */
export const resizePhoto = async ({ uri, width, height, mimeType }: ImagePickerAsset): Promise<PhotoFile> => {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS })
  }
  // JPEG would turn a transparent background black.
  const format = mimeType === 'image/png' || mimeType === 'image/webp' ? SaveFormat.PNG : SaveFormat.JPEG
  const resized = await (await context.renderAsync()).saveAsync({ format, compress: 0.9 })
  return Platform.OS === 'web'
    ? (await fetch(resized.uri)).blob()
    : { uri: resized.uri, name: `photo.${format}`, type: `image/${format}` }
}
