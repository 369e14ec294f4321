import debounce from 'lodash.debounce'
import { useEffect, useEffectEvent, useState } from 'react'

const DEBOUNCE_MS = 300

/** Runs `effect` once `value` has stopped changing. `value` must be a primitive or have a stable identity. */
export const useDebouncedEffect = (effect: () => void, value: unknown): void => {
  const runEffect = useEffectEvent(effect)
  useEffect(() => {
    const scheduleEffect = debounce(() => runEffect(), DEBOUNCE_MS)
    scheduleEffect()
    return scheduleEffect.cancel
  }, [value])
}

export const useDebouncedValue = <Value>(value: Value): Value => {
  const [settledValue, setSettledValue] = useState(value)
  useDebouncedEffect(() => setSettledValue(value), value)
  return settledValue
}
