import { addCalendarDays, getMuscatDate } from '@qist/rules'

import { getBody, listItems } from '../backend/__tests__/support/client'
import { expect, LANGUAGES, test } from './support/fixtures'

const PURCHASES = [
  { method: 'cash', headline: '7,750.000', total: '7,750.000', balance: '7,750.000' },
  { method: 'installments', headline: '148.625', total: '9,134.000', balance: '7,134.000' },
  { method: 'lease_to_own', headline: '151.188', total: '9,257.000', balance: '7,257.000' },
]

const approveFirstApplication = async (desk) => {
  await desk.pressButton('application.applications')
  await desk.pressButton(/^APP-000001/)
  await desk.pressButton('desk.contacted')
  await desk.pressButton('desk.under_review')
  await desk.confirmAction('desk.approved')
}

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale })

    for (const { method, headline, total, balance } of PURCHASES) {
      test(`${method} keeps its figures from the calculator to a completed contract`, async ({
        app,
        desk,
        backend,
      }) => {
        const car = await backend.createCar()
        await app.openAs(await backend.signIn(), `/cars/${car.id}/calculator?down=2000&months=48`)
        await app.getOption(`quote.${method}`).click()
        await expect(app.getByTestId('headline-amount')).toHaveText(headline)
        await app.pressButton('calculator.applyWithTerms')
        await app.fillApplicant()
        await app.pressButton('application.submit')
        await app.getByRole('heading', 'application.teamWillContact').waitFor()
        await expect(app.getByTestId('breakdown')).toContainText(total)
        const confirmedFigures = await app.getByTestId('breakdown').textContent()

        await backend.savePricing({ cashDiscountPct: '1', installmentProfitRatePct: '9', leaseProfitRatePct: '9' })
        await approveFirstApplication(desk)
        await desk.pressButton('desk.converted')
        await expect(desk.page.getByRole('row').nth(1)).toContainText(headline)
        await desk.pressButton('desk.converted')
        await desk.pressButton('desk.confirmContract')
        await expect(desk.getByTestId('headline-amount')).toHaveText(balance)
        await desk.pressButton('desk.recordPayment')
        await expect(desk.getByRole('textbox', 'desk.amount')).toHaveValue(headline)
        await desk.fillField('desk.amount', balance)
        await desk.pressButton('desk.confirmPayment')
        await expect(desk.getByTestId('headline-amount')).toHaveText('0.000')

        await app.pressButton('application.openPurchases')
        await app.getOption('contract.contracts').click()
        await app.pressButton(/^APP-000001/)
        await expect(app.getByTestId('breakdown')).toHaveText(confirmedFigures)
        await expect(app.getByTestId('purchase-status')).toHaveText(app.translate('contract.completed'))
      })
    }
  })
}

test('check 8: an approval sends a push and updates the open timeline', async ({ app, desk, backend }) => {
  const customer = await backend.signIn()
  await backend.submitApplication(customer)
  await app.openAs(customer, '/applications/1')
  await expect.poll(async () => (await getBody(customer.get('/me'))).pushId).toMatch(/^local-/)
  await approveFirstApplication(desk)
  await expect(app.page.getByRole('alert')).toContainText('Application approved')
  await expect(app.page.getByRole('listitem').nth(3)).toContainText(/Approved\d/)
})

test('check 10: an installment dated yesterday is late, notified and in the balance', async ({ app, backend }) => {
  const customer = await backend.signIn()
  await backend.createContract(customer, addCalendarDays(getMuscatDate(new Date()), -1), { method: 'cash' })
  await app.openAs(customer, '/notifications')
  await app.pressButton(/^Payment is late/)
  await expect(app.page.getByRole('row').last()).toContainText('Late')
  await expect(app.getByTestId('headline-amount')).toHaveText('7,750.000')
})

test('the buyer reads the reason for a rejection', async ({ app, desk, backend }) => {
  const customer = await backend.signIn()
  await backend.advanceApplication(await backend.submitApplication(customer), 'under_review')
  await desk.page.goto('/staff/applications/1')
  await expect(desk.getByTestId('next-steps').getByRole('button')).toHaveText([
    'Approve application',
    'Reject application',
    'Cancel application',
  ])
  await desk.pressButton('desk.rejected')
  await desk.fillField('Reason', '<b>Income</b> too low')
  await desk.pressButton('desk.rejected')
  await expect(desk.getByTestId('purchase-status')).toHaveText('Rejected')
  await app.openAs(customer, '/applications/1')
  await expect(app.getByText('<b>Income</b> too low')).toBeVisible()
})

test('a queue that emptied while it was covered shows its empty state', async ({ desk, backend }) => {
  await backend.submitApplication(await backend.signIn())
  await desk.pressButton('Applications')
  await desk.pressButton(/^APP-000001/)
  await desk.pressButton('desk.cancelled')
  await desk.fillField('Reason', 'No answer')
  await desk.pressButton('desk.cancelled')
  await expect(desk.getByTestId('purchase-status')).toHaveText('Cancelled')
  await desk.pressButton('Back')
  await expect(desk.getByText('desk.noApplications')).toBeVisible()
})

test('a 409 shows the message of the server', async ({ desk, backend }) => {
  const application = await backend.submitApplication(await backend.signIn())
  await desk.page.goto('/staff/applications/1')
  await desk.getByTestId('next-steps').waitFor()
  await backend.advanceApplication(application, 'under_review')
  await desk.pressButton('desk.contacted')
  await expect(desk.page.getByRole('alert')).toContainText('This step is not possible')
})

test('staff reveal the masked national ID', async ({ desk, backend }) => {
  await backend.submitApplication(await backend.signIn())
  await desk.page.goto('/staff/applications/1')
  await expect(desk.getByText('••••••321')).toBeVisible()
  await desk.pressButton('desk.reveal')
  await expect(desk.getByText('087654321')).toBeVisible()
})

test('staff save a note', async ({ desk, backend }) => {
  await backend.submitApplication(await backend.signIn())
  await desk.page.goto('/staff/applications/1')
  await desk.fillField('desk.staffNote', 'Call after five')
  await desk.pressButton('desk.saveNote')
  await expect
    .poll(() => listItems(backend.staff, '/staff/applications'))
    .toMatchObject([{ staffNote: 'Call after five' }])
})

test.describe('an overdue contract', () => {
  test.beforeEach(async ({ desk, backend }) => {
    await getBody(backend.recordPayment(await backend.createContract(await backend.signIn(), '2020-01-31'), '100'))
    await desk.pressButton('Contracts')
    await desk.getOption('Overdue').click()
    await desk.pressButton(/^APP-000001/)
  })

  test('previews how a payment will be applied', async ({ desk }) => {
    await desk.pressButton('desk.recordPayment')
    await desk.fillField('desk.amount', '100')
    await expect(desk.getByTestId('allocation')).toContainText(
      /29 Feb 2020, paid in full.+48\.625.*31 Mar 2020, paid in part.+51\.375.+6,934\.000/,
    )
  })

  test('takes a reversal', async ({ desk }) => {
    await desk.pressButton('desk.reverse')
    await desk.fillField('Reason', 'Wrong contract')
    await desk.pressButton('desk.reversePayment')
    await expect(desk.getByTestId('headline-amount')).toHaveText('7,134.000')
  })

  test('can be marked defaulted', async ({ desk }) => {
    await desk.confirmAction('desk.markDefault')
    await expect(desk.getByTestId('purchase-status')).toHaveText('Defaulted')
  })
})
