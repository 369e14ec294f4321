import type { Language } from '@qist/i18n'
import type { Request } from 'express'

export const getLanguage = (request: Request): Language => (request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en')
