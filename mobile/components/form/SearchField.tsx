import { View } from 'react-native'

import { TextField } from '@/components/form/TextField'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

export const SearchField = (props: SearchFieldProps) => {
  const t = useTranslator(commonMessages)
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="-me-1 ps-3">
          <Icon name="search" size={22} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton icon="close" tone="muted" label={t('clearSearch')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  )
}
