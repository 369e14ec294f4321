import { type Formatter, formatters, type Language } from '@qist/i18n'
import { createContext, use } from 'react'

export type Direction = 'ltr' | 'rtl'

export const LanguageContext = createContext<Language>('en')

export const getDirection = (language: Language): Direction => (language === 'ar' ? 'rtl' : 'ltr')

export const useLanguage = (): Language => use(LanguageContext)

export const useDirection = (): Direction => getDirection(useLanguage())

export const useTranslator = <Translator>(messages: Record<Language, Translator>): Translator => messages[useLanguage()]

export const useFormatter = (): Formatter => formatters[useLanguage()]
