import { defineMessages } from '@qist/i18n'

export const calculatorMessages = defineMessages({
  title: { en: 'Calculator', ar: 'حاسبة التمويل' },
  subtitle: { en: '%{car} · %{amount} with fees', ar: '%{car} · الإجمالي مع الرسوم %{amount}' },
  method: { en: 'Purchase method', ar: 'طريقة الشراء' },
  once: { en: 'OMR once', ar: 'ر.ع. دفعة واحدة' },
  perMonth: { en: 'OMR a month', ar: 'ر.ع. شهريًا' },
  discountTile: { en: '%{percent} off the price', ar: 'خصم %{percent}' },
  rateTile: { en: '%{percent} flat a year', ar: 'ربح %{percent} سنويًا' },
  needsAtLeast: { en: 'Needs %{amount} upfront', ar: 'يلزم %{amount} مقدمًا' },
  needsValidAmount: { en: 'Check the amount', ar: 'تحقّق من المبلغ' },
  unit: { en: 'Unit', ar: 'الوحدة' },
  minimumHint: {
    en: 'Minimum %{amount} (%{percent} of the total)',
    ar: 'الحد الأدنى %{amount} (%{percent} من الإجمالي)',
  },
  down_payment_too_low: { en: 'Use the minimum, %{amount}', ar: 'استخدم الحد الأدنى، %{amount}' },
  down_payment_too_high: { en: 'Use the maximum, %{amount}', ar: 'استخدم الحد الأقصى، %{amount}' },
  misread: { en: 'Did you mean %{amount}?', ar: 'هل تقصد %{amount}؟' },
  periodHint: {
    en: '%{minMonths} to %{maxMonths}, in steps of 6',
    ar: 'من %{minMonths} إلى %{maxMonths}، بخطوات من 6',
  },
  shorterPeriod: { en: 'Shorter period', ar: 'مدة أقصر' },
  longerPeriod: { en: 'Longer period', ar: 'مدة أطول' },

  fitBudget: { en: 'Fit my monthly budget', ar: 'احسب وفق ميزانيتي الشهرية' },
  budget: { en: 'Most I can pay a month', ar: 'أقصى مبلغ أدفعه شهريًا' },
  budgetHint: { en: 'Your budget stays on this device.', ar: 'تبقى ميزانيتك على هذا الجهاز.' },
  shortestPeriod: { en: 'Shortest period that fits', ar: 'أقصر مدة تناسب ميزانيتك' },
  leastDownPayment: { en: 'Least upfront that fits', ar: 'أقل مقدَّم يناسب ميزانيتك' },
  budgetOption: {
    en: '%{monthly} a month for %{period}, with %{downPayment} upfront',
    ar: '%{monthly} شهريًا لمدة %{period}، مع %{downPayment} مقدمًا',
  },
  noPeriodFits: { en: 'No period fits with this amount upfront.', ar: 'لا توجد مدة تناسب ميزانيتك بهذا المقدَّم.' },
  noDownPaymentFits: { en: 'No amount upfront fits this period.', ar: 'لا يوجد مقدَّم يناسب ميزانيتك بهذه المدة.' },
  useOption: { en: 'Use', ar: 'اختر' },

  paidAtSigning: {
    en: '%{amount} at signing, then monthly for %{period}',
    ar: '%{amount} عند التعاقد، ثم شهريًا لمدة %{period}',
  },
  paidOnce: { en: 'Paid once, at signing', ar: 'يُدفع مرة واحدة عند التعاقد' },
  moreThanCash: { en: 'More than cash', ar: 'الزيادة عن الدفع نقدًا' },
  rateDisclosure: {
    en: '%{rate} flat a year, equal to %{reducingRate} on a reducing balance',
    ar: 'ربح ثابت %{rate} سنويًا، يعادل %{reducingRate} على الرصيد المتناقص',
  },
  cash_ownership: { en: 'The car is yours once you pay.', ar: 'تتملّك السيارة فور السداد.' },
  installments_ownership: { en: 'The car is yours on signing.', ar: 'تتملّك السيارة عند التعاقد.' },
  lease_to_own_ownership: {
    en: 'Ownership passes to you after the last rent, with no final payment.',
    ar: 'تنتقل الملكية إليك بعد الأجرة الأخيرة، بلا دفعة ختامية.',
  },
  noLateFees: { en: 'No late fees.', ar: 'بلا غرامات تأخير.' },
  comparePeriods: { en: 'Compare periods', ar: 'قارن بين المدد' },
  periodMonthly: { en: '%{amount} a month', ar: '%{amount} شهريًا' },
  periodProfit: { en: 'Profit %{amount}', ar: 'الربح %{amount}' },
  scheduleNote: {
    en: 'Dates assume that you sign today. The amounts stay the same whenever you sign.',
    ar: 'التواريخ تفترض التعاقد اليوم، والمبالغ لا تتغيّر بتغيّر موعد التعاقد.',
  },
  howItWorks: { en: 'How it works', ar: 'كيف تعمل هذه الطريقة؟' },
  cash_explanation: {
    en: 'You pay the discounted price and the listed fees in one payment, and the car is yours.\nNothing is financed, so there is no profit to pay.',
    ar: 'تدفع السعر بعد الخصم مع الرسوم المذكورة دفعة واحدة، وتصبح السيارة ملكك.\nلا يوجد تمويل، فلا تدفع أي ربح.',
  },
  installments_explanation: {
    en: 'We sell you the car at its cost plus a profit that you see now. You own it from the day you sign.\nThe profit is fixed: paying late or early does not change it.\nA late installment is only marked as late. No fee is ever added.',
    ar: 'نبيعك السيارة بتكلفتها مع ربح معلوم لك من الآن، وتتملّكها من يوم التعاقد.\nالربح ثابت، لا يتغيّر بالتأخّر في السداد أو بتعجيله.\nالقسط المتأخر يُسجَّل متأخرًا فقط، ولا تُضاف أي غرامة.',
  },
  lease_to_own_explanation: {
    en: 'We own the car and lease it to you. Ownership passes to you after the last rent, with no final payment.\nThe profit within the rent is fixed: paying late or early does not change it.\nLate rent is only marked as late. No fee is ever added.',
    ar: 'نملك السيارة ونؤجّرها لك، وتنتقل ملكيتها إليك بعد الأجرة الأخيرة بلا دفعة ختامية.\nالربح ضمن الأجرة ثابت، لا يتغيّر بالتأخّر في السداد أو بتعجيله.\nالأجرة المتأخرة تُسجَّل متأخرة فقط، ولا تُضاف أي غرامة.',
  },
  share: { en: 'Share these terms', ar: 'مشاركة هذه الشروط' },
  linkCopied: { en: 'Link copied', ar: 'تم نسخ الرابط' },
  footerMonthly: { en: 'a month for %{period}', ar: 'شهريًا لمدة %{period}' },
  footerCash: { en: 'in one payment', ar: 'دفعة واحدة' },
  applyWithTerms: { en: 'Apply with these terms', ar: 'قدّم طلبك بهذه الشروط' },
})
