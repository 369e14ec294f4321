import type { Language } from '@qist/i18n'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { getLocales } from 'expo-localization'

interface PreferencesState {
  language: Language
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({ language: getLocales()[0].languageCode === 'ar' ? 'ar' : 'en' }),
  reducers: {
    setLanguage: (state, { payload }: PayloadAction<Language>) => {
      state.language = payload
    },
  },
})

export const { setLanguage } = preferencesSlice.actions
