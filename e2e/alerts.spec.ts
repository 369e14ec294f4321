import { getBody, listItems } from '../backend/__tests__/support/client'
import { expect, LANGUAGES, test } from './support/fixtures'

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale })

    test('check 9: publishing notifies once, with a push that opens the car', async ({ app, desk, backend }) => {
      const customer = await backend.signIn()
      const car = await backend.createCar({ priceOMR: '6500', status: 'draft' })
      await app.openAs(customer, '/alerts')
      await app.selectOption('car.make', /Toyota|تويوتا/)
      await app.fillField('car.maxPrice', '7000')
      await app.pressButton('alert.saveAlert')
      await expect(app.getByTestId('alert-card')).toContainText('7,000.000')

      await desk.pressButton('common.Cars')
      await desk.pressButton(/6,500\.000/)
      await desk.pressButton('carEditor.publish')
      await app.page.getByRole('alert').filter({ hasText: '6,500.000' }).click()
      await expect(app.page).toHaveURL(`/cars/${car.id}`)

      await desk.pressButton(/6,500\.000/)
      await desk.fillField('quote.price', '6400')
      await desk.pressButton('carEditor.save')
      await expect(desk.getByRole('button', /6,400\.000/)).toBeVisible()
      expect(await listItems(customer, '/notifications')).toMatchObject([{ type: 'car_alert' }])
    })
  })
}

test('an alert from the filters resolves the search, names what it dropped and survives sign-in', async ({
  app,
  backend,
}) => {
  await backend.createCar()
  await app.page.goto('/')
  await app.fillField('car.searchPlaceholder', 'فتك')
  await app.pressButton('Filters')
  await app.selectOption('Year from', '2021')
  await app.getOption('Manual').click()
  await app.pressButton('car.showCars')
  await app.pressButton('Create alert from these filters')
  await app.signIn('buyer@example.test')
  await expect(app.getByText(/left out:\s+• Transmission$/)).toBeVisible()
  await app.pressButton('alert.saveAlert')
  await expect(app.getByTestId('alert-card')).toContainText('Any Nissan Patrol from 2021 onward')
})

test('a sold car offers an alert for cars like it', async ({ app, backend }) => {
  const car = await backend.createCar({ status: 'sold' })
  await app.openAs(await backend.signIn(), `/cars/${car.id}`)
  await app.pressButton('car.similarAlert')
  await app.pressButton('alert.saveAlert')
  await expect(app.getByTestId('alert-card')).toContainText('Any Toyota Camry')
})

test.describe('with a saved alert', () => {
  test.beforeEach(async ({ app, backend }) => {
    await Promise.all([
      backend.createCar(),
      backend.createCar({ model: 'Yaris', priceOMR: '4000' }),
      backend.createCar({ make: 'Kia', model: 'Rio' }),
    ])
    const customer = await backend.signIn()
    await getBody(customer.post('/alerts', { make: 'Toyota', maxPriceOMR: '9000' }))
    await app.openAs(customer, '/alerts')
  })

  test('the match count opens the matching cars', async ({ app }) => {
    await app.pressButton('2 cars match now')
    await expect(app.getByTestId('car-card')).toHaveText([/Toyota/, /Toyota/])
  })

  test('the form shows a live count and the monthly figure', async ({ app }) => {
    await app.fillField('Max price', '4200')
    await expect(app.getByText('1 car matches now')).toBeVisible()
    await expect(app.getByText('About OMR 51.200 a month before fees (20% down, 84 months)')).toBeVisible()
  })

  test('the form refuses reversed years', async ({ app }) => {
    await app.selectOption('Year from', '2024')
    await app.selectOption('Year to', '2020')
    await app.pressButton('alert.saveAlert')
    await expect(app.page.getByRole('alert')).toHaveText('This year is before the first one')
  })

  test('the form refuses a duplicate', async ({ app }) => {
    await app.selectOption('Make', 'Toyota')
    await app.fillField('Max price', '9,000')
    await app.pressButton('alert.saveAlert')
    await expect(app.page.getByRole('alert')).toContainText('You already have this alert.')
  })

  test('the toggle pauses it', async ({ app }) => {
    await app.page.getByRole('switch').click()
    await expect(app.getByTestId('alert-card')).toContainText('Paused')
  })

  test('an edit can clear a field', async ({ app }) => {
    await app.pressButton('alert.editAlert')
    await app.getByRole('heading', 'alert.editAlert').waitFor()
    await app.fillField('Max price', '')
    await app.pressButton('alert.saveAlert')
    await expect(app.getByRole('switch', 'Any Toyota')).toBeVisible()
  })

  test('it can be deleted', async ({ app }) => {
    await app.confirmAction('alert.deleteAlert')
    await expect(app.getByText('alert.noAlerts')).toBeVisible()
  })

  test('the bell counts new messages until all are marked read', async ({ app, backend }) => {
    await app.getByTestId('alert-card').waitFor()
    await Promise.all([backend.createCar(), backend.createCar()])
    await app.pressButton('Notifications (2)')
    await expect(app.page.getByRole('img', { name: 'Unread' })).toHaveCount(2)
    await app.pressButton('account.markAllRead')
    await app.pressButton('Back')
    await expect(app.getByRole('button', 'Notifications')).toBeVisible()
  })
})
