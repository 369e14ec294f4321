import { defineMessages } from '@qist/i18n'

export const alertMessages = defineMessages({
  newAlert: { en: 'New alert', ar: 'تنبيه جديد' },
  editAlert: { en: 'Edit alert', ar: 'تعديل التنبيه' },
  deleteAlert: { en: 'Delete alert', ar: 'حذف التنبيه' },
  intro: { en: 'We will notify you when a matching car arrives.', ar: 'سنُشعرك فور توفّر سيارة تطابق اختيارك.' },
  signInPrompt: { en: 'Hear first when the car you want arrives.', ar: 'كن أول من يعلم بوصول السيارة التي تريدها.' },
  noAlerts: {
    en: 'You have no alerts yet. Set your first one below.',
    ar: 'ليس لديك تنبيهات بعد. أنشئ أول تنبيه أدناه.',
  },
  paused: { en: 'Paused', ar: 'متوقف مؤقتًا' },
  matchCount: {
    en: { one: '1 car matches now', other: '%{count} cars match now' },
    ar: {
      zero: 'لا توجد سيارات مطابقة الآن',
      one: 'سيارة واحدة مطابقة الآن',
      two: 'سيارتان مطابقتان الآن',
      few: '%{count} سيارات مطابقة الآن',
      many: '%{count} سيارة مطابقة الآن',
      other: '%{count} سيارة مطابقة الآن',
    },
  },
  roughMonthly: {
    en: 'About %{amount} a month before fees (%{terms})',
    ar: 'نحو %{amount} شهريًا قبل الرسوم (%{terms})',
  },
  saveAlert: { en: 'Save alert', ar: 'حفظ التنبيه' },
  alertSaved: { en: 'Alert saved', ar: 'تم حفظ التنبيه' },
  notCarried: { en: 'An alert cannot use these, so they were left out:', ar: 'لا يدعم التنبيه ما يلي، لذا لم يُنقل:' },
  searchText: { en: 'The search “%{text}”', ar: 'البحث عن «%{text}»' },
})
