import { defineMessages } from '@qist/i18n'

export const reviewMessages = defineMessages({
  title: { en: 'Reviews', ar: 'التقييمات' },
  reviewCount: {
    en: { one: '1 review of our service', other: '%{count} reviews of our service' },
    ar: {
      zero: 'لا توجد تقييمات لخدمتنا',
      one: 'تقييم واحد لخدمتنا',
      two: 'تقييمان لخدمتنا',
      few: '%{count} تقييمات لخدمتنا',
      many: '%{count} تقييمًا لخدمتنا',
      other: '%{count} تقييم لخدمتنا',
    },
  },
  stars: { en: '%{rating} out of 5', ar: '%{rating} من 5' },
  anonymous: { en: 'Qist customer', ar: 'عميل قِسط' },
  yourReview: { en: 'Your review', ar: 'تقييمك' },
  write: { en: 'Write a review', ar: 'اكتب تقييمًا' },
  signInToWrite: { en: 'Sign in to write a review', ar: 'سجّل الدخول لكتابة تقييم' },
  rating: { en: 'Rating', ar: 'التقدير' },
  ratingRequired: { en: 'Choose one to five stars', ar: 'اختر من نجمة إلى خمس نجوم' },
  text: { en: 'What was it like?', ar: 'كيف كانت تجربتك؟' },
  textHint: { en: 'Shown with your first name. Up to 1,000 characters.', ar: 'يظهر مع اسمك الأول. حتى 1,000 حرف.' },
  publish: { en: 'Publish review', ar: 'نشر التقييم' },
  deleteReview: { en: 'Delete review', ar: 'حذف التقييم' },
  deleteBody: { en: 'Your rating and text will be removed.', ar: 'سيُحذف تقديرك ونص تقييمك.' },
  noReviews: { en: 'No reviews yet', ar: 'لا توجد تقييمات بعد' },
  noReviewsBody: { en: 'Reviews from customers appear here.', ar: 'تظهر هنا تقييمات العملاء.' },
  hidden: { en: 'Hidden by staff', ar: 'أخفاه الموظفون' },
  hide: { en: 'Hide', ar: 'إخفاء' },
  show: { en: 'Show again', ar: 'إظهار' },
})
