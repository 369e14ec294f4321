import type { Car } from '@qist/contract'
import type { Pricing } from '@qist/rules'
import { createContext, type ReactNode, use } from 'react'

import { type Calculator, useCalculator } from '@/screens/calculator/useCalculator'

const CalculatorContext = createContext<Calculator | null>(null)

interface CalculatorProviderProps {
  car: Car
  pricing: Pricing
  children: ReactNode
}

/** A keystroke renders only the consumers of this context, and not the scroll view around them. */
export const CalculatorProvider = ({ car, pricing, children }: CalculatorProviderProps) => (
  <CalculatorContext value={useCalculator(car, pricing)}>{children}</CalculatorContext>
)

export const useCalculatorContext = (): Calculator => {
  const calculator = use(CalculatorContext)
  if (!calculator) {
    throw new Error('useCalculatorContext requires a CalculatorProvider')
  }
  return calculator
}
