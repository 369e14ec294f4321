export interface Option<Value> {
  value: Value
  label: string
  /** Other spellings that a search matches. */
  keywords?: string[]
}

export interface ChoiceProps<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export const toOptions = <Value extends string>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] => values.map((value) => ({ value, label: getLabel(value) }))
