import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular'
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium'
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { DirectionRoot } from '@/components/DirectionRoot'
import { ErrorBoundary } from '@/components/ErrorBoundary'
import { Toasts } from '@/components/Toasts'
import { useConnectionMonitor } from '@/hooks/useConnectionMonitor'
import { LanguageContext } from '@/lang/language'
import { RootNavigator } from '@/navigation/RootNavigator'
import { type AppServices, ServicesContext, useServices } from '@/services/appServices'
import { applyLayoutDirection } from '@/services/layoutDirection'
import { useAppSelector } from '@/store/hooks'
import { type AppStore, loadStore } from '@/store/store'

const FONTS = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
  ...MaterialIcons.font,
}

void SplashScreen.preventAutoHideAsync()

const AppContent = () => {
  const { crashReporter } = useServices()
  const language = useAppSelector((state) => state.preferences.language)
  useConnectionMonitor()
  useEffect(() => SplashScreen.hide(), [])

  return (
    <LanguageContext value={language}>
      <DirectionRoot className="bg-page">
        <StatusBar style="dark" />
        <ErrorBoundary onError={crashReporter.reportError}>
          <RootNavigator />
        </ErrorBoundary>
        <Toasts />
      </DirectionRoot>
    </LanguageContext>
  )
}

export const App = ({ services }: { services: AppServices }) => {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const [store, setStore] = useState<AppStore>()

  useEffect(() => {
    void loadStore(services).then((loadedStore) => {
      applyLayoutDirection(loadedStore.getState().preferences.language)
      setStore(loadedStore)
    })
  }, [services])

  if (!store || !(areFontsLoaded || fontError)) {
    return null
  }
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  )
}
