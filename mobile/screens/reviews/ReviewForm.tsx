import { type Review, reviewInputSchema } from '@qist/contract'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Field } from '@/components/form/Field'
import { FormInput } from '@/components/form/FormInput'
import { useField } from '@/components/form/useField'
import { ScrollBody } from '@/components/ScrollBody'
import { StarInput } from '@/components/Stars'
import { useApiForm } from '@/hooks/useApiForm'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { reviewMessages } from '@/lang/reviewMessages'
import { SubmitButton } from '@/screens/shared/SubmitButton'
import { UnsavedChangesGuard } from '@/screens/shared/UnsavedChangesGuard'
import { accountApi } from '@/store/accountApi'

export const ReviewForm = ({ review, onClose }: { review: Review | null; onClose: () => void }) => {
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
    <ScrollBody>
      <Card title={t('yourReview')}>
        <Field label={t('rating')} error={rating.error && t('ratingRequired')}>
          <StarInput rating={Number(rating.value)} onChange={rating.onChange} />
        </Field>
        <FormInput multiline control={form.control} name="text" label={t('text')} hint={t('textHint')} />
        <SubmitButton form={form} label={t('publish')} />
        <Button variant="link" label={tCommon('discard')} onPress={onClose} />
        <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
      </Card>
    </ScrollBody>
  )
}
