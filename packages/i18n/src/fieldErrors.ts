import type { TermsError } from '@qist/rules'

import { formatters } from './format'
import { defineMessages, type Language } from './translator'

export const fieldErrorMessages = defineMessages({
  required: { en: 'This field is required', ar: 'هذا الحقل مطلوب' },
  invalid: { en: 'This value is not valid', ar: 'هذه القيمة غير صالحة' },
  too_long: { en: 'Too long. The limit is %{value} characters', ar: 'النص طويل. الحد الأقصى لعدد الأحرف %{value}' },
  too_many: { en: 'Too many. The limit is %{value}', ar: 'العدد كبير. الحد الأقصى %{value}' },
  too_low: { en: 'Enter %{value} or more', ar: 'أدخل %{value} أو أكثر' },
  too_high: { en: 'Enter %{value} or less', ar: 'أدخل %{value} أو أقل' },
  misread_money: {
    en: 'This amount is out of range. Did you mean %{value}?',
    ar: 'المبلغ خارج النطاق المسموح. هل تقصد %{value}؟',
  },
  invalid_money: { en: 'Enter an amount such as 2,000 or 2000.500', ar: 'أدخل مبلغًا مثل 2,000 أو 2000.500' },
  invalid_percent: {
    en: 'Enter a percentage from 0 to 100, with up to two decimals',
    ar: 'أدخل نسبة من 0 إلى 100، بخانتين عشريتين على الأكثر',
  },
  invalid_integer: { en: 'Enter a whole number', ar: 'أدخل عددًا صحيحًا' },
  invalid_date: { en: 'Enter the date as year-month-day', ar: 'أدخل التاريخ بترتيب السنة ثم الشهر ثم اليوم' },
  future_date: { en: 'This date cannot be in the future', ar: 'لا يمكن أن يكون هذا التاريخ في المستقبل' },
  invalid_phone: { en: 'Enter all 8 digits, starting with 7 or 9', ar: 'أدخل رقمًا من 8 خانات يبدأ بالرقم 7 أو 9' },
  invalid_business_phone: { en: 'Enter an Omani number of 8 digits', ar: 'أدخل رقمًا عمانيًا من 8 خانات' },
  invalid_national_id: { en: 'Enter the 8 or 9 digits on your ID card', ar: 'أدخل الرقم المدني من 8 أو 9 أرقام' },
  invalid_recipient: {
    en: 'Enter an Omani mobile number or an e-mail address',
    ar: 'أدخل رقم هاتف نقال عمانيًا أو بريدًا إلكترونيًا',
  },
  sms_unavailable: { en: 'SMS is not available here', ar: 'الرسائل النصية غير متاحة هنا' },
  email_unavailable: { en: 'E-mail is not available here', ar: 'البريد الإلكتروني غير متاح هنا' },
  invalid_code: { en: 'Enter the 6 digits of the code', ar: 'أدخل الرمز المكوّن من 6 أرقام' },
  wrong_code: {
    en: 'This code is wrong or has expired. Check it, or ask for a new one',
    ar: 'الرمز غير صحيح أو انتهت صلاحيته. تحقّق منه أو اطلب رمزًا جديدًا',
  },
  consent_required: { en: 'Tick the box to continue', ar: 'ضع علامة الموافقة للمتابعة' },
  reversed_years: { en: 'This year is before the first one', ar: 'هذه السنة تسبق سنة البداية' },
  reversed_range: { en: 'The maximum is below the minimum', ar: 'الحد الأقصى أقل من الحد الأدنى' },
  not_multiple: { en: 'Enter a multiple of %{value}', ar: 'أدخل عددًا من مضاعفات %{value}' },
  photo_required: { en: 'Add at least one photo to publish', ar: 'أضف صورة واحدة على الأقل للنشر' },
  unknown_photo: { en: 'A photo was not found. Upload it again', ar: 'تعذّر العثور على إحدى الصور. ارفعها مجددًا' },
})

export type FieldErrorKey = keyof typeof fieldErrorMessages.messages

/** A zod issue carries one string, so a message's value follows its key after a colon. */
export type FieldErrorCode = FieldErrorKey | `${FieldErrorKey}:${string}`

const isFieldErrorKey = (key: string): key is FieldErrorKey => Object.hasOwn(fieldErrorMessages.messages, key)

export const describeFieldError = (code: string, language: Language): string => {
  // zod's own message for a missing value is "Required". Its other messages map to `invalid`.
  const [key = '', value = ''] = code.toLowerCase().split(':')
  return fieldErrorMessages[language](isFieldErrorKey(key) ? key : 'invalid', { value })
}

export const termsErrorMessages = defineMessages({
  down_payment_too_low: { en: 'The minimum is %{amount}', ar: 'الحد الأدنى %{amount}' },
  down_payment_too_high: { en: 'The maximum is %{amount}', ar: 'الحد الأقصى %{amount}' },
  months_not_allowed: {
    en: 'Choose %{minMonths} to %{maxMonths} months, in steps of 6',
    ar: 'اختر عدد أشهر من %{minMonths} إلى %{maxMonths}، من مضاعفات 6',
  },
})

export const describeTermsError = (error: TermsError, language: Language): string => {
  const t = termsErrorMessages[language]
  return error.code === 'months_not_allowed'
    ? t(error.code, error)
    : t(error.code, { amount: formatters[language].formatMoney(error.limit) })
}
