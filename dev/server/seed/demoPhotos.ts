import { readFile } from 'node:fs/promises'

import sharp from 'sharp'

import { insertPhoto } from '@/models/photoModel'
import type { Services } from '@/services'

import { DEMO_CARS, type DemoCar, PAINT_COLORS } from '../../demoCars'

type Appearance = Pick<DemoCar, 'bodyStyle' | 'color'>

const WIDTH = 1200
const HEIGHT = 750
const BACKDROP_COLOR = '#e9ecef'

const VIEWS = [
  { zoom: 1, position: 'centre', isMirrored: false },
  { zoom: 1.7, position: 'right', isMirrored: false },
  { zoom: 1, position: 'centre', isMirrored: true },
  { zoom: 1.7, position: 'left', isMirrored: false },
]

export const renderViews = async ({ bodyStyle, color }: Appearance): Promise<Buffer[]> => {
  const artwork = await readFile(new URL(`../../artwork/${bodyStyle}.svg`, import.meta.url), 'utf8')
  const paintedArtwork = Buffer.from(artwork.replace(/ color="[^"]*"/, ` color="${PAINT_COLORS[color]}"`))
  return Promise.all(
    VIEWS.map(({ zoom, position, isMirrored }) => {
      const [width, height] = [Math.round(WIDTH * zoom), Math.round(HEIGHT * zoom)]
      return sharp(paintedArtwork)
        .resize(width, height, { fit: 'contain', background: BACKDROP_COLOR })
        .extract({
          left: position === 'right' ? width - WIDTH : 0,
          top: Math.round((height - HEIGHT) * 0.6),
          width: WIDTH,
          height: HEIGHT,
        })
        .flop(isMirrored)
        .flatten({ background: BACKDROP_COLOR })
        .jpeg({ quality: 95 })
        .toBuffer()
    }),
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
