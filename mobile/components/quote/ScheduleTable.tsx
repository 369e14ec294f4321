import { buildSchedule, formatAmount, type IsoDate, type Quote } from '@qist/rules'

import { Table } from '@/components/Table'
import { useFormatter, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'

interface ScheduleTableProps {
  quote: Quote
  startDate: IsoDate
}

export const ScheduleTable = ({ quote, startDate }: ScheduleTableProps) => {
  const t = useTranslator(quoteMessages)
  const { formatDate } = useFormatter()
  return (
    <Table
      label={t(`${quote.method}_schedule`)}
      headers={[t('dueDate'), t('amountColumn'), t('balanceColumn')]}
      rows={buildSchedule(quote, startDate).map((row) => [
        formatDate(row.dueDate),
        formatAmount(row.amount),
        formatAmount(row.balanceAfter),
      ])}
    />
  )
}
