import { defineMessages } from '@qist/i18n'

export const contractMessages = defineMessages({
  contract: { en: 'Contract', ar: 'العقد' },
  contracts: { en: 'Contracts', ar: 'العقود' },
  noContracts: { en: 'No contracts yet', ar: 'لا توجد عقود بعد' },
  noContractsBody: {
    en: 'A contract appears here once an approved application is signed.',
    ar: 'يظهر العقد هنا بعد اعتماد الطلب والتعاقد.',
  },
  remaining: { en: 'Remaining balance', ar: 'الرصيد المتبقي' },
  nextDueDate: { en: 'Next due date', ar: 'الاستحقاق القادم' },
  paidSoFar: { en: 'Paid since signing', ar: 'المسدَّد بعد التعاقد' },
  startDate: { en: 'Start date', ar: 'تاريخ البدء' },
  overdueNotice: { en: '%{amount} is late. No late fee is added.', ar: 'المبلغ المتأخر %{amount} ولا تُضاف أي غرامة.' },
  stateColumn: { en: 'Status', ar: 'الحالة' },
  partlyPaid: { en: '%{amount} paid', ar: 'سُدِّد %{amount}' },
  showAllRows: { en: 'Show all %{rowCount}', ar: 'عرض الكل (%{rowCount})' },
  showFewerRows: { en: 'Show fewer', ar: 'عرض أقل' },
  payments: { en: 'Payments made', ar: 'الدفعات المسدَّدة' },
  noPayments: { en: 'No payments yet.', ar: 'لا توجد دفعات بعد.' },
  reversed: { en: 'Reversed', ar: 'معكوسة' },
  howToPay: { en: 'How to pay', ar: 'طريقة الدفع' },
  contactUs: { en: 'Contact us', ar: 'تواصل معنا' },

  active: { en: 'Active', ar: 'ساري' },
  completed: { en: 'Completed', ar: 'مكتمل' },
  defaulted: { en: 'Defaulted', ar: 'متعثّر' },
  overdue: { en: 'Overdue', ar: 'متأخر السداد' },
  upcoming: { en: 'Upcoming', ar: 'قادم' },
  due: { en: 'Due', ar: 'مستحق' },
  paid: { en: 'Paid', ar: 'مسدَّد' },
  late: { en: 'Late', ar: 'متأخر' },
})
