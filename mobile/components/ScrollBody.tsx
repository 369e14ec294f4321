import { type ReactNode, useState } from 'react'
import { RefreshControl, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'

import { PageColumn, useBottomInset } from '@/components/PageColumn'
import { usePullToRefresh } from '@/components/usePullToRefresh'

// Room below a focused field for its hint or error.
const FIELD_CLEARANCE = 88

interface ScrollBodyProps {
  children: ReactNode
  /** Runs from edge to edge above the content. */
  hero?: ReactNode
  /** Stays visible, above the keyboard when it is open. */
  footer?: ReactNode
  onRefresh?: () => PromiseLike<unknown>
}

export const ScrollBody = ({ children, hero, footer, onRefresh }: ScrollBodyProps) => {
  const bottomInset = useBottomInset()
  const pullToRefresh = usePullToRefresh(onRefresh)
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
      >
        <PageColumn style={{ paddingBottom: footer ? 0 : bottomInset }}>
          {hero}
          <View className="gap-3 p-4">{children}</View>
        </PageColumn>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            testID="footer"
            className="border-t border-line bg-surface"
            style={{ paddingBottom: bottomInset }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <PageColumn className="gap-2 px-4 py-3">{footer}</PageColumn>
          </View>
        </KeyboardStickyView>
      )}
    </>
  )
}
