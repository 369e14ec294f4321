import type { ExpoConfig } from 'expo/config'

const ACCENT_COLOR = '#B8480F'
const APP_IDENTIFIER = 'om.qist.app'
const PHOTO_PERMISSION_TEXT = {
  en: 'Qist uses the photos you choose for car listings.',
  ar: 'يستخدم قِسط الصور التي تختارها في إعلانات السيارات.',
}

const createLocale = (name: string, photoPermissionText: string): object => ({
  ios: { CFBundleDisplayName: name, NSPhotoLibraryUsageDescription: photoPermissionText },
  android: { app_name: name },
})

const config: ExpoConfig = {
  name: 'Qist',
  slug: 'qist',
  version: '1.0.0',
  scheme: 'qist',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: createLocale('Qist', PHOTO_PERMISSION_TEXT.en), ar: createLocale('قِسط', PHOTO_PERMISSION_TEXT.ar) },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: ACCENT_COLOR },
  },
  web: { output: 'single', favicon: './assets/mark.png' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: ACCENT_COLOR }],
    [
      'expo-image-picker',
      { photosPermission: PHOTO_PERMISSION_TEXT.en, cameraPermission: false, microphonePermission: false },
    ],
  ],
}

export default config
