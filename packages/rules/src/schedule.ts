import { addCalendarMonths, type IsoDate } from './calendar'
import type { Baisa } from './money'
import type { Quote } from './quote'

export interface ScheduleRow {
  seq: number
  dueDate: IsoDate
  amount: Baisa
  balanceAfter: Baisa
}

/** The down payment is received at signing, so it is not a row. */
export const buildSchedule = (quote: Quote, startDate: IsoDate): ScheduleRow[] => {
  if (quote.method === 'cash') {
    return [{ seq: 1, dueDate: startDate, amount: quote.total, balanceAfter: 0 }]
  }
  return Array.from({ length: quote.months }, (_, index) => {
    const seq = index + 1
    const amount = seq === quote.months ? quote.last : quote.monthly
    const balanceAfter = quote.financed + quote.profit - quote.monthly * index - amount
    return { seq, dueDate: addCalendarMonths(startDate, seq), amount, balanceAfter }
  })
}

/** The amount that the schedule repays before profit. */
export const getPrincipal = (quote: Quote): Baisa => (quote.method === 'cash' ? quote.total : quote.financed)
