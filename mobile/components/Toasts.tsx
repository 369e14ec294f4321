import { useEffect } from 'react'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { announceOnIos } from '@/components/announce'
import { Icon, type IconName } from '@/components/Icon'
import { PageColumn } from '@/components/PageColumn'
import { Text } from '@/components/Text'
import { describeFailure, isAborted, type MutationOutcome } from '@/services/apiClient'

const HEADER_CLEARANCE = 64

const ToastMessage = ({ icon, text1 = '', text2, onPress }: ToastConfigParams<unknown> & { icon: IconName }) => {
  useEffect(() => announceOnIos(text1), [text1])
  return (
    <PageColumn role="alert" aria-live="assertive" className="px-4">
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-3 rounded-field bg-ink px-4 py-3 active:opacity-80"
      >
        <Icon name={icon} tone="inverse" />
        <View className="flex-1">
          <Text weight="semibold" tone="inverse">
            {text1}
          </Text>
          {text2 !== undefined && (
            <Text variant="note" tone="inverse" numberOfLines={4}>
              {text2}
            </Text>
          )}
        </View>
      </Pressable>
    </PageColumn>
  )
}

// The library keeps a hidden toast mounted, where a screen reader could still reach its text.
const TOAST_CONFIG = {
  success: (params) => params.isVisible && <ToastMessage {...params} icon="check-circle" />,
  error: (params) => params.isVisible && <ToastMessage {...params} icon="error" />,
  info: (params) => params.isVisible && <ToastMessage {...params} icon="notifications" />,
} satisfies ToastConfig

export const Toasts = () => <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />

interface ToastOptions {
  body?: string
  onPress?: () => void
}

export const hideToast = (): void => Toast.hide()

export const showToast = (type: keyof typeof TOAST_CONFIG, title: string, { body, onPress }: ToastOptions = {}): void =>
  Toast.show({
    type,
    text1: title,
    text2: body,
    visibilityTime: type === 'success' ? 2500 : 6000,
    onPress: () => {
      hideToast()
      onPress?.()
    },
  })

/** Shows the error of a mutation result, if it has one. */
export const showFailure = ({ error }: MutationOutcome): void => {
  if (error && !isAborted(error)) {
    showToast('error', describeFailure(error))
  }
}
