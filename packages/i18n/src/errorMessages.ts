import { defineMessages } from './translator'

/** One message per API error code. */
export const errorMessages = defineMessages({
  invalid_input: { en: 'Check the marked fields.', ar: 'تحقّق من الحقول المحدّدة.' },
  malformed_request: { en: 'The request could not be read.', ar: 'تعذّرت قراءة الطلب.' },
  idempotency_key_required: {
    en: 'This call needs an Idempotency-Key header of up to 200 characters.',
    ar: 'يتطلب هذا الطلب ترويسة Idempotency-Key لا تتجاوز 200 حرف.',
  },
  invalid_photo: {
    en: 'This file is not a picture we can read. Choose a JPEG, PNG or WebP photo.',
    ar: 'هذا الملف ليس صورة يمكن قراءتها. اختر صورة بصيغة JPEG أو PNG أو WebP.',
  },
  unauthenticated: { en: 'Sign in to continue.', ar: 'سجّل الدخول للمتابعة.' },
  forbidden: { en: 'Only staff can do this.', ar: 'هذا الإجراء متاح للموظفين فقط.' },
  not_found: { en: 'We could not find this.', ar: 'لم نعثر على ما تبحث عنه.' },
  idempotency_key_reused: {
    en: 'This request was already sent with other details.',
    ar: 'سبق إرسال هذا الطلب ببيانات مختلفة.',
  },
  quote_changed: {
    en: 'The figures have changed. Nothing was submitted.',
    ar: 'تغيّرت الأرقام، ولم يُرسل طلبك.',
  },
  duplicate_application: {
    en: 'You already have an application for this car',
    ar: 'لديك طلب قائم لهذه السيارة',
  },
  car_unavailable: { en: 'This car is no longer available.', ar: 'هذه السيارة لم تعد متاحة.' },
  car_held: {
    en: 'An approved application or a contract holds this car, so its status cannot change here.',
    ar: 'هذه السيارة مرتبطة بطلب معتمد أو بعقد، فلا يمكن تغيير حالتها من هنا.',
  },
  pricing_not_set: {
    en: 'Save the pricing settings before publishing a car.',
    ar: 'احفظ إعدادات التسعير قبل نشر أي سيارة.',
  },
  photo_required: {
    en: 'A published car needs at least one photo.',
    ar: 'تحتاج السيارة المنشورة إلى صورة واحدة على الأقل.',
  },
  invalid_transition: {
    en: 'This step is not possible from the application’s current status.',
    ar: 'لا يمكن تنفيذ هذه الخطوة في حالة الطلب الحالية.',
  },
  application_limit: {
    en: 'You have 10 open applications. Cancel one to apply again.',
    ar: 'لديك 10 طلبات مفتوحة. ألغِ أحدها لتقديم طلب جديد.',
  },
  alert_limit: {
    en: 'You have 20 alerts. Delete one to add another.',
    ar: 'لديك 20 تنبيهًا. احذف أحدها لإضافة تنبيه جديد.',
  },
  favorite_limit: {
    en: 'You can save up to 500 cars. Remove some first.',
    ar: 'يمكنك حفظ 500 سيارة كحد أقصى. أزل بعضها أولًا.',
  },
  duplicate_alert: { en: 'You already have this alert.', ar: 'لديك هذا التنبيه بالفعل.' },
  payment_over_balance: {
    en: 'The payment is more than the remaining balance.',
    ar: 'مبلغ الدفعة أكبر من الرصيد المتبقي.',
  },
  payment_already_reversed: { en: 'This payment is already reversed.', ar: 'سبق عكس هذه الدفعة.' },
  contract_completed: { en: 'This contract is fully paid.', ar: 'هذا العقد مسدَّد بالكامل.' },
  deletion_pending: {
    en: 'Your account is set to be deleted. Withdraw the request in Account to continue.',
    ar: 'حسابك قيد الحذف. اسحب الطلب من صفحة حسابي للمتابعة.',
  },
  deletion_not_requested: {
    en: 'This account has no deletion request.',
    ar: 'لا يوجد طلب حذف لهذا الحساب.',
  },
  body_too_large: { en: 'The request is larger than 100 KB.', ar: 'حجم الطلب يتجاوز 100 كيلوبايت.' },
  photo_too_large: {
    en: 'A photo can be up to 10 MB and 50 megapixels.',
    ar: 'الحد الأقصى للصورة 10 ميغابايت و50 ميغابكسل.',
  },
  rate_limited: { en: 'Too many attempts. Try again later.', ar: 'محاولات كثيرة. حاول مجددًا في وقت لاحق.' },
  internal_error: { en: 'Something went wrong on our side. Try again.', ar: 'حدث خطأ لدينا. حاول مجددًا.' },
  sender_unavailable: {
    en: 'We could not send the code just now. Try again in a few minutes.',
    ar: 'تعذّر إرسال الرمز الآن. حاول مجددًا بعد دقائق.',
  },
  database_unavailable: {
    en: 'The service is unavailable. Try again shortly.',
    ar: 'الخدمة غير متاحة. حاول بعد قليل.',
  },
})
