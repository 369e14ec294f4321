import { errorMessages } from '@qist/i18n'
import type { ImagePickerAsset } from 'expo-image-picker'
import { useState } from 'react'

import { carEditorMessages } from '@/lang/carEditorMessages'
import { useTranslator } from '@/lang/language'
import { pickPhotos, resizePhoto } from '@/services/photoPicker'
import { callApi } from '@/store/callApi'
import { useAppDispatch } from '@/store/hooks'

interface UploadProgress {
  position: number
  photoCount: number
  /** Of the current photo, from 0 to 1. */
  fraction: number
}

export interface PhotoUpload {
  progress: UploadProgress | null
  errors: string[]
  addPhotos: (maxCount: number) => Promise<void>
}

/** Uploads the chosen photos in order. A failure is reported and does not stop the others. */
export const usePhotoUpload = (onUploaded: (url: string) => void): PhotoUpload => {
  const t = useTranslator(carEditorMessages)
  const invalidPhotoMessage = useTranslator(errorMessages)('invalid_photo')
  const dispatch = useAppDispatch()
  const [progress, setProgress] = useState<UploadProgress | null>(null)
  const [errors, setErrors] = useState<string[]>([])

  const addError = (message: string, fileName?: string | null): void =>
    setErrors((previous) => [...previous, fileName ? `${fileName}: ${message}` : message])

  const uploadAsset = async (asset: ImagePickerAsset, onUploadProgress: (fraction: number) => void): Promise<void> => {
    onUploadProgress(0)
    const photo = await resizePhoto(asset).catch(() => null)
    if (!photo) {
      addError(invalidPhotoMessage, asset.fileName)
      return
    }
    const { data, error } = await dispatch(callApi('uploadPhoto', { photo }, { onUploadProgress }))
    if (error) {
      addError(error.message, asset.fileName)
    } else {
      onUploaded(data.url)
    }
  }

  const addPhotos = async (maxCount: number): Promise<void> => {
    setErrors([])
    // The browser's picker rejects a file that is neither an image nor a video.
    const assets = await pickPhotos(maxCount).catch(() => null)
    if (!assets) {
      addError(invalidPhotoMessage)
      return
    }
    if (assets.length > maxCount) {
      addError(t('tooManyPhotos'))
    }
    const acceptedAssets = assets.slice(0, maxCount)
    for (const [index, asset] of acceptedAssets.entries()) {
      await uploadAsset(asset, (fraction) =>
        setProgress({ position: index + 1, photoCount: acceptedAssets.length, fraction }),
      )
    }
    setProgress(null)
  }

  return { progress, errors, addPhotos }
}
