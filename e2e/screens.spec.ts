import { errorMessages } from '@qist/i18n'

import { getBody } from '../backend/__tests__/support/client'
import { seedDemoData } from '../dev/server/seed/demoData'
import { TEST_LOGINS } from '../dev/testLogins'
import { expect, LANGUAGES, test } from './support/fixtures'
import { findClippedText, findSeriousViolations } from './support/layout'

// Each test also saves its screenshots under test-results/screens.

const CALCULATOR_PATH = '/cars/60/calculator?method=installments&down=2000&months=48'

/** Each entry is a name, a path, and the buttons to press there. */
const SCREENS = [
  ['cars', '/'],
  ['filters', '/', 'car.filters'],
  ['details', '/cars/60', 'car.addToCompare'],
  ['details-sold', '/cars/61', 'car.addToCompare'],
  ['details-lexus', '/cars/42', 'car.addToCompare'],
  ['compare', '/compare'],
  ['calculator', CALCULATOR_PATH],
  ['calculator-cash', '/cars/52/calculator?method=cash', 'calculator.howItWorks'],
  ['calculator-error', '/cars/60/calculator?down=900', 'calculator.fitBudget'],
  ['periods', CALCULATOR_PATH, 'calculator.comparePeriods'],
  ['schedule', CALCULATOR_PATH, 'quote.installments_schedule'],
  ['apply', CALCULATOR_PATH, 'calculator.applyWithTerms'],
  ['confirmation', '/applications/2/confirmation'],
  ['favorites', '/favorites'],
  ['alerts', '/alerts'],
  ['new-alert', '/alerts/new?q=camry&transmission=manual&maxPriceOMR=9000'],
  ['edit-alert', '/alerts/1'],
  ['purchases', '/purchases'],
  ['application', '/applications/2'],
  ['contract', '/contracts/1'],
  ['notifications', '/notifications'],
  ['reviews', '/reviews', 'review.write'],
  ['account', '/account'],
  ['delete-account', '/account', 'account.deleteAccount'],
  ['profile', '/profile'],
  ['privacy', '/privacy'],
  ['staff', '/staff'],
  ['staff-cars', '/staff/cars'],
  ['new-car', '/staff/cars/new', 'carEditor.publish'],
  ['edit-car', '/staff/cars/60'],
  ['pricing', '/staff/pricing'],
  ['queue', '/staff/applications'],
  ['staff-application', '/staff/applications/2'],
  ['contract-builder', '/staff/applications/2/contract'],
  ['staff-contracts', '/staff/contracts'],
  ['staff-contract', '/staff/contracts/1'],
  ['payment', '/staff/contracts/1', 'desk.recordPayment'],
  ['staff-reviews', '/staff/reviews'],
  ['offer', '/staff/offer'],
  ['deletions', '/staff/deletions'],
  ['sign-in', '/account', 'account.signOut', 'account.signIn'],
]

const LAYOUTS = [
  { name: '320', width: 320, height: 640, textScale: '100%' },
  { name: '1280', width: 1280, height: 800, textScale: '100%' },
  { name: 'large-text', width: 390, height: 844, textScale: '150%' },
  { name: '390', width: 390, height: 844, textScale: '100%' },
]

const LIST_PATHS = [
  '/',
  '/favorites',
  '/alerts',
  '/purchases',
  '/notifications',
  '/reviews',
  '/staff/cars',
  '/staff/applications',
  '/staff/contracts',
  '/staff/reviews',
  '/staff/deletions',
]
const RECORD_PATHS = [
  '/cars/1',
  '/cars/1/calculator',
  '/applications/1',
  '/applications/1/confirmation',
  '/contracts/1',
  '/alerts/new',
  '/alerts/1',
  '/staff/cars/1',
  '/staff/pricing',
  '/staff/offer',
  '/staff/applications/1',
  '/staff/applications/1/contract',
  '/staff/contracts/1',
]

const waitForSettledScreen = async (page) => {
  await page.getByRole('heading').first().waitFor()
  await expect(page.getByRole('progressbar')).toHaveCount(0)
  await page.waitForFunction(() => document.getAnimations().length === 0)
}

const waitForLayout = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 100))))

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale })
    test.describe.configure({ timeout: 900_000 })

    const checkScreen = async (page, directory, name) => {
      await page.screenshot({ path: `test-results/screens/${locale}-${directory}/${name.replaceAll('/', '_')}.png` })
      expect.soft(await findClippedText(page), `clipped text in ${name} (${directory})`).toEqual([])
    }

    test('every screen fits each layout and has no serious accessibility violation', async ({ app, backend, page }) => {
      await seedDemoData(backend.services)
      const user = await backend.signIn(TEST_LOGINS.customer)
      await backend.runQuery(`update users set role = 'staff' where id = $1`, [user.user.id])
      await getBody(user.post('/favorites', { carIds: ['37', '61'] }))
      await getBody((await backend.signIn()).post('/me/deletion'))

      for (const [index, [name, path, ...buttonNames]] of SCREENS.entries()) {
        await app.openAs(user, path)
        for (const buttonName of buttonNames) {
          await app.pressButton(buttonName)
        }
        await waitForSettledScreen(page)
        for (const { name: layoutName, textScale, ...viewport } of LAYOUTS) {
          await page.setViewportSize(viewport)
          await page.evaluate((fontSize) => Object.assign(document.documentElement.style, { fontSize }), textScale)
          await waitForLayout(page)
          await checkScreen(page, layoutName, `${String(index).padStart(2, '0')}-${name}`)
        }
        expect.soft(await findSeriousViolations(page), `violations in ${name}`).toEqual([])
      }
    })

    const serverError = { error: { code: 'internal_error', message: errorMessages[locale]('internal_error') } }
    const STATES = [
      { state: 'loading', handleCall: () => undefined, role: 'progressbar', name: 'common.loading' },
      {
        state: 'error',
        handleCall: (route) => route.fulfill({ status: 500, json: serverError }),
        role: 'heading',
        name: 'common.loadFailed',
      },
      { state: 'offline', handleCall: (route) => route.abort(), role: 'heading', name: 'common.connectToContinue' },
    ]

    for (const { state, handleCall, role, name } of STATES) {
      test(`every screen with data has its ${state} state`, async ({ app, backend, page }) => {
        // The staff screens open only once /me has given the role.
        await page.route(/\/api\/v1\/(?!me$)/, handleCall)
        for (const path of [...LIST_PATHS, ...RECORD_PATHS]) {
          await app.openAs(backend.staff, path)
          await expect(app.getByRole(role, name), path).toBeVisible()
          await checkScreen(page, state, path)
        }
      })
    }

    test('every list has its empty state', async ({ app, backend, page }) => {
      for (const path of [...LIST_PATHS, '/compare']) {
        await app.openAs(backend.staff, path)
        await expect(app.getByText(/^(No |You have no |لا توجد|ليس لديك)/), path).toBeVisible()
        await checkScreen(page, 'empty', path)
      }
    })
  })
}
