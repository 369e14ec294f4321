import { type Applicant, applicantSchema, requireFound } from '@qist/contract'
import { parsePhone } from '@qist/rules'
import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { type ApiForm, useApiForm } from '@/hooks/useApiForm'
import { accountApi } from '@/store/accountApi'
import { useAppStore } from '@/store/hooks'
import { setApplicantDraft } from '@/store/sessionSlice'

export type ApplicantForm = ApiForm<Applicant, Applicant>

const EMPTY_APPLICANT: Applicant = { fullName: '', phone: '', nationalId: '', consent: false }

export const useApplicantForm = (carId: string): ApplicantForm => {
  const store = useAppStore()
  const navigation = useNavigation()
  const user = accountApi.useGetMeQuery({}).currentData
  const [createApplication] = accountApi.useCreateApplicationMutation()
  const draft = store.getState().session.applicantDraft

  const form = useApiForm({
    schema: applicantSchema,
    // Consent is given for one car.
    defaultValues: draft
      ? { ...draft.values, consent: draft.values.consent && draft.carId === carId }
      : EMPTY_APPLICANT,
    onSubmit: async (applicant, idempotencyKey) => {
      // Read now, because accepting changed figures updates the draft and submits in one step.
      const { quote } = requireFound(store.getState().calculator.quoteDraft)
      const { id } = await createApplication({ ...quote, ...applicant, carId, idempotencyKey }).unwrap()
      store.dispatch(setApplicantDraft(null))
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs', params: { screen: 'Purchases' } },
          { name: 'Confirmation', params: { id } },
        ],
      })
    },
  })
  const { getValues, getFieldState, setValue, subscribe } = form

  useEffect(() => {
    for (const name of ['fullName', 'phone'] as const) {
      const profileValue = name === 'phone' ? (user?.phone ?? parsePhone(user?.authId ?? '')) : user?.fullName
      if (profileValue && !getValues(name) && !getFieldState(name).isTouched) {
        setValue(name, profileValue)
      }
    }
  }, [getFieldState, getValues, setValue, user])

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => store.dispatch(setApplicantDraft({ carId, values: { ...values } })),
      }),
    [carId, store, subscribe],
  )

  return form
}
