import type { Baisa, IsoDate, NextApplicationStatus, PurchaseMethod } from '@qist/rules'

import { describeAlert, type NamedCriteria } from './alertSentence'
import { type CarTitle, formatters } from './format'
import { defineMessages, type Language } from './translator'

export type ApplicationMessageKey = `application_${NextApplicationStatus | 'car_sold'}`
export type CarAlertMessageKey = 'car_new' | 'car_back' | 'car_cheaper'

/** Stored in the database, so existing keys and value names must keep their meaning. */
export type NotificationMessage =
  | { key: ApplicationMessageKey; number: string; car: CarTitle; reason: string | null }
  | { key: CarAlertMessageKey; car: CarTitle; price: Baisa; alert: NamedCriteria }
  | { key: 'payment_upcoming' | 'payment_late'; car: CarTitle; method: PurchaseMethod; amount: Baisa; dueDate: IsoDate }
  | { key: 'offer'; title: Record<Language, string>; body: Record<Language, string> }

export interface NotificationText {
  title: string
  body: string
}

export const notificationMessages = defineMessages({
  application_contacted: { en: 'Our team has contacted you', ar: 'تواصل معك فريقنا' },
  application_under_review: { en: 'Application under review', ar: 'طلبك قيد المراجعة' },
  application_approved: { en: 'Application approved', ar: 'تمت الموافقة على طلبك' },
  application_rejected: { en: 'Application rejected', ar: 'رُفض طلبك' },
  application_cancelled: { en: 'Application cancelled', ar: 'أُلغي طلبك' },
  application_converted: { en: 'Your contract is ready', ar: 'عقدك جاهز' },
  application_car_sold: { en: 'Application cancelled: the car was sold', ar: 'أُلغي طلبك لأن السيارة بيعت' },
  carSoldReason: { en: 'The car was sold to another buyer.', ar: 'بيعت السيارة لمشترٍ آخر.' },
  applicationBody: { en: '%{car}, application %{number}', ar: '%{car}، الطلب %{number}' },
  reason: { en: 'Reason: %{reason}', ar: 'السبب: %{reason}' },
  car_new: { en: 'New: %{car}', ar: 'وصلت حديثًا: %{car}' },
  car_back: { en: 'Back on sale: %{car}', ar: 'متاحة من جديد: %{car}' },
  car_cheaper: { en: 'Now cheaper: %{car}', ar: 'انخفض سعرها: %{car}' },
  carAlertBody: { en: '%{price}. Matches your alert: %{alert}', ar: 'بسعر %{price} وتطابق تنبيهك: %{alert}' },
  payment_upcoming: { en: 'Payment due soon', ar: 'اقترب موعد الدفعة' },
  payment_late: { en: 'Payment is late', ar: 'لديك دفعة متأخرة' },
  lease_payment_upcoming: { en: 'Rent due soon', ar: 'اقترب موعد الأجرة' },
  lease_payment_late: { en: 'Rent is late', ar: 'لديك أجرة متأخرة' },
  payment_upcoming_body: {
    en: '%{amount} for your %{car} is due on %{date}.',
    ar: 'يُستحق مبلغ %{amount} عن %{car} في %{date}.',
  },
  payment_late_body: {
    en: '%{amount} for your %{car} has been due since %{date}. No late fee is added.',
    ar: 'مبلغ %{amount} عن %{car} مستحق منذ %{date}. لا تُضاف أي غرامة تأخير.',
  },
})

export const renderNotification = (message: NotificationMessage, language: Language): NotificationText => {
  if (message.key === 'offer') {
    return { title: message.title[language], body: message.body[language] }
  }
  const t = notificationMessages[language]
  const { formatCarTitle, formatDate, formatMoney } = formatters[language]
  const car = formatCarTitle(message.car)

  switch (message.key) {
    case 'car_new':
    case 'car_back':
    case 'car_cheaper':
      return {
        title: t(message.key, { car }),
        body: t('carAlertBody', { price: formatMoney(message.price), alert: describeAlert(message.alert, language) }),
      }
    case 'payment_upcoming':
    case 'payment_late':
      return {
        title: t(message.method === 'lease_to_own' ? `lease_${message.key}` : message.key),
        body: t(`${message.key}_body`, { car, amount: formatMoney(message.amount), date: formatDate(message.dueDate) }),
      }
    default: {
      const body = t('applicationBody', { car, number: message.number })
      const { reason } = message
      return { title: t(message.key), body: reason ? `${body}\n${t('reason', { reason })}` : body }
    }
  }
}
