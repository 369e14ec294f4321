import { APPLICANT, getBody } from '../backend/__tests__/support/client'
import { expect, test } from './support/fixtures'

let customer

test.beforeEach(async ({ backend }) => {
  customer = await backend.signIn(APPLICANT.phone)
})

const getProfile = () => getBody(customer.get('/me'))

test('the profile is saved', async ({ app }) => {
  await app.openAs(customer, '/account')
  await app.pressButton('Profile')
  await app.fillField('Full name', 'New Name')
  await app.pressButton('Save')
  await expect(app.getByRole('heading', 'New Name')).toBeVisible()
})

test('leaving a changed form asks first', async ({ app }) => {
  await app.openAs(customer, '/profile')
  await app.fillField('Full name', 'New Name')
  await app.pressButton('Back')
  await app.pressButton('common.goBack')
  await expect(app.getByRole('textbox', 'Full name')).toHaveValue('New Name')
  await app.pressButton('Back')
  await app.pressButton('Discard')
  await expect(app.page).toHaveURL('/')
})

test('the toggles are saved', async ({ app }) => {
  await app.openAs(customer, '/account')
  await app.getByRole('switch', 'Also send me an SMS').click()
  await app.getByRole('switch', 'Offers').click()
  await expect.poll(getProfile).toMatchObject({ smsEnabled: true, notifyOffers: false })
})

test('a deletion request signs out, and signing in again offers to withdraw it', async ({ app, backend }) => {
  await app.openAs(customer, '/account')
  await app.confirmAction('Delete my account')
  await app.pressButton('Sign in')
  await app.signIn(APPLICANT.phone)
  await app.page.getByRole('dialog').getByRole('button', { name: 'Keep my account' }).click()
  await expect(app.getByRole('button', 'Delete my account')).toBeVisible()
  expect(await backend.runQuery('select from users where purge_pending')).toEqual([])
})

test('staff purge a requested account', async ({ desk, backend }) => {
  await getBody(customer.post('/me/deletion'))
  await desk.pressButton('staff.deletions')
  await expect(desk.getByText('30 days left')).toBeVisible()
  await desk.confirmAction('staff.purge')
  await expect(desk.getByText('staff.noDeletions')).toBeVisible()
  expect(await backend.dumpDatabase()).not.toContain(APPLICANT.phone)
})

test('a reply in flight at sign-out reaches neither the screen nor the storage of the next user', async ({
  app,
  backend,
}) => {
  await backend.submitApplication(customer)
  const delayedBody = await getBody(customer.get('/applications'))
  await app.openAs(customer, '/account')
  const delayedRoute = new Promise((resolve) => app.page.route('**/api/v1/applications', resolve, { times: 1 }))
  await app.getByRole('heading', APPLICANT.fullName).waitFor()
  await app.openTab('Purchases')
  const route = await delayedRoute
  await app.openTab('Account')
  await app.pressButton('Sign out')
  await app.openTab('Purchases')
  await app.pressButton('Sign in')
  await app.signIn('second@example.test')
  await route.fulfill({ json: delayedBody })

  await expect(app.getByText('application.noApplications')).toBeVisible()
  const everything = (await app.page.content()) + (await app.readStorage())
  expect(everything).not.toMatch(new RegExp(['APP-0', APPLICANT.fullName, APPLICANT.phone, customer.token].join('|')))
})

test('a filled Apply form puts nothing personal in storage', async ({ app, backend }) => {
  await app.openApplyAs(customer, await backend.createCar())
  const storedState = await app.page.evaluate(() => JSON.stringify({ ...localStorage }))
  expect(storedState).toContain('148.625')
  expect(storedState).not.toMatch(
    new RegExp([APPLICANT.fullName, APPLICANT.phone, APPLICANT.nationalId, customer.token].join('|')),
  )
})

test.describe('crash reports', () => {
  const waitForEvent = async (envelopes, text) => {
    await expect.poll(() => envelopes.join()).toContain(text)
    return envelopes.join()
  }
  const getSecretsPattern = () =>
    new RegExp([APPLICANT.phone, APPLICANT.nationalId, customer.token, '\\b424242\\b'].join('|'))

  test('of a failed application hold no secret', async ({ app, backend, sentryEnvelopes }) => {
    await app.openApplyAs(customer, await backend.createCar())
    await backend.runQuery('alter table applications add check (false)')
    await app.pressButton('application.submit')
    expect(await waitForEvent(sentryEnvelopes, 'createApplication failed: internal_error')).not.toMatch(
      getSecretsPattern(),
    )
    expect(backend.getLogs()).not.toMatch(getSecretsPattern())
  })

  test('of a failed sign-in hold no secret', async ({ app, sentryEnvelopes }) => {
    await app.page.goto('/sign-in')
    await app.fillField('account.phoneOrEmail', APPLICANT.phone)
    await app.pressButton('account.sendCode')
    await app.fillField('account.code', '424242')
    await app.pressButton('Sign in')
    expect(await waitForEvent(sentryEnvelopes, 'createSession failed')).not.toMatch(getSecretsPattern())
  })

  test('of an unhandled error are redacted', async ({ app, sentryEnvelopes }) => {
    await app.page.goto('/')
    await app.getByText('No cars match').waitFor()
    const throwLater = (message) =>
      setTimeout(() => {
        throw new Error(message)
      })
    await app.page.evaluate(throwLater, `Unhandled for ${APPLICANT.phone} with ${customer.token}`)
    expect(await waitForEvent(sentryEnvelopes, 'Unhandled for [redacted]')).not.toMatch(getSecretsPattern())
    app.pageErrors.length = 0
  })
})
