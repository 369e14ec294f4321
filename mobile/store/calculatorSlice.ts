import type { Car, QuoteJson } from '@qist/contract'
import type { PurchaseMethod } from '@qist/rules'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { endSession } from '@/store/sessionSlice'

export type DownPaymentUnit = 'omr' | 'percent'

export interface SavedTerms {
  method: PurchaseMethod
  months: number
  unit: DownPaymentUnit
  /** Baisa or basis points, according to `unit`. Null follows each car's minimum. */
  downPayment: number | null
}

/** The figures that the buyer saw on choosing to apply. A pricing refresh never changes them. */
export interface QuoteDraft {
  car: Car
  quote: QuoteJson
}

interface CalculatorState {
  lastTerms: SavedTerms | null
  budgetText: string
  quoteDraft: QuoteDraft | null
}

const initialState: CalculatorState = { lastTerms: null, budgetText: '', quoteDraft: null }

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState,
  reducers: {
    setLastTerms: (state, { payload }: PayloadAction<SavedTerms>) => {
      state.lastTerms = payload
    },
    setBudgetText: (state, { payload }: PayloadAction<string>) => {
      state.budgetText = payload
    },
    setQuoteDraft: (state, { payload }: PayloadAction<QuoteDraft>) => {
      state.quoteDraft = payload
    },
  },
  // A budget and terms describe a person's finances. Only the figures of an interrupted Apply outlive a 401.
  extraReducers: (builder) =>
    builder.addCase(endSession, (state, { payload }) => ({
      ...initialState,
      quoteDraft: payload.hasExpired ? state.quoteDraft : null,
    })),
})

export const { setLastTerms, setBudgetText, setQuoteDraft } = calculatorSlice.actions
