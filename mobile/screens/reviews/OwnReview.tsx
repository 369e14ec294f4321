import { type Review, reviewInputSchema } from '@qist/contract'
import { useState } from 'react'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Field } from '@/components/form/Field'
import { FormInput } from '@/components/form/FormInput'
import { useField } from '@/components/form/useField'
import { ReviewCard } from '@/components/ReviewCard'
import { StarInput } from '@/components/Stars'
import { useApiForm } from '@/hooks/useApiForm'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { reviewMessages } from '@/lang/reviewMessages'
import { ConfirmButton } from '@/screens/shared/ConfirmSheet'
import { ConnectNotice, OnlineButton, SubmitButton } from '@/screens/shared/SubmitButton'
import { UnsavedChangesGuard } from '@/screens/shared/UnsavedChangesGuard'
import { accountApi } from '@/store/accountApi'

const ReviewForm = ({ review, onClose }: { review: Review | null; onClose: () => void }) => {
  const t = useTranslator(reviewMessages)
  const tCommon = useTranslator(commonMessages)
  const [saveReview] = accountApi.useSaveMyReviewMutation()
  const form = useApiForm({
    schema: reviewInputSchema,
    defaultValues: { rating: review?.rating ?? 0, text: review?.text ?? '' },
    onSubmit: (values) => saveReview(values).unwrap().then(onClose),
  })
  const rating = useField({ control: form.control, name: 'rating' })
  return (
    <Card title={t('yourReview')}>
      <Field label={t('rating')} error={rating.error && t('ratingRequired')}>
        <StarInput rating={Number(rating.value)} onChange={rating.onChange} />
      </Field>
      <FormInput multiline control={form.control} name="text" label={t('text')} hint={t('textHint')} />
      <SubmitButton form={form} label={t('publish')} />
      <Button variant="link" label={tCommon('discard')} onPress={onClose} />
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
    </Card>
  )
}

export const OwnReview = () => {
  const t = useTranslator(reviewMessages)
  const tCommon = useTranslator(commonMessages)
  const review = accountApi.useGetMyReviewQuery({}).currentData?.review
  const [deleteReview] = accountApi.useDeleteMyReviewMutation()
  const [isEditing, setEditing] = useState(false)
  const startEditing = (): void => setEditing(true)

  if (isEditing && review !== undefined) {
    return <ReviewForm review={review} onClose={() => setEditing(false)} />
  }
  return (
    <>
      <ConnectNotice />
      {review === null && <OnlineButton label={t('write')} onPress={startEditing} />}
      {review && (
        <ReviewCard review={review} title={t('yourReview')}>
          <OnlineButton variant="link" label={tCommon('edit')} onPress={startEditing} />
          <ConfirmButton
            isDestructive
            label={t('deleteReview')}
            message={t('deleteBody')}
            onConfirm={() => deleteReview({})}
            renderTrigger={(openSheet) => <OnlineButton variant="link" label={tCommon('delete')} onPress={openSheet} />}
          />
        </ReviewCard>
      )}
    </>
  )
}
