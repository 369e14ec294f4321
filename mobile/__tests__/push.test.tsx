import { act, screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { Linking } from 'react-native'

import { createDevicePresenter } from '../../dev/app/devicePresenter'
import { addLocalPushChannel } from '../../dev/app/localPushChannel'
import { toPushMessages } from '../../dev/app/pushMessages'
import { createTestEnvironment, pressControl, renderApp } from './support/renderApp'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}))

let environment, services, shownContents, scheduledDates

beforeEach(async () => {
  shownContents = []
  scheduledDates = []
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true })
  Notifications.scheduleNotificationAsync.mockImplementation(({ content, trigger }) =>
    trigger.date ? scheduledDates.push(trigger.date.toISOString()) : shownContents.push(content),
  )
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(() => scheduledDates.splice(0))
  environment = await createTestEnvironment()
  await environment.signInAs('customer')
  services = addLocalPushChannel(environment.services, createDevicePresenter(), 50)
})
afterEach(() => services.tokenStore.clearToken())

const launchAndRegister = async () => {
  renderApp(services, '/account')
  await waitFor(async () => expect((await environment.callAsCustomer('getMe')).pushId).toMatch(/^local-/))
}

const sendOffer = (title) =>
  environment.callAsStaff('sendOffer', {
    title: { ar: title, en: title },
    body: { ar: '…', en: '…' },
    carId: environment.car.id,
  })

const sendOfferAndWait = async (title) => {
  await sendOffer(title)
  await waitFor(() => expect(shownContents.at(-1)?.title).toBe(title))
}

test('each inbox message is raised once', async () => {
  await launchAndRegister()
  await sendOfferAndWait('First')
  await sendOfferAndWait('Second')
  expect(shownContents.map(({ title }) => title)).toEqual(['First', 'Second'])
})

test('tapping a notice opens its target', async () => {
  await launchAndRegister()
  await sendOfferAndWait('Offer')
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls.at(-1)
  act(() => handleResponse({ notification: { request: { content: shownContents[0] } } }))
  expect(await screen.findByText('Toyota Camry 2023')).toBeOnTheScreen()
})

describe('due date notices', () => {
  let contract

  beforeEach(async () => {
    contract = await environment.createContract('2099-01-31')
    await launchAndRegister()
  })

  test('are scheduled for 09:00 in Muscat', () => {
    expect(scheduledDates).toEqual(['2099-02-28T05:00:00.000Z', '2099-03-31T05:00:00.000Z', '2099-04-30T05:00:00.000Z'])
  })

  test('are cleared by a payment', async () => {
    await environment.callAsStaff('recordPayment', { id: contract.id, amountOMR: '151.188' })
    await waitFor(() => expect(scheduledDates[0]).toBe('2099-03-31T05:00:00.000Z'))
  })

  test('are cleared at sign-out', async () => {
    await pressControl('Sign out')
    await waitFor(() => expect(scheduledDates).toEqual([]))
  })
})

describe('with permission denied', () => {
  beforeEach(async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false })
    await sendOffer('Offer')
    renderApp(services, '/account')
    await screen.findByText('Profile')
  })

  test('Account leads to the system settings', async () => {
    await pressControl('Enable notifications')
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled())
  })

  test('the inbox still fills', async () => {
    await pressControl('Notifications (1)')
    expect(await screen.findByText('Offer')).toBeOnTheScreen()
  })
})

describe('toPushMessages', () => {
  const notifications = ['2', '1'].map((id) => ({
    id,
    type: 'car_alert',
    title: 'New',
    body: `Alert ${id}`,
    targetRoute: '/cars/1',
    read: false,
  }))

  test('merges the alerts of one car', () => {
    expect(toPushMessages(notifications, { notifyCarAlerts: true })).toEqual([
      { title: 'New', body: 'Alert 1\nAlert 2', targetRoute: '/cars/1' },
    ])
  })

  test('drops a type that the user turned off', () => {
    expect(toPushMessages(notifications, { notifyCarAlerts: false })).toEqual([])
  })
})
