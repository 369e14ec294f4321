import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { App } from '@/App'

import { DEMO_CARS, DEMO_PRICING } from '../../../dev/demoCars'
import { createFakeApi } from '../../../dev/fakeApi'

export const APPLICANT = { fullName: 'Test Applicant', phone: '92123456', nationalId: '087654321', consent: true }

const createMemoryStorage = () => {
  const items = new Map()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  }
}

/** In-memory services, with a fake API that holds a Camry, a Tucson, a staff user and a customer. */
export const createTestEnvironment = async () => {
  const api = createFakeApi()
  const createCaller =
    (token?) =>
    async (name, request = {}) => {
      const { data, error } = await api.sendRequest(name, request, { token, language: 'en' })
      if (error) {
        throw new Error(`${name} failed: ${JSON.stringify(error)}`)
      }
      return data
    }
  const createToken = async (to) => {
    await createCaller()('requestCode', { to })
    return (await createCaller()('createSession', { to, code: api.state.codesByRecipient.get(to) })).token
  }
  const tokens = { staff: await createToken('desk@example.test'), customer: await createToken(APPLICANT.phone) }
  api.state.usersByToken.get(tokens.staff).role = 'staff'
  const callAsStaff = createCaller(tokens.staff)
  const callAsCustomer = createCaller(tokens.customer)

  await callAsStaff('savePricing', DEMO_PRICING)
  await callAsStaff('createCar', { ...DEMO_CARS[1], photoUrls: ['/tucson.jpg'] })
  const car = await callAsStaff('createCar', { ...DEMO_CARS[0], photoUrls: ['/front.jpg', '/rear.jpg'] })

  const keychain = createMemoryStorage()
  const networkListeners = new Set()
  const services = {
    api: { ...api },
    storage: createMemoryStorage(),
    tokenStore: {
      loadToken: () => keychain.getItem('token'),
      saveToken: (token) => keychain.setItem('token', token),
      clearToken: () => keychain.removeItem('token'),
    },
    networkStatus: {
      addListener: (listener) => {
        networkListeners.add(listener)
        return () => networkListeners.delete(listener)
      },
    },
    crashReporter: { reportError: jest.fn() },
  }

  const submitApplication = () =>
    callAsCustomer('createApplication', {
      ...APPLICANT,
      carId: car.id,
      method: 'lease_to_own',
      downPaymentOMR: '2000',
      months: 48,
      monthlyOMR: '151.188',
      totalOMR: '9257',
    })

  return {
    state: api.state,
    services,
    car,
    callAsStaff,
    callAsCustomer,
    submitApplication,
    signInAs: (role) => services.tokenStore.saveToken(tokens[role]),
    goOffline: () => {
      services.api.sendRequest = async () => ({ error: { status: 0, code: 'unreachable', message: 'Unreachable' } })
      networkListeners.forEach((listener) => listener(false))
    },
    createContract: async (startDate) => {
      const { id } = await submitApplication()
      for (const status of ['contacted', 'under_review', 'approved']) {
        await callAsStaff('changeApplicationStatus', { id, status })
      }
      return callAsStaff('createContract', { applicationId: id, startDate })
    },
  }
}

/** Launches the app from the link for `path`. */
export const renderApp = (services, path = '/') => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`qist:/${path}`)
  return render(<App services={services} />)
}

export const pressControl = async (name, role = 'button') => {
  const controls = await screen.findAllByRole(role, { name, disabled: false })
  await act(async () => fireEvent.press(controls.at(-1)))
}

export const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}
