import { zodResolver } from '@hookform/resolvers/zod'
import { type Car, decodeCarCosts } from '@qist/contract'
import { type Baisa, calculateCarTotal, type CarCosts, type Pricing } from '@qist/rules'
import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { useCarNavigation } from '@/hooks/useCarNavigation'
import { useDebouncedEffect } from '@/hooks/useDebounce'
import type { ScreenProps } from '@/navigation/routes'
import {
  type CalculatorValues,
  convertDownPayment,
  createCalculatorSchema,
  evaluateValues,
  type Evaluation,
  readDownPayment,
  toDownPaymentInput,
} from '@/screens/calculator/calculatorForm'
import { getNearestPeriod, parseTermsParams, restoreTerms, toSavedTerms } from '@/screens/calculator/savedTerms'
import { type DownPaymentUnit, setLastTerms } from '@/store/calculatorSlice'
import { useAppStore } from '@/store/hooks'

export interface Calculator {
  costs: CarCosts
  carTotal: Baisa
  pricing: Pricing
  values: CalculatorValues
  /** Null when the text cannot be read. */
  downPaymentAmount: Baisa | null
  evaluation: Evaluation
  setMethod: (method: CalculatorValues['method']) => void
  setMonths: (months: number) => void
  setDownPaymentText: (text: string) => void
  setDownPaymentAmount: (amount: Baisa) => void
  switchUnit: (unit: DownPaymentUnit) => void
  applyWithTerms: () => void
}

/** The calculator's form, kept in step with the route's parameters and the saved terms. */
export const useCalculator = (car: Car, pricing: Pricing): Calculator => {
  const store = useAppStore()
  const navigation = useNavigation<ScreenProps<'Calculator'>['navigation']>()
  const { params } = useRoute<ScreenProps<'Calculator'>['route']>()
  const { openApply } = useCarNavigation()
  const costs = decodeCarCosts(car)
  const carTotal = calculateCarTotal(costs)

  const loadValues = (): CalculatorValues => {
    const saved = parseTermsParams(params, pricing) ?? store.getState().calculator.lastTerms
    const terms = restoreTerms(saved, carTotal, pricing)
    return { ...terms, downPayment: toDownPaymentInput(terms.downPayment, saved?.unit ?? 'omr', carTotal) }
  }
  const [defaultValues] = useState(loadValues)
  const { control, getValues, setValue, reset, handleSubmit } = useForm({
    resolver: zodResolver(createCalculatorSchema(costs, pricing)),
    defaultValues,
  })
  const [method, months, downPayment] = useWatch({ control, name: ['method', 'months', 'downPayment'] })
  const { unit } = downPayment
  // Refreshed pricing can narrow the allowed periods.
  const values = { method, months: getNearestPeriod(months, pricing), downPayment }
  const evaluation = evaluateValues(values, costs, pricing)

  // A link's terms are applied once and then removed from the route, so that a reload keeps later edits.
  const applyLinkTerms = useEffectEvent(() => {
    const linkTerms = parseTermsParams(params, pricing)
    if (linkTerms) {
      store.dispatch(setLastTerms(linkTerms))
      reset(loadValues())
      navigation.replaceParams({ id: params.id })
    }
  })
  useEffect(() => applyLinkTerms(), [params])

  const saveTerms = (): void => {
    if (evaluation.quote) {
      store.dispatch(setLastTerms(toSavedTerms(values, carTotal, pricing)))
    }
  }
  useDebouncedEffect(saveTerms, JSON.stringify(values))
  const saveOnLeaving = useEffectEvent(saveTerms)
  useEffect(() => () => saveOnLeaving(), [])

  return {
    costs,
    carTotal,
    pricing,
    values,
    evaluation,
    downPaymentAmount: readDownPayment(downPayment, carTotal),
    setMethod: (value) => setValue('method', value),
    setMonths: (value) => setValue('months', value),
    setDownPaymentText: (text) => setValue('downPayment', { unit, text, exactAmount: null }),
    setDownPaymentAmount: (amount) => setValue('downPayment', toDownPaymentInput(amount, unit, carTotal)),
    switchUnit: (nextUnit) => setValue('downPayment', convertDownPayment(getValues('downPayment'), nextUnit, carTotal)),
    applyWithTerms: handleSubmit((quote) => openApply(car, quote)),
  }
}
