import { createArray, getBody, listItems } from '../backend/__tests__/support/client'
import { expect, LANGUAGES, test } from './support/fixtures'

let cars

test.beforeEach(async ({ backend }) => {
  cars = []
  for (const [make, model, priceOMR] of [
    ['Toyota', 'Camry', '8000'],
    ['Honda', 'Civic', '6000'],
    ['Hyundai', 'Tucson', '9000'],
    ['Kia', 'Rio', '3000'],
  ]) {
    cars.push(await backend.createCar({ make, model, priceOMR }))
  }
})

test('search works in the other language', async ({ app }) => {
  await app.page.goto('/')
  await app.fillField('car.searchPlaceholder', 'هوندا')
  await expect(app.getByTestId('car-card')).toHaveText([/Honda Civic/])
})

test('the budget filter includes a card at exactly the budget, in the chosen order', async ({ app }) => {
  await app.page.goto('/')
  await app.selectOption('Sort by', 'Highest price')
  await app.pressButton('Price')
  await app.fillField('car.maxMonthly', '99.352')
  await app.pressButton('car.showCars')
  await expect(app.getByTestId('car-card')).toHaveText([/Camry.+99\.352/, /Civic/, /Rio/])
})

test('scrolling loads further pages', async ({ app, backend }) => {
  await Promise.all(createArray(45, () => backend.createCar({ model: 'Yaris' })))
  await app.page.goto('/')
  await app.getByTestId('car-card').first().hover()
  await expect(async () => {
    await app.page.mouse.wheel(0, 4000)
    expect(await app.getByText('Toyota Camry').count()).toBe(1)
  }).toPass({ intervals: [200] })
  expect(await app.getByTestId('car-card').count()).toBeLessThan(20)
})

test('returning from a car keeps the scroll position and mounts no extra cards', async ({ app, backend }) => {
  await Promise.all(createArray(45, (index) => backend.createCar({ mileageKm: index })))
  await app.page.goto('/')
  await app.getByTestId('car-card').first().hover()
  await app.page.mouse.wheel(0, 2000)
  const getCardText = () =>
    app.page.evaluate(() => document.elementFromPoint(150, 400).closest('[data-testid=car-card]')?.textContent)
  await expect(app.getByRole('button', 'Filters')).not.toBeInViewport()
  await expect.poll(getCardText).toContain('Toyota')
  const cardText = await getCardText()
  await app.page.mouse.click(150, 400)
  await app.pressButton('Calculate')
  await app.pressButton('Back')
  await app.pressButton('Back')
  await expect.poll(getCardText).toBe(cardText)
  expect(await app.page.getByTestId('car-card').count()).toBeLessThan(20)
})

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale })

    test('a swipe in the reading direction shows the next photo', async ({ app, backend }) => {
      const car = await backend.createCar({ photoUrls: createArray(3, () => backend.photoUrl) })
      await app.page.goto(`/cars/${car.id}`)
      const [startX, endX] = locale === 'ar' ? [40, 350] : [350, 40]
      await app.getByTestId('carousel').hover({ position: { x: startX, y: 100 } })
      await app.page.mouse.down()
      await app.page.mouse.move(endX, 157, { steps: 10 })
      await app.page.mouse.up()
      await expect(app.getByRole('button', 'car.nextPhoto', { position: 2, photoCount: 3 })).toBeVisible()
    })
  })
}

const addToCompare = async (app, comparedCars) => {
  await app.page.goto('/')
  for (const { make, model } of comparedCars) {
    await app.fillField('car.searchPlaceholder', model)
    await expect(app.getByTestId('car-card')).toHaveText([new RegExp(model)])
    await app.pressButton(new RegExp(`^${make} ${model}`))
    await app.pressButton('Add to compare')
    await app.pressButton('Back')
  }
}

test('check 5: a fourth car is refused and the count stays 3', async ({ app }) => {
  await addToCompare(app, cars)
  await expect(app.page.getByRole('alert')).toContainText('Remove a car first')
  await app.pressButton('Compare cars (3)')
  await expect(app.getByTestId('compare-make')).toHaveText('MakeToyotaHondaHyundai')
})

test('a compared car that was unpublished shows as no longer available and can be removed', async ({
  app,
  backend,
}) => {
  await addToCompare(app, cars.slice(0, 1))
  await backend.updateCar(cars[0], { status: 'draft' })
  await app.page.goto('/compare')
  await expect(app.getByText('No longer available')).toBeVisible()
  await app.pressButton('Remove Toyota Camry 2023')
  await expect(app.getByText('car.compareEmpty')).toBeVisible()
})

test.describe('favorites', () => {
  test.beforeEach(async ({ app }) => {
    await app.page.goto('/')
    await app.pressButton('Save Kia Rio 2023 to favorites')
    await app.openTab('Favorites')
  })

  test('of a guest stay on the device until removed', async ({ app }) => {
    await app.page.reload()
    await app.pressButton('Remove Kia Rio 2023 from favorites')
    await expect(app.getByText('No saved cars yet')).toBeVisible()
  })

  test('merge into the account at sign-in and sync from then on', async ({ app, backend }) => {
    const customer = await backend.signIn('92123456')
    await getBody(customer.post('/favorites', { carIds: [cars[0].id] }))
    const listModels = async () => (await listItems(customer, '/favorites')).map(({ model }) => model)
    await app.openTab('Account')
    await app.pressButton('Sign in')
    await app.signIn('92123456')
    await expect.poll(listModels).toEqual(['Rio', 'Camry'])
    await app.openTab('Favorites')
    await app.pressButton('Remove Toyota Camry 2023 from favorites')
    await expect.poll(listModels).toEqual(['Rio'])
  })
})
