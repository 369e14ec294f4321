import { useIsFocused } from '@react-navigation/native'
import { Activity, memo, type ReactNode, useDeferredValue } from 'react'
import { Platform } from 'react-native'

const RetainedChildren = memo(
  ({ children }: { children: ReactNode; isFrozen: boolean }) => children,
  (_, nextProps) => nextProps.isFrozen,
)

/**
 * In a browser, a covered screen has `display: none`. FlashList would measure every row as zero high, then mount
 * them all and load every page. While covered, this stops its effects and keeps its last props.
 */
export const ActiveWhileDisplayed = ({ children }: { children: ReactNode }) => {
  const isDisplayed = useIsFocused() || Platform.OS !== 'web'
  // New props wait one more render, because FlashList cannot take new data until its effects have run again.
  const wasDisplayed = useDeferredValue(isDisplayed)
  return (
    <Activity mode={isDisplayed ? 'visible' : 'hidden'}>
      <RetainedChildren isFrozen={!isDisplayed || !wasDisplayed}>{children}</RetainedChildren>
    </Activity>
  )
}
