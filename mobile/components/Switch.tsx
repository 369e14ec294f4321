import { Pressable, View } from 'react-native'

interface SwitchProps {
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  isDisabled?: boolean
}

/** react-native-web's Switch does not mirror in a right-to-left layout. */
export const Switch = ({ label, isOn, onChange, isDisabled }: SwitchProps) => (
  <Pressable
    role="switch"
    aria-label={label}
    aria-checked={isOn}
    disabled={isDisabled}
    onPress={() => onChange(!isOn)}
    className={`h-11 justify-center active:opacity-60 ${isDisabled ? 'opacity-45' : ''}`}
  >
    <View
      className={`h-7 w-12 justify-center rounded-full px-0.75 ${isOn ? 'items-end bg-accent' : 'items-start bg-control'}`}
    >
      <View className="size-5.5 rounded-full bg-surface" />
    </View>
  </Pressable>
)
