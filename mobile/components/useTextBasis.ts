import { type DimensionValue, Platform, useWindowDimensions, type ViewStyle } from 'react-native'

const PIXELS_PER_REM = 16

/** A flex basis that grows with the user's text size, so that columns wrap before their text is squeezed. */
export const useTextBasis = (remCount: number): ViewStyle => {
  const { fontScale } = useWindowDimensions()
  return {
    flexBasis: Platform.OS === 'web' ? (`${remCount}rem` as DimensionValue) : remCount * PIXELS_PER_REM * fontScale,
  }
}
