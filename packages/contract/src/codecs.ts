import type { NamedCriteria } from '@qist/i18n'
import {
  type Baisa,
  type CarCosts,
  type CatalogIndex,
  decodeMoney,
  decodePercent,
  encodeMoney,
  encodePercent,
  getContractStatus,
  getInstallmentState,
  getPrincipal,
  type InstallmentBalance,
  type IsoDate,
  type Pricing,
  type Quote,
  resolveCarName,
} from '@qist/rules'

import type { Application, QuoteJson } from './schemas/application'
import type { CarCostsJson, CriteriaInput } from './schemas/car'
import type { Contract, Installment } from './schemas/contract'
import type { PricingSettings } from './schemas/pricing'

// Conversions between the API's decimal strings and the integer types of @qist/rules.

export const decodePricing = (settings: PricingSettings): Pricing => ({
  cashDiscount: decodePercent(settings.cashDiscountPct),
  profitRate: {
    installments: decodePercent(settings.installmentProfitRatePct),
    lease_to_own: decodePercent(settings.leaseProfitRatePct),
  },
  minDownPercent: {
    installments: decodePercent(settings.minDownPct),
    lease_to_own: decodePercent(settings.leaseMinDownPct),
  },
  minMonths: settings.minMonths,
  maxMonths: settings.maxMonths,
})

export const decodeCarCosts = (costs: CarCostsJson): CarCosts => ({
  price: decodeMoney(costs.priceOMR),
  registrationFee: decodeMoney(costs.registrationFeeOMR),
  deliveryFee: decodeMoney(costs.deliveryFeeOMR),
  roadsideAssistance: decodeMoney(costs.roadsideAssistanceOMR),
})

const encodeCarCosts = (costs: CarCosts): CarCostsJson => ({
  priceOMR: encodeMoney(costs.price),
  registrationFeeOMR: encodeMoney(costs.registrationFee),
  deliveryFeeOMR: encodeMoney(costs.deliveryFee),
  roadsideAssistanceOMR: encodeMoney(costs.roadsideAssistance),
})

export const encodeQuote = (quote: Quote): QuoteJson => {
  const common = { ...encodeCarCosts(quote), totalOMR: encodeMoney(quote.total) }
  if (quote.method === 'cash') {
    return { ...common, method: quote.method, cashDiscountPct: encodePercent(quote.cashDiscount) }
  }
  return {
    ...common,
    method: quote.method,
    downPaymentOMR: encodeMoney(quote.downPayment),
    months: quote.months,
    ratePct: encodePercent(quote.rate),
    reducingRatePct: encodePercent(quote.reducingRate),
    financedOMR: encodeMoney(quote.financed),
    profitOMR: encodeMoney(quote.profit),
    monthlyOMR: encodeMoney(quote.monthly),
    lastOMR: encodeMoney(quote.last),
  }
}

export const decodeQuote = (quote: QuoteJson): Quote => {
  const common = { ...decodeCarCosts(quote), total: decodeMoney(quote.totalOMR) }
  if (quote.method === 'cash') {
    return { ...common, method: quote.method, cashDiscount: decodePercent(quote.cashDiscountPct) }
  }
  return {
    ...common,
    method: quote.method,
    downPayment: decodeMoney(quote.downPaymentOMR),
    months: quote.months,
    rate: decodePercent(quote.ratePct),
    reducingRate: decodePercent(quote.reducingRatePct),
    financed: decodeMoney(quote.financedOMR),
    profit: decodeMoney(quote.profitOMR),
    monthly: decodeMoney(quote.monthlyOMR),
    last: decodeMoney(quote.lastOMR),
  }
}

type ApplicationTerms = Pick<Application, 'method' | 'downPaymentOMR' | 'months' | 'monthlyOMR' | 'totalOMR'>

export const getApplicationTerms = (quote: QuoteJson): ApplicationTerms => {
  const { downPaymentOMR, months, monthlyOMR } =
    quote.method === 'cash' ? { downPaymentOMR: encodeMoney(0), months: null, monthlyOMR: null } : quote
  return { method: quote.method, downPaymentOMR, months, monthlyOMR, totalOMR: quote.totalOMR }
}

export const formatApplicationNumber = (applicationId: string): string => `APP-${applicationId.padStart(6, '0')}`

export const decodeCriteria = (input: CriteriaInput, catalog: CatalogIndex): NamedCriteria => ({
  ...resolveCarName(catalog, input),
  yearFrom: input.yearFrom ?? null,
  yearTo: input.yearTo ?? null,
  maxPrice: input.maxPriceOMR ? decodeMoney(input.maxPriceOMR) : null,
  fuel: input.fuel ?? null,
})

export type CriteriaJson = Omit<NamedCriteria, 'maxPrice'> & { maxPriceOMR: string | null }

export const encodeCriteria = ({ maxPrice, ...criteria }: NamedCriteria): CriteriaJson => ({
  ...criteria,
  maxPriceOMR: maxPrice === null ? null : encodeMoney(maxPrice),
})

export const decodeInstallment = (installment: Installment): InstallmentBalance & { seq: number } => ({
  seq: installment.seq,
  dueDate: installment.dueDate,
  amount: decodeMoney(installment.amountOMR),
  paid: decodeMoney(installment.paidOMR),
})

export interface InstallmentRecord extends InstallmentBalance {
  id: string
  contractId: string
  seq: number
  paidAt: Date | null
}

export const encodeInstallment = (installment: InstallmentRecord, today: IsoDate): Installment => ({
  id: installment.id,
  contractId: installment.contractId,
  seq: installment.seq,
  dueDate: installment.dueDate,
  amountOMR: encodeMoney(installment.amount),
  paidOMR: encodeMoney(installment.paid),
  paidAt: installment.paidAt?.toISOString() ?? null,
  state: getInstallmentState(installment, today),
})

export interface ContractRecord extends Pick<
  Contract,
  'id' | 'applicationId' | 'userId' | 'fullName' | 'phone' | 'carId' | 'car' | 'quote' | 'startDate' | 'nextDueDate'
> {
  remaining: Baisa
  defaulted: boolean
}

export const encodeContract = ({ remaining, defaulted, ...contract }: ContractRecord, today: IsoDate): Contract => ({
  ...contract,
  applicationNumber: formatApplicationNumber(contract.applicationId),
  method: contract.quote.method,
  principalOMR: encodeMoney(getPrincipal(decodeQuote(contract.quote))),
  totalPayableOMR: contract.quote.totalOMR,
  remainingOMR: encodeMoney(remaining),
  overdue: contract.nextDueDate !== null && contract.nextDueDate < today,
  status: getContractStatus(remaining, defaulted),
})
