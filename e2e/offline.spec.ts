import { expect, test } from './support/fixtures'

const API_CALLS = /\/api\/v1\/(?!photos)/
let car

test.beforeEach(async ({ app, backend }) => {
  car = await backend.createCar()
  await app.openAs(await backend.signIn(), '/')
  await expect.poll(app.readStorage).toMatch(/listCars.+getPricing/)
})

test('check 11: airplane mode shows the cached list under the banner and disables Apply', async ({ app, context }) => {
  await context.setOffline(true)
  await expect(app.page.getByRole('status')).toContainText('Offline')
  await app.pressButton(/^Toyota Camry/)
  await expect(app.getByRole('button', 'Apply')).toBeDisabled()
  await expect(app.getByText('Connect to continue')).toBeVisible()
})

test('the list, the details and the calculator work after two restarts without the server', async ({ app }) => {
  await app.page.route(API_CALLS, (route) => route.abort())
  for (let restart = 0; restart < 2; restart += 1) {
    await app.page.reload()
    await expect(app.page.getByRole('status')).toContainText('Offline')
  }
  await app.pressButton(/^Toyota Camry/)
  await app.pressButton('car.calculate')
  await app.fillField('Down payment', '2000')
  await expect(app.getByTestId('headline-amount')).toHaveText('93.714')
})

test('photos show after a restart with the backend stopped', async ({ app, backend }) => {
  const photo = app.getByTestId('car-card').locator('img')
  await expect(photo).toHaveJSProperty('naturalWidth', 80)
  await backend.stopServer()
  await app.page.reload()
  await expect(app.page.getByRole('status')).toContainText('Offline')
  await expect(photo).toHaveJSProperty('naturalWidth', 80)
})

test('everything refreshes when the connection returns', async ({ app, backend, context }) => {
  await context.setOffline(true)
  await expect(app.page.getByRole('status')).toBeVisible()
  await backend.updateCar(car, { priceOMR: '7500' })
  await context.setOffline(false)
  await expect(app.getByTestId('car-card')).toContainText('7,500.000')
  await expect(app.page.getByRole('status')).toHaveCount(0)
})

test('a cached price is replaced at launch', async ({ app, backend }) => {
  await backend.updateCar(car, { priceOMR: '7500' })
  await app.page.reload()
  await expect(app.getByTestId('car-card')).toContainText('7,500.000')
})

for (const path of ['/alerts', '/reviews']) {
  test(`${path} asks to connect`, async ({ app }) => {
    await app.page.route(API_CALLS, (route) => route.abort())
    await app.page.goto(path)
    await expect(app.getByText('Connect to continue')).toBeVisible()
  })
}

test('the page of a captive portal counts as offline and does not replace the cache', async ({ app }) => {
  await app.page.route(API_CALLS, (route) => route.fulfill({ contentType: 'text/html', body: '<p>Log in</p>' }))
  await app.page.reload()
  await expect(app.page.getByRole('status')).toContainText('Offline')
  await expect(app.getByTestId('car-card')).toContainText('99.352')
})

test('a slow call shows a spinner, then a retry', async ({ app }) => {
  await app.page.route(API_CALLS, () => undefined)
  await app.page.goto('/reviews')
  await expect(app.getByRole('progressbar', 'Loading')).toBeVisible()
  await expect(app.getByRole('button', 'Try again')).toBeVisible()
})
