import * as catalogs from '../../mobile/__tests__/support/catalogs'

const toArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])

/** Drives the app as a user would. A name such as `car.apply` is a message key, and any other name is literal. */
export const createDriver = (page, language) => {
  const translate = (name, values?) => {
    const [, catalog, key] = (typeof name === 'string' && /^([a-zA-Z]+)\.(\w+)$/.exec(name)) || []
    return catalog ? catalogs[catalog][language](key, values) : name
  }
  // Screens lower in the stack stay in the document, and a sheet is appended last.
  const getByRole = (role, name, values?) => page.getByRole(role, { name: translate(name, values), exact: true }).last()
  const pageErrors = []
  page.on('pageerror', (error) => pageErrors.push(error.stack))
  // React logs an error that an error boundary caught.
  page.on('console', (message) => /^\w*Error: /.test(message.text()) && pageErrors.push(message.text()))

  const driver = {
    page,
    pageErrors,
    translate,
    getByRole,
    getByText: (name, values?) => page.getByText(translate(name, values)).filter({ visible: true }).last(),
    getByTestId: (testId) => page.getByTestId(testId).filter({ visible: true }),
    getOption: (name) => page.getByRole('radio', { name: translate(name) }).last(),
    pressButton: (name, values?) => getByRole('button', name, values).click(),
    /** Presses a button, then the button of the same name in the sheet that it opens. */
    confirmAction: async (name) => {
      await driver.pressButton(name)
      await page
        .getByRole('dialog')
        .getByRole('button', { name: translate(name) })
        .click()
    },
    openTab: (name) => getByRole('tab', `common.${name}`).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(language === 'ar' ? toArabicDigits(text) : text),
    selectOption: async (fieldName, optionName) => {
      await driver.pressButton(new RegExp(`^${translate(fieldName)}:`))
      await getByRole('radio', optionName).click()
    },
    openAs: async (client, path) => {
      await page.goto('/metadata.json')
      await page.evaluate((token) => sessionStorage.setItem('qist.sessionToken', token), client.token)
      await page.goto(path)
    },
    /** Reads the code from the hint that the dev entry shows. */
    signIn: async (recipient) => {
      await driver.fillField('account.phoneOrEmail', recipient)
      await driver.pressButton('account.sendCode')
      await driver.fillField('account.code', (await driver.getByText(/: \d{6}$/).innerText()).slice(-6))
      await driver.pressButton('account.signIn')
      await getByRole('textbox', 'account.code').waitFor({ state: 'detached' })
    },
    fillApplicant: async ({ fullName = 'Test Applicant', phone = '92123456', nationalId = '087654321' } = {}) => {
      await driver.fillField('application.fullName', fullName)
      await driver.fillField('application.phone', phone)
      await driver.fillField('application.nationalId', nationalId)
      await page.getByRole('checkbox').check()
    },
    openApplyAs: async (client, car) => {
      await driver.openAs(client, `/cars/${car.id}/calculator?method=installments&down=2000&months=48`)
      await driver.pressButton('calculator.applyWithTerms')
      await driver.fillApplicant()
    },
    addPhoto: async (buffer, mimeType = 'image/jpeg') => {
      const fileChooser = page.waitForEvent('filechooser')
      await driver.pressButton('carEditor.addPhotos')
      await (await fileChooser).setFiles({ name: 'upload', mimeType, buffer })
    },
    readStorage: () => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }])),
  }
  return driver
}
