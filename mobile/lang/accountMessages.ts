import { defineMessages } from '@qist/i18n'

export const accountMessages = defineMessages({
  signIn: { en: 'Sign in', ar: 'تسجيل الدخول' },
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  signInRequired: { en: 'Sign in to continue', ar: 'سجّل الدخول للمتابعة' },
  signInBenefits: {
    en: 'Sign in to apply, set alerts and keep your favorites.',
    ar: 'سجّل الدخول لتقديم الطلبات وإنشاء التنبيهات وحفظ مفضلتك.',
  },
  signInIntro: {
    en: 'We will send you a six-digit code. There is no password, and your first sign-in creates your account.',
    ar: 'سنرسل إليك رمزًا من ستة أرقام. لا حاجة إلى كلمة مرور، ويُنشأ حسابك عند أول دخول.',
  },
  sessionExpired: { en: 'Your session has ended. Sign in again.', ar: 'انتهت جلستك. سجّل الدخول مجددًا.' },
  welcome: { en: 'Welcome to Qist', ar: 'مرحبًا بك في قِسط' },
  phoneOrEmail: { en: 'Mobile number or e-mail', ar: 'رقم الهاتف أو البريد الإلكتروني' },
  phoneOnly: { en: 'Mobile number', ar: 'رقم الهاتف النقال' },
  emailOnly: { en: 'E-mail address', ar: 'البريد الإلكتروني' },
  sendCode: { en: 'Send code', ar: 'أرسل الرمز' },
  enterCode: { en: 'Enter your code', ar: 'أدخل الرمز' },
  codeSent: {
    en: 'We sent it to %{recipient}. It is valid for five minutes.',
    ar: 'أرسلناه إلى %{recipient}، وهو صالح لخمس دقائق.',
  },
  code: { en: 'Six-digit code', ar: 'الرمز المكوّن من ستة أرقام' },
  resendCode: { en: 'Send a new code', ar: 'أرسل رمزًا جديدًا' },
  codeResent: { en: 'A new code is on its way', ar: 'أرسلنا رمزًا جديدًا' },
  changeRecipient: { en: 'Change number or address', ar: 'تغيير الرقم أو البريد' },

  profile: { en: 'Profile', ar: 'الملف الشخصي' },
  profileHint: { en: 'We use these to fill in your applications.', ar: 'نستخدم هذه البيانات لتعبئة طلباتك.' },
  language: { en: 'Language', ar: 'اللغة' },
  staffArea: { en: 'Staff area', ar: 'منطقة الموظفين' },
  notifications: { en: 'Notifications', ar: 'الإشعارات' },
  togglesHint: {
    en: 'Your inbox gets every message, whatever you choose here.',
    ar: 'تصل كل الرسائل إلى صندوق الإشعارات مهما كان اختيارك هنا.',
  },
  notifyApplications: { en: 'Application updates', ar: 'تحديثات الطلبات' },
  notifyPayments: { en: 'Payment reminders', ar: 'تذكير بالدفعات' },
  notifyCarAlerts: { en: 'Car alerts', ar: 'تنبيهات السيارات' },
  notifyOffers: { en: 'Offers', ar: 'العروض' },
  smsEnabled: { en: 'Also send me an SMS', ar: 'أرسل لي رسالة نصية أيضًا' },
  smsHint: {
    en: 'Alerts, decisions and reminders, from 08:00 to 21:00, at most five a day.',
    ar: 'للتنبيهات والقرارات والتذكيرات، من 08:00 إلى 21:00، وبحد أقصى خمس رسائل يوميًا.',
  },
  enableNotifications: { en: 'Enable notifications', ar: 'تفعيل الإشعارات' },
  pushDenied: {
    en: 'Notifications are turned off for Qist on this device.',
    ar: 'الإشعارات متوقفة لتطبيق قِسط على هذا الجهاز.',
  },
  markAllRead: { en: 'Mark all read', ar: 'تحديد الكل كمقروء' },
  unread: { en: 'Unread', ar: 'غير مقروء' },
  unreadCount: {
    en: { one: '1 unread', other: '%{count} unread' },
    ar: {
      zero: 'لا توجد إشعارات غير مقروءة',
      one: 'إشعار واحد غير مقروء',
      two: 'إشعاران غير مقروءين',
      few: '%{count} إشعارات غير مقروءة',
      many: '%{count} إشعارًا غير مقروء',
      other: '%{count} إشعار غير مقروء',
    },
  },
  noNotifications: { en: 'No notifications yet', ar: 'لا توجد إشعارات بعد' },
  noNotificationsBody: {
    en: 'News of your applications, payments and alerts arrives here.',
    ar: 'تصلك هنا أخبار طلباتك ودفعاتك وتنبيهاتك.',
  },

  deleteAccount: { en: 'Delete my account', ar: 'حذف حسابي' },
  deletionEffects: {
    en: 'You will be signed out everywhere, your open applications will be cancelled and your alerts will stop. We erase your data within 30 days. Until then you can sign in and withdraw the request.',
    ar: 'سيُسجَّل خروجك من كل الأجهزة، وتُلغى طلباتك المفتوحة، وتتوقف تنبيهاتك. نمحو بياناتك خلال 30 يومًا، ويمكنك قبل ذلك تسجيل الدخول وسحب الطلب.',
  },
  deletionRetention: {
    en: 'We keep only what is legally required: your name, phone and ID on a contract that is not yet paid off, and the amounts of contracts and payments for our books.',
    ar: 'نحتفظ فقط بما يُلزمنا به القانون: اسمك وهاتفك ورقمك المدني في أي عقد لم يكتمل سداده، ومبالغ العقود والدفعات في سجلاتنا المحاسبية.',
  },
  deletionPending: {
    en: 'Your account is set to be deleted. You can still keep it. Cancelled applications stay cancelled, and your alerts stay paused until you switch them on.',
    ar: 'حسابك قيد الحذف، وما زال بإمكانك الاحتفاظ به. تبقى الطلبات الملغاة ملغاة، وتبقى تنبيهاتك متوقفة حتى تفعّلها.',
  },
  withdrawDeletion: { en: 'Keep my account', ar: 'الاحتفاظ بحسابي' },
})
