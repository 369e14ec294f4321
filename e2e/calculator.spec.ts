import { expect, test } from './support/fixtures'

test.beforeEach(async ({ app, backend }) => {
  await backend.createCar({ make: 'Hyundai', model: 'Tucson', priceOMR: '7200' })
  await backend.createCar()
  await app.page.goto('/')
  await app.pressButton(/^Toyota Camry/)
})

const enterReferenceTerms = async (app) => {
  await app.pressButton('car.calculate')
  await app.fillField('Down payment', '2000')
  await app.getByRole('button', 'Shorter period').click({ clickCount: 6 })
}

const getMonthly = (app) => app.getByTestId('headline-amount')

test('check 1: a guest gets the figure of the card without signing in', async ({ app }) => {
  await expect(app.getByText('from OMR 99.352 / month')).toBeVisible()
  await app.pressButton('car.calculate')
  await expect(getMonthly(app)).toHaveText('99.352')
})

test('check 2: the reference terms give the reference figures', async ({ app }) => {
  await enterReferenceTerms(app)
  await expect(getMonthly(app)).toHaveText('148.625')
  await expect(app.getByTestId('calculator-result')).toContainText(
    /Financed.+6,150\.000.*Profit.+984\.000.*Total payable.+9,134\.000.*More than cash.+1,384\.000.*7\.47%/,
  )
})

test('check 3: a down payment below 20% shows an error and no monthly figure', async ({ app }) => {
  await app.pressButton('car.calculate')
  await app.fillField('Down payment', '1629.999')
  await expect(app.page.getByRole('alert')).toHaveText('The minimum is OMR 1,630.000')
  await expect(app.getByTestId('calculator-result')).toBeHidden()
  await expect(app.getOption('Installments')).toContainText('Needs OMR 1,630.000 upfront')
  await expect(app.getByRole('button', 'calculator.applyWithTerms')).toBeDisabled()
})

test('check 4: the details show the itemized total and the cash total', async ({ app }) => {
  await expect(app.getByTestId('breakdown')).toContainText(/8,000\.000.+60\.000.+50\.000.+40\.000.+8,150\.000/)
  await expect(app.getByTestId('cash-offer')).toContainText('OMR 7,750.000')
})

for (const [typed, correction, expected] of [
  ['100', /^Use the minimum, OMR.1,630\.000$/, '1,630.000'],
  ['2.000', 'Did you mean 2,000?', '2,000.000'],
]) {
  test(`typing ${typed} offers a correction to ${expected}`, async ({ app }) => {
    await app.pressButton('car.calculate')
    await app.fillField('Down payment', typed)
    await app.pressButton(correction)
    await expect(app.getByRole('textbox', 'Down payment')).toHaveValue(expected)
  })
}

test('an amount with two readings says how it was read', async ({ app }) => {
  await app.pressButton('car.calculate')
  await app.fillField('Down payment', '2.000')
  await expect(app.getByText('Read as 2 OMR and 0 baisa')).toBeVisible()
})

test('switching the unit keeps the exact amount', async ({ app }) => {
  await enterReferenceTerms(app)
  await app.getByRole('radio', '%').click()
  await expect(app.getByRole('textbox', 'Down payment')).toHaveValue('24.54')
  await expect(app.getByText('OMR 2,000.000 at signing')).toBeVisible()
  await app.getByRole('radio', 'OMR').click()
  await expect(app.getByRole('textbox', 'Down payment')).toHaveValue('2,000.000')
})

test('lease-to-own keeps the amount and uses its own wording', async ({ app }) => {
  await enterReferenceTerms(app)
  await app.getOption('Lease-to-own').click()
  await expect(app.getByRole('textbox', 'Advance rent')).toHaveValue('2000')
  await expect(app.getByTestId('calculator-result')).toContainText(/Monthly rent.+151\.188.+Last rent: OMR.151\.164/)
})

test('cash has no down payment or period', async ({ app }) => {
  await app.pressButton('car.calculate')
  await app.getOption('Cash').click()
  await expect(app.getByTestId('calculator-result')).toContainText(/You save.+400\.000/)
  await expect(app.getByText(/Down payment|months/)).toHaveCount(0)
})

for (const [option, expected] of [
  ['Shortest period', 'OMR 113.682a month for 66 months'],
  ['Least upfront', 'OMR 120.000a month for 48 months'],
]) {
  test(`the budget option "${option}" applies with one tap`, async ({ app }) => {
    await enterReferenceTerms(app)
    await app.pressButton('calculator.fitBudget')
    await app.fillField('calculator.budget', '120')
    await app.pressButton(new RegExp(`^${option}`))
    await expect(app.getByTestId('live-result')).toHaveText(expected)
  })
}

test('a period can be picked from the comparison', async ({ app }) => {
  await enterReferenceTerms(app)
  await app.pressButton('calculator.comparePeriods')
  await expect(app.page.getByRole('dialog').getByRole('radio')).toHaveCount(13)
  await app.getOption('60 months').click()
  await expect(getMonthly(app)).toHaveText('123.000')
})

test('the schedule lists every row down to a zero balance', async ({ app }) => {
  await enterReferenceTerms(app)
  await app.pressButton('Payment schedule')
  await expect(app.page.getByRole('row')).toHaveCount(49)
  await expect(app.page.getByRole('row').last().getByRole('cell')).toHaveText([/\d{4}/, '148.625', '0.000'])
})

test('the terms carry over to the next car', async ({ app }) => {
  await enterReferenceTerms(app)
  await app.pressButton('Back')
  await app.pressButton('Back')
  await app.pressButton(/^Hyundai Tucson/)
  await app.pressButton('car.calculate')
  await expect(app.getByText('OMR 2,000.000 at signing, then monthly for 48 months')).toBeVisible()
})

test('sharing copies a link with the terms', async ({ app, context, baseURL }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await enterReferenceTerms(app)
  await app.pressButton('calculator.share')
  await app.getByText('Link copied').waitFor()
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${baseURL}/cars/2/calculator?method=installments&down=2000.000&months=48`,
  )
})

test('a reload keeps edits made after opening a link', async ({ app }) => {
  await app.page.goto('/cars/2/calculator?down=3000&months=48')
  await app.fillField('Down payment', '2000')
  await expect.poll(app.readStorage).toContain('2000000')
  await app.page.reload()
  await expect(getMonthly(app)).toHaveText('148.625')
})

test('assistive technology gets the stepper value and a live result', async ({ app }) => {
  await enterReferenceTerms(app)
  await app.getByRole('button', 'Longer period').press('Enter')
  await expect(app.getByRole('slider', 'Repayment period')).toHaveAttribute('aria-valuetext', '54 months')
  await expect(app.getByTestId('live-result')).toHaveAttribute('aria-live', 'polite')
})

test('with the space of a keyboard taken, the field and the monthly figure are both in view', async ({ app }) => {
  await app.page.setViewportSize({ width: 390, height: 420 })
  await app.pressButton('car.calculate')
  await app.fillField('Down payment', '2000')
  await expect(app.getByRole('textbox', 'Down payment')).toBeInViewport({ ratio: 1 })
  await expect(app.getByTestId('live-result')).toBeInViewport({ ratio: 1 })
})
