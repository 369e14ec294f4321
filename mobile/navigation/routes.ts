import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { createURL } from 'expo-linking'

export type TabParams = Record<'Cars' | 'Favorites' | 'Alerts' | 'Purchases' | 'Account', undefined>

interface ById {
  id: string
}

/** Values are strings because they also arrive in links. */
export type TermsParams = Partial<Record<'method' | 'down' | 'months', string>>

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  CarDetails: ById
  Calculator: ById & TermsParams
  Compare: undefined
  Reviews: undefined
  Privacy: undefined
  SignIn: undefined

  Apply: ById
  Confirmation: ById
  Application: ById
  Contract: ById
  /** The car list's query. */
  NewAlert: Record<string, unknown> | undefined
  EditAlert: ById
  Notifications: undefined
  Profile: undefined

  Staff: undefined
  StaffCars: undefined
  NewCar: undefined
  EditCar: ById
  Pricing: undefined
  ApplicationQueue: undefined
  StaffApplication: ById
  ContractBuilder: ById
  StaffContracts: undefined
  StaffContract: ById
  StaffReviews: undefined
  Offer: undefined
  Deletions: undefined
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
  // React Navigation reads the type of `useNavigation` from this interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** Stored notifications hold these paths as their `targetRoute`. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), 'qist://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Cars: '', Favorites: 'favorites', Alerts: 'alerts', Purchases: 'purchases', Account: 'account' },
      },
      CarDetails: 'cars/:id',
      Calculator: 'cars/:id/calculator',
      Compare: 'compare',
      Reviews: 'reviews',
      Privacy: 'privacy',
      SignIn: 'sign-in',

      Apply: 'cars/:id/apply',
      Confirmation: 'applications/:id/confirmation',
      Application: 'applications/:id',
      Contract: 'contracts/:id',
      NewAlert: 'alerts/new',
      EditAlert: 'alerts/:id',
      Notifications: 'notifications',
      Profile: 'profile',

      Staff: 'staff',
      StaffCars: 'staff/cars',
      NewCar: 'staff/cars/new',
      EditCar: 'staff/cars/:id',
      Pricing: 'staff/pricing',
      ApplicationQueue: 'staff/applications',
      StaffApplication: 'staff/applications/:id',
      ContractBuilder: 'staff/applications/:id/contract',
      StaffContracts: 'staff/contracts',
      StaffContract: 'staff/contracts/:id',
      StaffReviews: 'staff/reviews',
      Offer: 'staff/offer',
      Deletions: 'staff/deletions',
    },
  },
}
