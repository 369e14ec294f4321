import sharp from 'sharp'

import {
  CAMRY,
  createArray,
  createImage,
  getBody,
  getInvalidFields,
  getOutcome,
  listItems,
  PRICING,
} from './support/client'
import { setUpBackend } from './support/testBackend'

describe('without pricing', () => {
  const backend = setUpBackend({ hasPricing: false })

  test('a car cannot be published', async () => {
    await expect(backend.createCar()).rejects.toThrow('pricing_not_set')
  })

  test('a new car is a draft by default', async () => {
    expect((await getBody(backend.staff.post('/staff/cars', CAMRY))).status).toBe('draft')
  })
})

describe('with pricing', () => {
  const backend = setUpBackend()
  const uploadPhoto = (content) => backend.staff.post('/staff/photos').attach('photo', content, '../photo.jpg')
  const readMetadata = async (url) =>
    sharp(Buffer.from(await (await fetch(backend.url + url)).arrayBuffer())).metadata()

  test('pricing takes the default minimums and periods', async () => {
    expect(await getBody(backend.guest.get('/pricing'))).toMatchObject({
      leaseProfitRatePct: '4.50',
      minDownPct: '20.00',
      leaseMinDownPct: '10.00',
      minMonths: 12,
      maxMonths: 84,
    })
  })

  test.each([
    ['installmentProfitRatePct', '30.01'],
    ['cashDiscountPct', '50.01'],
    ['maxMonths', 126],
    ['maxMonths', 6],
    ['minMonths', 13],
  ])('pricing refuses %s of %s', async (fieldName, value) => {
    expect(await getInvalidFields(backend.staff.put('/staff/pricing', { ...PRICING, [fieldName]: value }))).toEqual([
      fieldName,
    ])
  })

  test.each([
    ['priceOMR', '1000000.001'],
    ['priceOMR', 8000],
    ['deliveryFeeOMR', '10000.001'],
    ['photoUrls', ['https://example.test/car.jpg']],
  ])('a car refuses %s of %j', async (fieldName, value) => {
    expect(await getInvalidFields(backend.staff.post('/staff/cars', { ...CAMRY, [fieldName]: value }))).toEqual([
      fieldName,
    ])
  })

  test('an amount out of range offers its other reading', async () => {
    const { body } = await backend.staff.post('/staff/cars', { ...CAMRY, deliveryFeeOMR: '50,000' })
    expect(body.error.fields.deliveryFeeOMR).toBe('This amount is out of range. Did you mean 50.000?')
  })

  test('a car refuses 13 photos', async () => {
    await expect(backend.createCar({ photoUrls: createArray(13, () => backend.photoUrl) })).rejects.toThrow(
      'The limit is 12',
    )
  })

  test('a published car keeps at least one photo', async () => {
    await expect(backend.updateCar(await backend.createCar(), { photoUrls: [] })).rejects.toThrow('photo_required')
  })

  test('an edit keeps the other fields', async () => {
    const car = await backend.createCar()
    expect(await backend.updateCar(car, { color: 'Red' })).toEqual({ ...car, color: 'Red' })
  })

  test('any spelling is saved as the catalog name', async () => {
    expect(await backend.createCar({ make: 'تايوتا', model: 'land cruiser' })).toMatchObject({
      make: 'Toyota',
      makeAr: 'تويوتا',
      model: 'Land Cruiser',
    })
  })

  test('concurrent cars with a new name add it to the catalog once', async () => {
    await Promise.all(
      ['Haval', 'HAVAL', 'haval '].map((make) => backend.createCar({ make, makeAr: 'هافال', model: 'H6' })),
    )
    const makes = (await listItems(backend.guest, '/makes')).filter(({ nameAr }) => nameAr === 'هافال')
    expect(makes).toMatchObject([{ models: [{ name: 'H6' }] }])
    expect(await listItems(backend.guest, '/cars', { q: 'هافال' })).toHaveLength(3)
  })

  test('a sideways photo is stored upright and without metadata', async () => {
    const photo = await createImage(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer()
    const { width, height, exif } = await readMetadata((await getBody(uploadPhoto(photo))).url)
    expect({ width, height, exif }).toEqual({ width: 200, height: 400, exif: undefined })
  })

  test('a card gets the small version', async () => {
    const { url } = await getBody(uploadPhoto(await createImage(3000, 1500).png().toBuffer()))
    const { thumbnailUrl } = await backend.createCar({ photoUrls: [url] })
    expect(await readMetadata(thumbnailUrl)).toMatchObject({ width: 720, format: 'jpeg' })
  })

  test.each([
    ['text', async () => Buffer.from('not a picture'), '400 invalid_photo'],
    ['an empty file', async () => Buffer.alloc(0), '400 invalid_photo'],
    [
      'SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      '400 invalid_photo',
    ],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
      '400 invalid_photo',
    ],
    ['over 10 MB', async () => Buffer.alloc(10 * 1024 * 1024 + 1), '413 photo_too_large'],
    ['over 50 megapixels', () => createImage(8000, 6300).jpeg().toBuffer(), '413 photo_too_large'],
  ])('uploading %s is refused', async (_, createContent, expected) => {
    expect(await getOutcome(uploadPhoto(await createContent()))).toBe(expected)
  })
})
