import { type Baisa, calculateLowestMonthly, type Pricing } from '@qist/rules'

import { carMessages } from '@/lang/carMessages'
import { useFormatter, useTranslator } from '@/lang/language'

/** Returns a card's monthly figure together with its terms, which must always be shown with it. */
export const useLowestMonthly = (
  carTotal: Baisa | null,
  pricing: Pricing | undefined,
): { amount: string; terms: string } | null => {
  const t = useTranslator(carMessages)
  const { formatMoney, formatMonths, formatPercent } = useFormatter()
  const financing = pricing && carTotal !== null && calculateLowestMonthly(carTotal, pricing)
  if (!financing) {
    return null
  }
  return {
    amount: formatMoney(financing.monthly),
    terms: t('cardTerms', {
      percent: formatPercent(pricing.minDownPercent.installments),
      period: formatMonths(financing.months),
    }),
  }
}
