import { readFile } from 'node:fs/promises'

import sharp from 'sharp'

import { insertPhoto } from '@/models/photoModel'
import type { Services } from '@/services'

import { DEMO_CARS, type DemoCar, PAINT_COLORS } from '../../demoCars'

type Appearance = Pick<DemoCar, 'bodyStyle' | 'color'>

const BACKDROP_COLOR = '#e9ecef'

// Regions of the 1200 by 750 artwork.
const WHOLE_CAR = { left: 0, top: 0, width: 1200, height: 750 }
const CLOSE_UP = { top: 150, width: 760, height: 475 }

const VIEWS = [
  { region: WHOLE_CAR, isMirrored: false },
  { region: { ...CLOSE_UP, left: 440 }, isMirrored: false },
  { region: WHOLE_CAR, isMirrored: true },
  { region: { ...CLOSE_UP, left: 0 }, isMirrored: false },
]

const renderViews = async ({ bodyStyle, color }: Appearance): Promise<Buffer[]> => {
  const artwork = await readFile(new URL(`../../artwork/${bodyStyle}.svg`, import.meta.url), 'utf8')
  const paintedArtwork = Buffer.from(artwork.replace(/ color="[^"]*"/, ` color="${PAINT_COLORS[color]}"`))
  const raster = await sharp(paintedArtwork)
    .flatten({ background: BACKDROP_COLOR })
    .png({ compressionLevel: 1 })
    .toBuffer()
  return Promise.all(
    VIEWS.map(({ region, isMirrored }) =>
      sharp(raster).extract(region).flop(isMirrored).jpeg({ quality: 95 }).toBuffer(),
    ),
  )
}

export const getAppearanceKey = ({ bodyStyle, color }: Appearance): string => `${bodyStyle} ${color}`

/** Returns the photo URLs by appearance key. */
export const saveDemoPhotos = async ({ database, photoStore }: Services): Promise<Map<string, string[]>> => {
  const savePhoto = async (view: Buffer): Promise<string> => {
    const url = await photoStore.savePhoto(view)
    await insertPhoto(database, url)
    return url
  }
  const appearances = new Map(DEMO_CARS.map((car) => [getAppearanceKey(car), car]))
  const entries = [...appearances].map(
    async ([key, car]) => [key, await Promise.all((await renderViews(car)).map(savePhoto))] as const,
  )
  return new Map(await Promise.all(entries))
}
