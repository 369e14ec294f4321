import { fields } from '@qist/contract'
import type { ReactNode } from 'react'
import { z } from 'zod/v3'

import { FormInput } from '@/components/form/FormInput'
import { Sheet } from '@/components/Sheet'
import { useApiForm } from '@/hooks/useApiForm'
import { applicationMessages } from '@/lang/applicationMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useTranslator } from '@/lang/language'
import { SubmitButton } from '@/screens/shared/SubmitButton'

const reasonSchema = z.object({ reason: fields.reason })

interface ReasonSheetProps {
  label: string
  children?: ReactNode
  onSubmit: (reason: string) => Promise<unknown>
  onClose: () => void
}

/** Confirms a staff action that needs a reason. */
export const ReasonSheet = ({ label, children, onSubmit, onClose }: ReasonSheetProps) => {
  const t = useTranslator(deskMessages)
  const tApplication = useTranslator(applicationMessages)
  const form = useApiForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason).then(onClose),
  })
  return (
    <Sheet
      title={label}
      onClose={onClose}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<SubmitButton form={form} variant="danger" label={label} />}
    >
      {children}
      <FormInput multiline control={form.control} name="reason" label={tApplication('reason')} hint={t('reasonHint')} />
    </Sheet>
  )
}
