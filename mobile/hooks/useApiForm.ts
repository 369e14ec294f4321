import { zodResolver } from '@hookform/resolvers/zod'
import { nanoid } from '@reduxjs/toolkit'
import { useState } from 'react'
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod/v3'

import { SERVER_ERROR_TYPE } from '@/components/form/useField'
import { type ApiFailure, isAborted, isApiFailure } from '@/services/apiClient'

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, z.ZodTypeDef, Input>
  defaultValues: DefaultValues<NoInfer<Input>>
  /** May reject with an `ApiFailure`. `idempotencyKey` is the same for every attempt of one mounted form. */
  onSubmit: (values: Output, idempotencyKey: string) => unknown
}

export interface Submission {
  submitForm: () => void
  isSubmitting: boolean
  failure: ApiFailure | null
}

export interface ApiForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output>, Submission {
  hasUnsavedChanges: boolean
  idempotencyKey: string
  clearFailure: () => void
}

/** A form that validates with a contract schema and shows the backend's field errors beside their fields. */
export const useApiForm = <Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> => {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues })
  const [idempotencyKey] = useState(() => nanoid())
  const [failure, setFailure] = useState<ApiFailure | null>(null)
  const { isSubmitting, isDirty } = form.formState

  const sendValues = async (values: Output): Promise<void> => {
    try {
      await onSubmit(values, idempotencyKey)
    } catch (error) {
      if (isAborted(error)) {
        return
      }
      if (!isApiFailure(error)) {
        throw error
      }
      setFailure(error)
      for (const [fieldName, message] of Object.entries(error.fields ?? {})) {
        form.setError(fieldName as Path<Input>, { type: SERVER_ERROR_TYPE, message }, { shouldFocus: true })
      }
    }
  }

  const submitForm = (): void => {
    if (!isSubmitting) {
      setFailure(null)
      void form.handleSubmit(sendValues)()
    }
  }

  return {
    ...form,
    submitForm,
    isSubmitting,
    failure,
    idempotencyKey,
    clearFailure: () => setFailure(null),
    hasUnsavedChanges: isDirty && !isSubmitting,
  }
}
