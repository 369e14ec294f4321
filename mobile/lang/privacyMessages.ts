import { defineMessages } from '@qist/i18n'

export const privacyMessages = defineMessages({
  title: { en: 'Privacy notice', ar: 'إشعار الخصوصية' },
  collected: { en: 'What we hold', ar: 'ما نحتفظ به' },
  collected_body: {
    en: 'The number or address you sign in with, your favorites, alerts and review. When you apply: your name, phone number, national ID and the figures you agreed to.',
    ar: 'الرقم أو البريد الذي تسجّل الدخول به، ومفضلتك وتنبيهاتك وتقييمك. وعند تقديم طلب: اسمك ورقم هاتفك ورقمك المدني والأرقام التي وافقت عليها.',
  },
  purpose: { en: 'Why', ar: 'الغرض' },
  purpose_body: {
    en: 'To review your application, contact you about it, run your contract and send you messages and offers. Your review shows your first name only.',
    ar: 'لدراسة طلبك والتواصل معك بشأنه وإدارة عقدك وإرسال الرسائل والعروض إليك. يظهر في تقييمك اسمك الأول فقط.',
  },
  protection: { en: 'How it is protected', ar: 'كيف نحميها' },
  protection_body: {
    en: 'Everything is encrypted in transit. Your national ID is also stored encrypted, and each time staff view it is recorded. Crash reports carry no phone number or ID.',
    ar: 'كل البيانات مشفّرة أثناء النقل، ويُحفظ رقمك المدني مشفّرًا ويُسجَّل كل اطّلاع عليه من الموظفين. لا تتضمن تقارير الأعطال رقم هاتفك أو رقمك المدني.',
  },
  deletion: { en: 'Deleting your data', ar: 'حذف بياناتك' },
  deletion_body: {
    en: 'Choose “Delete my account” in Account. We erase your data within 30 days, except your identity on a contract that is not yet paid off and the amounts in our books.',
    ar: 'اختر «حذف حسابي» من صفحة حسابي. نمحو بياناتك خلال 30 يومًا، باستثناء هويتك في عقد لم يكتمل سداده والمبالغ في سجلاتنا المحاسبية.',
  },
})
