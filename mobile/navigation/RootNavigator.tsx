import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { commonMessages } from '@/lang/commonMessages'
import { useDirection, useTranslator } from '@/lang/language'
import { SessionGuard, StaffGuard } from '@/navigation/guards'
import { linking, type StackParams } from '@/navigation/routes'
import { SessionEffects } from '@/navigation/SessionEffects'
import { TabNavigator } from '@/navigation/TabNavigator'
import { NotificationsScreen } from '@/screens/account/NotificationsScreen'
import { PrivacyScreen } from '@/screens/account/PrivacyScreen'
import { ProfileScreen } from '@/screens/account/ProfileScreen'
import { SignInScreen } from '@/screens/account/SignInScreen'
import { EditAlertScreen } from '@/screens/alerts/EditAlertScreen'
import { NewAlertScreen } from '@/screens/alerts/NewAlertScreen'
import { ApplyScreen } from '@/screens/apply/ApplyScreen'
import { ConfirmationScreen } from '@/screens/apply/ConfirmationScreen'
import { CalculatorScreen } from '@/screens/calculator/CalculatorScreen'
import { CarDetailsScreen } from '@/screens/cars/CarDetailsScreen'
import { CompareScreen } from '@/screens/cars/CompareScreen'
import { ApplicationScreen } from '@/screens/purchases/ApplicationScreen'
import { ContractScreen } from '@/screens/purchases/ContractScreen'
import { ReviewsScreen } from '@/screens/reviews/ReviewsScreen'
import { ApplicationQueueScreen } from '@/screens/staff/ApplicationQueueScreen'
import { ContractBuilderScreen } from '@/screens/staff/ContractBuilderScreen'
import { DeletionsScreen } from '@/screens/staff/DeletionsScreen'
import { EditCarScreen } from '@/screens/staff/EditCarScreen'
import { NewCarScreen } from '@/screens/staff/NewCarScreen'
import { OfferScreen } from '@/screens/staff/OfferScreen'
import { PricingScreen } from '@/screens/staff/PricingScreen'
import { StaffScreen } from '@/screens/staff/StaffScreen'
import { StaffApplicationScreen } from '@/screens/staff/StaffApplicationScreen'
import { StaffCarsScreen } from '@/screens/staff/StaffCarsScreen'
import { StaffContractScreen } from '@/screens/staff/StaffContractScreen'
import { StaffContractsScreen } from '@/screens/staff/StaffContractsScreen'
import { StaffReviewsScreen } from '@/screens/staff/StaffReviewsScreen'

const Stack = createNativeStackNavigator<StackParams>()

/** Each record gets its own screen instance, so that form state never carries over to another record. */
const getRecordId = ({ params }: { params: { id: string } }): string => params.id

export const RootNavigator = () => {
  const t = useTranslator(commonMessages)
  return (
    <NavigationContainer linking={linking} direction={useDirection()} documentTitle={{ formatter: () => t('appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CarDetails" component={CarDetailsScreen} getId={getRecordId} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} getId={getRecordId} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />

        <Stack.Group screenLayout={({ children }) => <SessionGuard>{children}</SessionGuard>}>
          <Stack.Screen name="Apply" component={ApplyScreen} getId={getRecordId} />
          <Stack.Screen name="Confirmation" component={ConfirmationScreen} getId={getRecordId} />
          <Stack.Screen name="Application" component={ApplicationScreen} getId={getRecordId} />
          <Stack.Screen name="Contract" component={ContractScreen} getId={getRecordId} />
          <Stack.Screen name="NewAlert" component={NewAlertScreen} />
          <Stack.Screen name="EditAlert" component={EditAlertScreen} getId={getRecordId} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
        </Stack.Group>

        <Stack.Group screenLayout={({ children }) => <StaffGuard>{children}</StaffGuard>}>
          <Stack.Screen name="Staff" component={StaffScreen} />
          <Stack.Screen name="StaffCars" component={StaffCarsScreen} />
          <Stack.Screen name="NewCar" component={NewCarScreen} />
          <Stack.Screen name="EditCar" component={EditCarScreen} getId={getRecordId} />
          <Stack.Screen name="Pricing" component={PricingScreen} />
          <Stack.Screen name="ApplicationQueue" component={ApplicationQueueScreen} />
          <Stack.Screen name="StaffApplication" component={StaffApplicationScreen} getId={getRecordId} />
          <Stack.Screen name="ContractBuilder" component={ContractBuilderScreen} getId={getRecordId} />
          <Stack.Screen name="StaffContracts" component={StaffContractsScreen} />
          <Stack.Screen name="StaffContract" component={StaffContractScreen} getId={getRecordId} />
          <Stack.Screen name="StaffReviews" component={StaffReviewsScreen} />
          <Stack.Screen name="Offer" component={OfferScreen} />
          <Stack.Screen name="Deletions" component={DeletionsScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <SessionEffects />
    </NavigationContainer>
  )
}
