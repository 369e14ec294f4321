import { View } from 'react-native'

interface ProportionBarProps {
  /** A segment without a class leaves a gap. */
  segments: { weight: number; className?: string }[]
  isThin?: boolean
}

/** Decorative: the figures always stand beside it as text. */
export const ProportionBar = ({ segments, isThin }: ProportionBarProps) => (
  <View aria-hidden className={`flex-row gap-0.5 overflow-hidden rounded-full ${isThin ? 'h-1.5' : 'h-3'}`}>
    {segments.map(
      ({ weight, className }, index) =>
        weight > 0 && <View key={index} className={className} style={{ flexGrow: weight }} />,
    )}
  </View>
)
