import { Component, type ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'

const CrashView = ({ onRetry }: { onRetry: () => void }) => {
  const t = useTranslator(commonMessages)
  return (
    <View className="flex-1 justify-center">
      <EmptyState icon="error-outline" tone="danger" title={t('crashTitle')} body={t('crashBody')}>
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  )
}

interface ErrorBoundaryProps {
  children: ReactNode
  onError: (error: Error) => void
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error)
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashView onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    )
  }
}
