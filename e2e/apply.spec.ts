import { getBody, listItems } from '../backend/__tests__/support/client'
import { expect, LANGUAGES, test } from './support/fixtures'

let car, customer

test.beforeEach(async ({ backend }) => {
  car = await backend.createCar()
  customer = await backend.signIn('92123456')
})

const listApplications = () => listItems(customer, '/applications')

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale })

    test('checks 6 and 8: a guest prices a car, signs in and applies', async ({ app }) => {
      await app.page.goto('/')
      await app.getByTestId('car-card').click()
      await app.pressButton('car.calculate')
      await app.fillField('quote.installments_down', '2,000')
      await app.getByRole('button', 'calculator.shorterPeriod').click({ clickCount: 6 })
      await app.pressButton('calculator.applyWithTerms')
      await app.signIn('+968 9212 3456')
      await expect(app.getByTestId('apply-summary')).toContainText(/148\.625.+48.+2,000\.000.+984\.000.+9,134\.000/)
      await app.fillApplicant()
      await app.pressButton('application.submit')
      await expect(app.getByRole('heading', 'application.teamWillContact')).toBeVisible()
      await expect(app.getByText('APP-000001')).toBeVisible()
      await app.pressButton('application.openPurchases')
      await expect(app.getByRole('button', /^APP-000001/)).toContainText(app.translate('application.submitted'))
      expect(await listApplications()).toMatchObject([
        { monthlyOMR: '148.625', phone: '92123456', nationalId: '••••••321' },
      ])
    })

    test('a rate change while Apply is open shows both figures and asks again', async ({ app, backend }) => {
      await app.openApplyAs(customer, car)
      await backend.savePricing({ installmentProfitRatePct: '4.5' })
      await app.pressButton('application.submit')
      await expect(app.page.getByRole('row', { name: app.translate('quote.installments_monthly') })).toContainText(
        /148\.625.+151\.188/,
      )
      expect(await listApplications()).toEqual([])
      await app.pressButton('application.submitNewFigures')
      await expect(app.getByTestId('breakdown')).toContainText('9,257.000')
      expect(await listApplications()).toMatchObject([{ monthlyOMR: '151.188' }])
    })
  })
}

test('check 7: a 7-digit phone shows a field error and saves nothing', async ({ app }) => {
  await app.openApplyAs(customer, car)
  await app.fillField('application.phone', '9212345')
  await app.pressButton('application.submit')
  await expect(app.page.getByRole('alert')).toHaveText('Enter all 8 digits, starting with 7 or 9')
  expect(await listApplications()).toEqual([])
})

test('Apply on the details uses the terms of the card and the profile', async ({ app }) => {
  await getBody(customer.patch('/me', { fullName: 'Profile Name', phone: '79990000' }))
  await app.openAs(customer, `/cars/${car.id}`)
  await app.getByText('from OMR 99.352').waitFor()
  await app.pressButton('car.apply')
  await expect(app.getByTestId('apply-summary')).toContainText('99.352')
  await expect(app.getByRole('textbox', 'Full name')).toHaveValue('Profile Name')
  await expect(app.getByRole('textbox', 'Phone number')).toHaveValue('79990000')
  await expect(app.page.getByRole('checkbox')).not.toBeChecked()
})

test('the terms survive a reload and a language switch', async ({ app }) => {
  await app.openApplyAs(customer, car)
  await app.page.goto('/account')
  await app.getOption('العربية').click()
  await expect(app.page.locator('html')).toHaveAttribute('dir', 'rtl')
  await expect.poll(app.readStorage).toMatch(/language\W+ar/)
  await app.page.goto(`/cars/${car.id}/apply`)
  await expect(app.getByTestId('apply-summary')).toContainText(/القسط الشهري148\.625/)
})

test('a double tap makes one application', async ({ app }) => {
  await app.openApplyAs(customer, car)
  await app.getByRole('button', 'application.submit').dblclick()
  await expect(app.getByText('APP-000001')).toBeVisible()
  expect(await listApplications()).toHaveLength(1)
})

test('a lost response is retried and makes one application', async ({ app, backend }) => {
  await app.openApplyAs(customer, car)
  const dropResponse = async (route) => {
    await route.fetch({ url: `${backend.url}/api/v1/applications` })
    await route.abort()
  }
  await app.page.route('**/api/v1/applications', dropResponse, { times: 1 })
  await app.pressButton('application.submit')
  await expect(app.getByRole('heading', 'application.teamWillContact')).toBeVisible()
  expect(await listApplications()).toHaveLength(1)
})

test('terms that a price rise invalidated lead to the calculator, and the form is kept', async ({ app, backend }) => {
  await app.openApplyAs(customer, car)
  await backend.updateCar(car, { priceOMR: '12000' })
  await app.pressButton('application.submit')
  await app.pressButton('application.openCalculator')
  await app.pressButton(/^Use the minimum, OMR.2,430\.000$/)
  await app.pressButton('calculator.applyWithTerms')
  await app.pressButton('application.submit')
  await expect(app.getByTestId('breakdown')).toContainText('2,430.000')
})

test('a car that has gone leads to similar cars', async ({ app, backend }) => {
  await backend.createCar({ model: 'Corolla' })
  await backend.createCar({ make: 'Kia', model: 'Rio' })
  await app.openApplyAs(customer, car)
  await backend.updateCar(car, { status: 'sold' })
  await app.pressButton('application.submit')
  await app.pressButton('car.similarCars')
  await expect(app.getByTestId('car-card')).toHaveText([/Toyota Corolla/])
})

test('a duplicate leads to the existing application', async ({ app, backend }) => {
  await backend.submitApplication(customer, car)
  await app.openApplyAs(customer, car)
  await app.pressButton('application.submit')
  await expect(app.getByText('You already have an application for this car')).toBeVisible()
  await app.pressButton('application.viewApplication')
  await expect(app.page).toHaveURL('/applications/1')
})

test('a 401 opens Sign-in and keeps the terms', async ({ app }) => {
  await app.openApplyAs(customer, car)
  await getBody(customer.delete('/auth/sessions/current'))
  await app.pressButton('application.submit')
  await expect(app.getByText('account.sessionExpired')).toBeVisible()
  expect(await app.readStorage()).not.toContain(customer.token)
  await app.signIn('92123456')
  await expect(app.getByTestId('apply-summary')).toContainText('148.625')
})

test('the buyer cancels a submitted application', async ({ app, backend }) => {
  const { id } = await backend.submitApplication(customer, car)
  await app.openAs(customer, `/applications/${id}`)
  await app.confirmAction('application.cancel')
  await expect(app.page.getByRole('listitem')).toHaveText([/Submitted/, /Cancelled/])
})

test('a sender that is down gives a clear message', async ({ app, backend }) => {
  backend.services.senders.sms = () => Promise.reject(new Error('gateway down'))
  await app.page.goto('/sign-in')
  await app.fillField('account.phoneOrEmail', '92123456')
  await app.pressButton('account.sendCode')
  await expect(app.page.getByRole('alert')).toContainText('We could not send the code')
})
