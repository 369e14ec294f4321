const ARABIC_INDIC_ZERO = 0x0660
const PERSIAN_ZERO = 0x06f0

const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g
const SPACES_AND_JOINERS = /\s|\u200c|\u200d/g
// PostgreSQL rejects NUL in text and lone surrogates in jsonb.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu
const DIACRITICS_AND_TATWEEL = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g
const NAME_PUNCTUATION = /[-\u2010-\u2015_.'’]/g

const toWesternDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => {
    const codePoint = digit.charCodeAt(0)
    return String(codePoint - (codePoint >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO))
  })

/** Trims free text and removes control characters and direction marks. Line breaks stay. */
export const sanitizeText = (text: string): string =>
  text.replace(UNSTORABLE_CHARACTERS, '').replace(DIRECTION_MARKS, '').trim()

export const sanitizeLine = (text: string): string => sanitizeText(text).replace(/\s+/g, ' ')

/** Converts digits to ASCII and removes whitespace and invisible characters. */
export const compactInput = (text: string): string =>
  toWesternDigits(sanitizeText(text)).replace(SPACES_AND_JOINERS, '')

/** Returns the comparison key of a make, model or color name. Keys are stored, so a change needs a migration. */
export const foldName = (name: string): string =>
  // NFKD splits the hamza and madda from alef, so removing diacritics also folds أ, إ and آ.
  compactInput(name.normalize('NFKD'))
    .toLowerCase()
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(NAME_PUNCTUATION, '')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/ة/g, 'ه')
