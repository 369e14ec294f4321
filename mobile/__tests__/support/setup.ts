import { configure } from '@testing-library/react-native'

// Each library's own mock of its native module.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')

// createURL reads the scheme from the native build's manifest.
jest.mock('expo-linking', () => ({
  createURL: (path, options) => `qist://${path}${options ? `?${new URLSearchParams(options.queryParams)}` : ''}`,
}))

configure({ asyncUtilTimeout: 5000 })

afterEach(() => jest.clearAllMocks())
