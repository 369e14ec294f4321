import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'

const DEBOUNCE_MS = 300

/** Returns `value` once it has stopped changing. `value` must be a primitive or have a stable identity. */
export const useDebouncedValue = <Value>(value: Value): Value => {
  const [settledValue, setSettledValue] = useState(value)
  const scheduleUpdate = useMemo(() => debounce(setSettledValue, DEBOUNCE_MS), [])
  useEffect(() => {
    scheduleUpdate(value)
    return scheduleUpdate.cancel
  }, [scheduleUpdate, value])
  return settledValue
}
