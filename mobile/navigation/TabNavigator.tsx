import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { Pressable, View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { PageColumn } from '@/components/PageColumn'
import { Text } from '@/components/Text'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import type { TabParams } from '@/navigation/routes'
import { AccountScreen } from '@/screens/account/AccountScreen'
import { AlertsScreen } from '@/screens/alerts/AlertsScreen'
import { CarListScreen } from '@/screens/cars/CarListScreen'
import { FavoritesScreen } from '@/screens/cars/FavoritesScreen'
import { PurchasesScreen } from '@/screens/purchases/PurchasesScreen'

const Tab = createBottomTabNavigator<TabParams>()

const TABS = [
  { name: 'Cars', icon: 'directions-car', component: CarListScreen },
  { name: 'Favorites', icon: 'favorite-border', component: FavoritesScreen },
  { name: 'Alerts', icon: 'saved-search', component: AlertsScreen },
  { name: 'Purchases', icon: 'receipt-long', component: PurchasesScreen },
  { name: 'Account', icon: 'person-outline', component: AccountScreen },
] satisfies { name: keyof TabParams; icon: IconName; component: unknown }[]

const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const t = useTranslator(commonMessages)
  return (
    <View className="border-t border-line bg-surface" style={{ paddingBottom: insets.bottom }}>
      <PageColumn role="tablist" className="flex-row">
        {TABS.map(({ name, icon }, index) => {
          const isSelected = state.index === index
          const tone = isSelected ? 'accent' : 'muted'
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="min-h-14.5 min-w-11 shrink grow items-center gap-0.5 px-0.5 pt-2 pb-1 active:bg-page"
            >
              <Icon name={icon} size={26} tone={tone} />
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                tone={tone}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {t(name)}
              </Text>
            </Pressable>
          )
        })}
      </PageColumn>
    </View>
  )
}

export const TabNavigator = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {TABS.map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
)
