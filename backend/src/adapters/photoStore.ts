import { createHash, randomUUID } from 'node:crypto'
import { mkdir, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { API_PREFIX, ApiError } from '@qist/contract'
import { LIMITS } from '@qist/rules'
import sharp from 'sharp'

export interface PhotoStore {
  directory: string
  /** Stores a full-size and a small JPEG, upright and without metadata. Returns the full-size URL. */
  savePhoto: (upload: Uint8Array) => Promise<string>
}

export const PHOTO_URL_PREFIX = `${API_PREFIX}/photos`

const FULL_SIZE_PIXELS = 1600
const THUMBNAIL_PIXELS = 720
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff']

// Each upload is processed once, so the operation cache would only hold memory.
sharp.cache(false)

export const getThumbnailPath = (photoPath: string): string => `${photoPath.slice(0, -'.jpg'.length)}-small.jpg`

const resizePhoto = (photo: Uint8Array, maxPixels: number): Promise<Buffer> =>
  sharp(photo, { autoOrient: true, failOn: 'error' })
    .resize(maxPixels, maxPixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer()

const decodeUpload = async (upload: Uint8Array): Promise<Buffer> => {
  try {
    const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata()
    if (!RASTER_FORMATS.includes(format)) {
      throw new ApiError('invalid_photo')
    }
    if (width * height > LIMITS.photoPixels) {
      throw new ApiError('photo_too_large')
    }
    return await resizePhoto(upload, FULL_SIZE_PIXELS)
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('invalid_photo')
  }
}

const writeFileAtomically = async (filePath: string, content: Buffer): Promise<void> => {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`
  await writeFile(temporaryPath, content, { flush: true })
  await rename(temporaryPath, filePath)
}

export const createPhotoStore = async (directory: string): Promise<PhotoStore> => {
  await mkdir(directory, { recursive: true })
  return {
    directory,
    savePhoto: async (upload) => {
      const photo = await decodeUpload(upload)
      // A content hash makes the URL cacheable forever and a retried upload harmless.
      const fileName = `${createHash('sha256').update(photo).digest('hex').slice(0, 32)}.jpg`
      const filePath = path.join(directory, fileName)
      await writeFileAtomically(getThumbnailPath(filePath), await resizePhoto(photo, THUMBNAIL_PIXELS))
      await writeFileAtomically(filePath, photo)
      return `${PHOTO_URL_PREFIX}/${fileName}`
    },
  }
}
