import { I18n } from 'i18n-js'
import { ar, en } from 'make-plural'

export const LANGUAGES = ['ar', 'en'] as const
export type Language = (typeof LANGUAGES)[number]

interface PluralMessage {
  en: Record<'one' | 'other', string>
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>
}

type Message = Record<Language, string> | PluralMessage
type Messages = Record<string, Message>
type Values = Record<string, string | number>

type PlaceholderNames<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | PlaceholderNames<Rest>
  : never

type ValueNames<Entry extends Message> = Entry extends PluralMessage
  ? 'count' | PlaceholderNames<Entry['en']['other']>
  : PlaceholderNames<Entry['en']>

/** The compiler requires exactly the values that the English text names. */
export type Translator<Catalog extends Messages> = <Key extends keyof Catalog & string>(
  key: Key,
  ...values: [ValueNames<Catalog[Key]>] extends [never] ? [] : [Record<ValueNames<Catalog[Key]>, string | number>]
) => string

const PLURAL_RULES = { ar, en }
const PLACEHOLDER = /%\{(\w+)\}/

const createTranslator = (messages: Messages, language: Language): ((key: string, values?: Values) => string) => {
  const translations = Object.fromEntries(Object.entries(messages).map(([key, message]) => [key, message[language]]))
  const i18n = new I18n({ [language]: translations }, { locale: language })
  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count)])
  // i18n-js only selects the template. Its interpolation would expand a `%{name}` inside user text.
  i18n.interpolate = (_, template) => template
  const segmentsByKey = new Map<string, string[]>()

  return (key, values = {}) => {
    const count = values.count === undefined ? undefined : Number(values.count)
    const cacheKey = count === undefined ? key : `${key}.${PLURAL_RULES[language](count)}`
    const segments = segmentsByKey.get(cacheKey) ?? i18n.t(key, { count }).split(PLACEHOLDER)
    segmentsByKey.set(cacheKey, segments)
    // Splitting on a capture group leaves the placeholder names at the odd indexes.
    return segments.reduce((text, segment, index) => text + (index % 2 === 0 ? segment : values[segment]))
  }
}

/** Returns one translator per language, so that no locale is global. */
export const defineMessages = <const Catalog extends Messages>(
  messages: Catalog,
): Record<Language, Translator<Catalog>> & { messages: Catalog } => ({
  messages,
  ar: createTranslator(messages, 'ar') as Translator<Catalog>,
  en: createTranslator(messages, 'en') as Translator<Catalog>,
})
