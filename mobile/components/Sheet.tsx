import type { ReactNode } from 'react'
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { DirectionRoot } from '@/components/DirectionRoot'
import { IconButton } from '@/components/IconButton'
import { PageColumn } from '@/components/PageColumn'
import { Heading } from '@/components/Text'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'

const MIN_BACKDROP_HEIGHT = 24

interface SheetProps {
  title: string
  onClose: () => void
  children: ReactNode
  footer?: ReactNode
  /** A tap on the backdrop then closes only the keyboard. */
  hasUnsavedChanges?: boolean
}

/** A modal bottom sheet. It is open while mounted. */
export const Sheet = ({ title, onClose, children, footer, hasUnsavedChanges }: SheetProps) => {
  const t = useTranslator(commonMessages)
  const insets = useSafeAreaInsets()
  return (
    <Modal
      aria-label={title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <DirectionRoot className="bg-backdrop">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="grow"
            style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
            onPress={hasUnsavedChanges ? Keyboard.dismiss : onClose}
          />
          <PageColumn className="shrink rounded-t-card bg-surface" style={{ paddingBottom: insets.bottom }}>
            <View className="min-h-14 flex-row items-center border-b border-line ps-4 pe-1">
              <Heading className="flex-1">{title}</Heading>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4" keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            {footer !== undefined && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
          </PageColumn>
        </KeyboardAvoidingView>
      </DirectionRoot>
    </Modal>
  )
}
