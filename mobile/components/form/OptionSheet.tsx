import { foldName, sanitizeLine } from '@qist/rules'
import { useState } from 'react'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/Button'
import type { ChoiceProps, Option } from '@/components/form/choice'
import { SearchField } from '@/components/form/SearchField'
import { Icon } from '@/components/Icon'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'

const MAX_OPTIONS_WITHOUT_SEARCH = 12

export const OptionList = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label}>
    {options.map((option) => {
      const isSelected = option.value === value
      return (
        <Pressable
          key={String(option.value)}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          className={`min-h-12 flex-row items-center rounded-field px-3 active:bg-photo ${isSelected ? 'bg-accent-soft' : ''}`}
        >
          <Text tone={isSelected ? 'accent' : 'ink'} className="flex-1">
            {option.label}
          </Text>
          {isSelected && <Icon name="check" tone="accent" />}
        </Pressable>
      )
    })}
  </View>
)

const listKeys = ({ label, keywords = [] }: Option<unknown>): string[] => [label, ...keywords].map(foldName)

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void
  /** Offers search text that names no option as a new value. */
  onAddOption?: (name: string) => void
}

export const OptionSheet = <Value,>({
  label,
  options,
  value,
  onChange,
  onClose,
  onAddOption,
}: OptionSheetProps<Value>) => {
  const t = useTranslator(commonMessages)
  const [searchText, setSearchText] = useState('')
  const searchKey = foldName(searchText)
  const matches = options.filter((option) => listKeys(option).some((key) => key.includes(searchKey)))
  const isNewName = searchKey !== '' && !matches.some((option) => listKeys(option).includes(searchKey))
  const name = sanitizeLine(searchText)

  return (
    <Sheet title={label} onClose={onClose}>
      {(onAddOption || options.length > MAX_OPTIONS_WITHOUT_SEARCH) && (
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
      <OptionList
        label={label}
        options={matches}
        value={value}
        onChange={(selected) => {
          onChange(selected)
          onClose()
        }}
      />
      {matches.length === 0 && (
        <Text tone="muted" align="center">
          {t('noOptions')}
        </Text>
      )}
      {onAddOption && isNewName && (
        <Button
          variant="secondary"
          label={t('addOption', { name })}
          onPress={() => {
            onAddOption(name)
            onClose()
          }}
        />
      )}
    </Sheet>
  )
}
