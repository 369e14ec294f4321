import { LIMITS } from '@qist/rules'
import { View } from 'react-native'

import { CarPhoto } from '@/components/car/CarPhoto'
import { Card } from '@/components/Card'
import { Field } from '@/components/form/Field'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { ProportionBar } from '@/components/ProportionBar'
import { Text } from '@/components/Text'
import { carEditorMessages } from '@/lang/carEditorMessages'
import { useTranslator } from '@/lang/language'
import { OnlineButton } from '@/screens/shared/SubmitButton'
import type { PhotoUpload } from '@/screens/staff/usePhotoUpload'

interface PhotoEditorProps {
  photoUrls: string[]
  onChange: (photoUrls: string[]) => void
  upload: PhotoUpload
}

const moveItem = (items: string[], fromIndex: number, toIndex: number): string[] => {
  const reordered = [...items]
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1))
  return reordered
}

export const PhotoEditor = ({ photoUrls, onChange, upload: { progress, errors, addPhotos } }: PhotoEditorProps) => {
  const t = useTranslator(carEditorMessages)
  const freeSlotCount = LIMITS.photosPerCar - photoUrls.length
  return (
    <Card title={t('photos')}>
      {photoUrls.map((url, index) => {
        const position = index + 1
        return (
          <View key={`${url} ${index}`} testID="editor-photo" className="flex-row items-center">
            <View className="flex-1">
              <CarPhoto url={url} className="h-15 w-24 rounded-chip" />
            </View>
            <IconButton
              icon="arrow-upward"
              tone="muted"
              label={t('moveUp', { position })}
              isDisabled={index === 0}
              onPress={() => onChange(moveItem(photoUrls, index, index - 1))}
            />
            <IconButton
              icon="arrow-downward"
              tone="muted"
              label={t('moveDown', { position })}
              isDisabled={position === photoUrls.length}
              onPress={() => onChange(moveItem(photoUrls, index, index + 1))}
            />
            <IconButton
              icon="delete-outline"
              tone="danger"
              label={t('removePhoto', { position })}
              onPress={() => onChange(photoUrls.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
        )
      })}
      {progress && (
        <View role="status" aria-live="polite" className="gap-1">
          <Text variant="note" tone="muted">
            {t('uploading', progress)}
          </Text>
          <ProportionBar
            isThin
            segments={[
              { weight: progress.fraction, className: 'bg-accent' },
              { weight: 1 - progress.fraction, className: 'bg-line' },
            ]}
          />
        </View>
      )}
      {errors.length > 0 && <Notice tone="danger" message={errors.join('\n')} />}
      <Field hint={t('photosHint')}>
        <OnlineButton
          variant="secondary"
          icon="add-photo-alternate"
          label={t('addPhotos')}
          isBusy={progress !== null}
          isDisabled={freeSlotCount <= 0}
          onPress={() => addPhotos(freeSlotCount)}
        />
      </Field>
    </Card>
  )
}
