import { type Car, type CarInput, carInputSchema, type RequestOf } from '@qist/contract'
import type { CarStatus } from '@qist/rules'
import { FormProvider, useWatch } from 'react-hook-form'

import { useField } from '@/components/form/useField'
import { Notice } from '@/components/Notice'
import { ScrollBody } from '@/components/ScrollBody'
import { useApiForm } from '@/hooks/useApiForm'
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave'
import { carEditorMessages } from '@/lang/carEditorMessages'
import { useTranslator } from '@/lang/language'
import { OnlineButton, SubmitButton } from '@/screens/shared/SubmitButton'
import { UnsavedChangesGuard } from '@/screens/shared/UnsavedChangesGuard'
import { CarFields } from '@/screens/staff/CarFields'
import { PhotoEditor } from '@/screens/staff/PhotoEditor'
import { usePhotoUpload } from '@/screens/staff/usePhotoUpload'

const NEW_CAR: RequestOf<'createCar'> = {
  make: '',
  model: '',
  year: '',
  mileageKm: '',
  fuel: 'petrol',
  transmission: 'automatic',
  color: '',
  priceOMR: '',
  registrationFeeOMR: '',
  deliveryFeeOMR: '',
  roadsideAssistanceOMR: '',
  photoUrls: [],
  status: 'draft',
}

const STATUS_BY_ACTION = { publish: 'available', saveDraft: 'draft', unpublish: 'draft', markSold: 'sold' } as const

type SaveAction = keyof typeof STATUS_BY_ACTION | 'save'

/** The first action of each status is the main one. */
const ACTIONS_BY_STATUS: Record<CarStatus, [SaveAction, ...SaveAction[]]> = {
  draft: ['publish', 'saveDraft'],
  available: ['save', 'unpublish', 'markSold'],
  reserved: ['save', 'publish'],
  sold: ['save', 'publish'],
}

interface CarFormProps {
  /** Undefined for a new car. */
  car?: Car
  onSave: (values: CarInput, idempotencyKey: string) => Promise<unknown>
}

export const CarForm = ({ car, onSave }: CarFormProps) => {
  const t = useTranslator(carEditorMessages)
  const closeAfterSave = useCloseAfterSave()
  const form = useApiForm({
    schema: carInputSchema,
    defaultValues: { ...(car ?? NEW_CAR), makeAr: '', modelAr: '' },
    onSubmit: (values, idempotencyKey) => onSave(values, idempotencyKey).then(closeAfterSave),
  })
  const { control } = form
  const photoField = useField({ control, name: 'photoUrls' })
  const photoUrls = useWatch({ control, name: 'photoUrls' }) ?? []
  const upload = usePhotoUpload((url) =>
    photoField.onChange([...new Set([...(form.getValues('photoUrls') ?? []), url])]),
  )
  const isUploading = upload.progress !== null

  const currentStatus = car?.status ?? 'draft'
  const [mainAction, ...otherActions] = ACTIONS_BY_STATUS[currentStatus]
  const runAction = (action: SaveAction): void => {
    form.setValue('status', action === 'save' ? currentStatus : STATUS_BY_ACTION[action])
    form.submitForm()
  }

  // The photos cannot take focus, so their error is shown here, where it cannot be scrolled out of view.
  const footer = (
    <>
      {photoField.error !== undefined && <Notice tone="danger" message={photoField.error} />}
      <SubmitButton
        form={{ ...form, submitForm: () => runAction(mainAction) }}
        label={t(mainAction)}
        isDisabled={isUploading}
      />
    </>
  )
  return (
    <ScrollBody footer={footer}>
      <PhotoEditor photoUrls={photoUrls} onChange={photoField.onChange} upload={upload} />
      <FormProvider {...form}>
        <CarFields />
      </FormProvider>
      {otherActions.map((action) => (
        <OnlineButton
          key={action}
          variant="secondary"
          label={t(action)}
          isDisabled={isUploading || form.isSubmitting}
          onPress={() => runAction(action)}
        />
      ))}
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
    </ScrollBody>
  )
}
