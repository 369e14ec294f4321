import { getMuscatDate, getMuscatInstant, parseDate } from '@qist/rules'
import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Platform } from 'react-native'

import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { IconButton } from '@/components/IconButton'
import { commonMessages } from '@/lang/commonMessages'
import { useFormatter, useTranslator } from '@/lang/language'

/** A typed `YYYY-MM-DD` date. Phones also offer the system calendar. */
export const DateField = (props: TextFieldProps) => {
  const t = useTranslator(commonMessages)
  const { formatDate } = useFormatter()
  const [pickerDate, setPickerDate] = useState<Date | null>(null)
  const date = parseDate(props.value ?? '')
  const openPicker = (): void => setPickerDate(date ? getMuscatInstant(date, '12:00') : new Date())
  const closePicker = (): void => setPickerDate(null)

  return (
    <>
      <TextField
        {...props}
        direction="ltr"
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        hint={date ? formatDate(date) : undefined}
        trailing={
          Platform.OS !== 'web' && (
            <IconButton
              icon="calendar-today"
              tone="accent"
              label={t('openCalendar')}
              onPress={pickerDate ? closePicker : openPicker}
            />
          )
        }
      />
      {pickerDate && (
        <DateTimePicker
          value={pickerDate}
          timeZoneName="Asia/Muscat"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          onDismiss={closePicker}
          onValueChange={(_, pickedDate) => {
            closePicker()
            props.onChangeText?.(getMuscatDate(pickedDate))
          }}
        />
      )}
    </>
  )
}
