import { defineMessages } from '@qist/i18n'

export const signInMessages = defineMessages({
  subject: { en: 'Your Qist sign-in code', ar: 'رمز الدخول إلى قِسط' },
  text: {
    en: 'Your Qist code is %{code}. It is valid for five minutes. Do not share it.',
    ar: 'رمز الدخول إلى قسط: %{code}\nصالح لخمس دقائق. لا تشاركه مع أحد.',
  },
})
