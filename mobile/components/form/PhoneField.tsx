import { View } from 'react-native'

import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { Text } from '@/components/Text'

export const PhoneField = (props: TextFieldProps) => (
  <TextField
    {...props}
    direction="ltr"
    inputMode="tel"
    autoComplete="tel"
    leading={
      <View className="justify-center self-stretch border-e border-line bg-page px-3">
        <Text variant="button" weight="regular" tone="muted" direction="ltr">
          +968
        </Text>
      </View>
    }
  />
)
