import sharp from 'sharp'

import { createImage, getBody } from '../backend/__tests__/support/client'
import { expect, test } from './support/fixtures'

let car

test.beforeEach(async ({ desk, backend }) => {
  car = await backend.createCar()
  await desk.pressButton('Cars')
  await desk.pressButton(/Toyota Camry/)
  await desk.getByRole('button', 'carEditor.save').waitFor()
})

const saveCar = async (desk, backend, action = 'carEditor.save') => {
  await desk.pressButton(action)
  await desk.getByRole('button', 'Add a car').waitFor()
  return getBody(backend.staff.get(`/staff/cars/${car.id}`))
}

test('a large sideways photo is resized, turned upright and can become the cover', async ({ desk, backend }) => {
  await desk.addPhoto(await createImage(4000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer())
  await desk.pressButton('Move photo 2 up')
  const { photoUrls } = await saveCar(desk, backend)
  const cover = Buffer.from(await (await fetch(backend.url + photoUrls[0])).arrayBuffer())
  expect(await sharp(cover).metadata()).toMatchObject({ width: 800, height: 1600 })
})

for (const mimeType of ['image/jpeg', 'application/pdf']) {
  test(`a file that is no picture (${mimeType}) gets an error and the form is kept`, async ({ desk }) => {
    await desk.fillField('Color', 'Red')
    await desk.addPhoto(Buffer.from('not a picture'), mimeType)
    await expect(desk.page.getByRole('alert')).toContainText('This file is not a picture we can read')
    await expect(desk.getByRole('textbox', 'Color')).toHaveValue('Red')
  })
}

test('a published car cannot lose its last photo', async ({ desk }) => {
  await desk.pressButton('Remove photo 1')
  await desk.pressButton('carEditor.save')
  await expect(desk.page.getByRole('alert')).toContainText('Add at least one photo to publish')
})

test('a new model is added with its Arabic name', async ({ desk, backend }) => {
  await desk.pressButton('Model: Camry')
  await desk.fillField('Search', 'Crown')
  await desk.pressButton('Add “Crown”')
  await desk.fillField('carEditor.modelAr', 'كراون')
  expect(await saveCar(desk, backend)).toMatchObject({ model: 'Crown', modelAr: 'كراون' })
})

test("saving keeps a colleague's change to another field", async ({ desk, backend }) => {
  await desk.fillField('Color', 'Red')
  await backend.updateCar(car, { priceOMR: '7000', status: 'sold' })
  expect(await saveCar(desk, backend)).toMatchObject({ color: 'Red', priceOMR: '7000.000', status: 'sold' })
})

for (const [action, status] of [
  ['Unpublish', 'draft'],
  ['Mark sold', 'sold'],
]) {
  test(`"${action}" sets the status to ${status}`, async ({ desk, backend }) => {
    expect((await saveCar(desk, backend, action)).status).toBe(status)
  })
}

test('a customer is refused the staff area', async ({ app, backend }) => {
  await app.openAs(await backend.signIn(), '/staff/cars')
  await expect(app.getByText('Only staff can do this.')).toBeVisible()
})
