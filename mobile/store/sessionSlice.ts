import type { Applicant } from '@qist/contract'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

interface ApplicantDraft {
  carId: string
  values: Applicant
}

/** Private state. It is never persisted, and sign-out resets it. */
interface SessionState {
  token: string | null
  /** True when a 401 ended the last session. */
  hasExpired: boolean
  isPushDenied: boolean
  /** Keeps the Apply form while the buyer edits the terms. */
  applicantDraft: ApplicantDraft | null
}

const initialState: SessionState = { token: null, hasExpired: false, isPushDenied: false, applicantDraft: null }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_, { payload }: PayloadAction<string>) => ({ ...initialState, token: payload }),
    endSession: (_, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({ ...initialState, ...payload }),
    setPushDenied: (state, { payload }: PayloadAction<boolean>) => {
      state.isPushDenied = payload
    },
    setApplicantDraft: (state, { payload }: PayloadAction<ApplicantDraft | null>) => {
      state.applicantDraft = payload
    },
  },
  selectors: { selectIsSignedIn: (state) => state.token !== null },
})

export const { startSession, endSession, setPushDenied, setApplicantDraft } = sessionSlice.actions
export const { selectIsSignedIn } = sessionSlice.selectors
