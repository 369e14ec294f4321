import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

import { createImage } from '../backend/__tests__/support/client'
import { findReleaseBundle } from '../dev/testing/appBuilds'
import { createDeployment } from '../dev/testing/deployment'
import { expect, test as base } from './support/fixtures'

const test = base.extend({
  deployment: async ({ ports, baseURL }, use) => {
    const deployment = await createDeployment()
    await deployment.grantStaff('99000000')
    await deployment.startBackend({ PORT: String(ports.api), WEB_ORIGIN: baseURL })
    await use(deployment)
    await deployment.destroy()
  },
})

test.use({ workspace: 'mobile' })

test('the release builds lead from an empty database to the first application', async ({ app, deployment }) => {
  const signInBySms = async (phone) => {
    await app.fillField('account.phoneOnly', phone)
    await app.pressButton('account.sendCode')
    await app.getByRole('textbox', 'account.code').waitFor()
    await app.fillField('account.code', deployment.outbox.findLatestCode(phone))
    await app.pressButton('Sign in')
  }

  await app.page.goto('/staff')
  await signInBySms('99000000')
  await app.pressButton('staff.hasPricing')
  await app.fillField('staff.cashDiscountPct', '5')
  await app.fillField('staff.installmentProfitRatePct', '4')
  await app.fillField('staff.leaseProfitRatePct', '4.5')
  await expect(app.getByTestId('pricing-example')).toContainText(/7,750\.000.+99\.352.+114\.828/)
  await app.pressButton('Save')

  await app.pressButton('staff.hasPublishedCar')
  await app.addPhoto(await createImage().jpeg().toBuffer())
  await app.selectOption('Make', 'Toyota')
  await app.selectOption('Model', 'Camry')
  const carFields = {
    Year: '2023',
    'Mileage (km)': '38,000',
    Color: 'white',
    'Car price': '8,000',
    Registration: '60',
    Delivery: '50',
    'Roadside assistance': '40',
  }
  for (const [name, text] of Object.entries(carFields)) {
    await app.fillField(name, text)
  }
  await app.pressButton('Publish')
  await app.getByRole('button', 'Publish your first car Done').waitFor()

  await app.pressButton('Back')
  await app.openTab('Account')
  await expect(app.getByText('Enable notifications')).toHaveCount(0)
  await app.pressButton('Sign out')
  await app.openTab('Cars')
  await app.pressButton(/^Toyota Camry/)
  await app.pressButton('Apply')
  await signInBySms('92123456')
  await app.fillApplicant()
  await app.pressButton('application.submit')
  await expect(app.getByText('APP-000001')).toBeVisible()
})

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle holds nothing from dev/`, () => {
    const bundlePath = findReleaseBundle(platform)
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
    expect(sources).toContain('/mobile/App.tsx')
    expect(sources.filter((source) => /^\/(dev|backend)\/|expo-notifications/.test(source))).toEqual([])
    expect(readFileSync(bundlePath).includes('example.test')).toBe(false)
  })
}

test('the native configuration allows no cleartext traffic', () => {
  const environment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  const { android, ios } = JSON.parse(
    execSync('npx expo config --type introspect --json', { cwd: 'mobile', env: environment }),
  )._internal.modResults
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false')
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false })
})
