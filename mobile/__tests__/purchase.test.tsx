import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { AccessibilityInfo, Linking, Platform, Share } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { APPLICANT, createTestEnvironment, fillField, pressControl, renderApp } from './support/renderApp'

let environment

beforeEach(async () => {
  environment = await createTestEnvironment()
})

test('a guest picks a car, prices it, signs in and applies', async () => {
  renderApp(environment.services)
  await pressControl('Toyota Camry')
  await pressControl('Calculate')
  await fillField('Down payment', '٢٠٠٠')
  await pressControl('Apply with these terms')
  await fillField('Mobile number or e-mail', APPLICANT.phone)
  await pressControl('Send code')
  await screen.findByText('Enter your code')
  await fillField('Six-digit code', environment.state.codesByRecipient.get(APPLICANT.phone))
  await pressControl('Sign in')
  await fillField('Full name', APPLICANT.fullName)
  await fillField('National ID', APPLICANT.nationalId)
  await pressControl(/I agree/, 'checkbox')
  await pressControl('Submit application')

  expect(await screen.findByText('Our team will contact you')).toBeOnTheScreen()
  expect(environment.state.applications).toMatchObject([{ monthlyOMR: '93.714', months: 84, phone: APPLICANT.phone }])
})

describe('the calculator, opened by a link with terms', () => {
  const getResult = () => screen.getByTestId('live-result')
  const incrementPeriod = () =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

  beforeEach(async () => {
    renderApp(environment.services, `/cars/${environment.car.id}/calculator?method=installments&down=2000&months=48`)
    await screen.findByTestId('live-result')
  })

  test('shows the figure for those terms', () => {
    expect(getResult()).toHaveTextContent(/148\.625/)
  })

  test('follows a second link while it is open', async () => {
    const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1)
    act(() => handleUrl({ url: `qist://cars/${environment.car.id}/calculator?method=cash` }))
    await waitFor(() => expect(getResult()).toHaveTextContent(/7,750\.000/))
  })

  test('has a stepper that a screen reader can adjust', () => {
    incrementPeriod()
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '54 months' })
  })

  test('announces a new result through the mechanism of the platform', async () => {
    incrementPeriod()
    if (Platform.OS === 'ios') {
      await waitFor(() =>
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
          'OMR\u00a0134.389 a month for 54 months',
        ),
      )
    } else {
      expect(getResult()).toHaveProp('aria-live', 'polite')
    }
  })

  test('keeps the focused field above the footer that holds the result', () => {
    const footer = screen.getByTestId('footer')
    fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 200 } } })
    const scrollView = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).find(({ props }) => props.bottomOffset)
    expect(within(footer).getByTestId('live-result')).toBeOnTheScreen()
    expect(scrollView.props.bottomOffset).toBeGreaterThan(200)
  })

  test('shares a link with the terms', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
    await pressControl('Share these terms')
    expect(share).toHaveBeenCalledWith({
      message: `qist://cars/${environment.car.id}/calculator?method=installments&down=2000.000&months=48`,
    })
  })
})

test('a lease contract shows its late rows in lease wording', async () => {
  await environment.createContract('2020-01-31')
  await environment.signInAs('customer')
  renderApp(environment.services, '/purchases')
  await pressControl('Contracts', 'radio')
  await pressControl('Overdue')
  expect(await screen.findByText('Rent schedule')).toBeOnTheScreen()
  expect(screen.getAllByText('Late')).toHaveLength(12)
})
