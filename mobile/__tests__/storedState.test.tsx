import { screen, waitFor } from '@testing-library/react-native'
import { reloadAppAsync } from 'expo'
import { I18nManager } from 'react-native'

import { createTestEnvironment, pressControl, renderApp } from './support/renderApp'
import storedStateVersion1 from './support/storedStateVersion1.json'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }))

let environment

beforeEach(async () => {
  environment = await createTestEnvironment()
})

test('choosing Arabic stores the choice before it reloads the app right to left', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL')
  reloadAppAsync.mockImplementation(() => environment.services.storage.getItem('persist:qist'))
  renderApp(environment.services, '/account')
  await pressControl('العربية', 'radio')
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled())
  expect(JSON.parse(await reloadAppAsync.mock.results[0].value).preferences).toBe('{"language":"ar"}')
  expect(forceRTL).toHaveBeenLastCalledWith(true)
})

// The fixture is what released version 1 stored. It never changes.
test.each([
  ['/', /من 99\.352/],
  ['/favorites', 'تويوتا كامري'],
  ['/compare', '8,000.000'],
  ['/cars/60/calculator', /148\.625 ر\.ع/],
  ['/cars/60/apply', /9,134\.000/],
])('stored state of version 1 opens %s offline', async (path, expectedText) => {
  const slices = Object.entries(storedStateVersion1).map(([name, slice]) => [name, JSON.stringify(slice)])
  await environment.services.storage.setItem('persist:qist', JSON.stringify(Object.fromEntries(slices)))
  if (path.endsWith('/apply')) {
    await environment.signInAs('customer')
  }
  environment.goOffline()
  renderApp(environment.services, path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
