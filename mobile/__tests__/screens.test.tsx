import { act, screen, waitFor } from '@testing-library/react-native'
import * as ImageManipulator from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { Linking, RefreshControl } from 'react-native'

import { createTestEnvironment, fillField, pressControl, renderApp } from './support/renderApp'

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

let environment, services

beforeEach(async () => {
  environment = await createTestEnvironment()
  services = environment.services
})

test('search narrows the car list', async () => {
  renderApp(services)
  await screen.findByText('2 approved cars')
  await fillField('Search make or model', 'توسان')
  expect(await screen.findByText('1 approved car')).toBeOnTheScreen()
})

test('pull to refresh loads a new price', async () => {
  renderApp(services)
  await screen.findByText('OMR 8,000.000')
  await environment.callAsStaff('updateCar', { id: environment.car.id, priceOMR: '7500' })
  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh)
  expect(await screen.findByText('OMR 7,500.000')).toBeOnTheScreen()
})

test('a saved alert is listed as a sentence with its matches', async () => {
  await environment.signInAs('customer')
  renderApp(services, '/alerts')
  await pressControl('Make: Any')
  await pressControl('Toyota', 'radio')
  await fillField('Max price', '9,000')
  await pressControl('Save alert')
  expect(await screen.findByTestId('alert-card')).toHaveTextContent(
    /Any Toyota, up to OMR 9,000\.000.*1 car matches now/,
  )
})

test('offline, Apply is disabled', async () => {
  renderApp(services)
  await pressControl('Toyota Camry')
  await screen.findByText('Cost breakdown')
  await act(async () => environment.goOffline())
  expect(await screen.findByRole('button', { name: 'Apply', disabled: true })).toBeOnTheScreen()
})

test('a render error is reported and offers a retry', async () => {
  const renderError = new Error('render failed')
  const consoleError = jest.spyOn(console, 'error').mockImplementation()
  const resolvePhotoUrl = jest.spyOn(services.api, 'resolvePhotoUrl').mockImplementation(() => {
    throw renderError
  })
  renderApp(services)
  await screen.findByText('Something went wrong')
  resolvePhotoUrl.mockRestore()
  consoleError.mockRestore()
  await pressControl('Try again')
  expect(await screen.findByText('Toyota Camry')).toBeOnTheScreen()
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError)
})

describe('staff', () => {
  beforeEach(() => environment.signInAs('staff'))

  test('call an applicant from the queue', async () => {
    await environment.submitApplication()
    renderApp(services, '/staff/applications')
    await pressControl('Test Applicant')
    await pressControl(/^Call/)
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+96892123456')
  })

  test('upload a resized photo as a file reference', async () => {
    const context = {
      resize: jest.fn(),
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///resized.jpg' }) }),
    }
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///camera.heic', width: 3000, height: 4000 }],
    })
    ImageManipulator.ImageManipulator.manipulate.mockReturnValue(context)
    const sendRequest = jest.spyOn(services.api, 'sendRequest')
    renderApp(services, '/staff/cars/new')
    await pressControl('Add photos')
    await screen.findByTestId('editor-photo')
    expect(context.resize).toHaveBeenCalledWith({ height: 1600 })
    expect(sendRequest).toHaveBeenCalledWith(
      'uploadPhoto',
      { photo: { uri: 'file:///resized.jpg', name: 'photo.jpeg', type: 'image/jpeg' } },
      expect.anything(),
    )
  })

  test('record the payment that is due', async () => {
    const { id } = await environment.createContract('2099-01-01')
    renderApp(services, `/staff/contracts/${id}`)
    await pressControl('Record a payment')
    await pressControl('Confirm payment')
    await waitFor(() => expect(environment.state.contracts[0].payments).toMatchObject([{ amountOMR: '151.188' }]))
  })
})
