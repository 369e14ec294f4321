import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/IconButton'
import { IconLabel } from '@/components/IconLabel'
import { PageColumn } from '@/components/PageColumn'
import { Heading, Text } from '@/components/Text'
import { accountMessages } from '@/lang/accountMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { accountApi, SMALLEST_PAGE } from '@/store/accountApi'
import { selectIsOffline } from '@/store/connectionSlice'
import { useAppSelector } from '@/store/hooks'

const OfflineBanner = () => {
  const t = useTranslator(commonMessages)
  return (
    useAppSelector(selectIsOffline) && (
      <View role="status" aria-live="polite" className="items-center bg-warning-soft px-4 py-1.5">
        <IconLabel icon="cloud-off" variant="label" tone="warning">
          {t('offline')}
        </IconLabel>
      </View>
    )
  )
}

const ScreenFrame = ({ header, children }: { header: ReactNode; children: ReactNode }) => {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      <View className="border-b border-line bg-surface" style={{ paddingTop: top }}>
        <PageColumn className="min-h-14 flex-row items-center gap-1 px-2">{header}</PageColumn>
      </View>
      <OfflineBanner />
      {children}
    </View>
  )
}

interface ScreenLayoutProps {
  title: string
  actions?: ReactNode
  children: ReactNode
}

/** A stack screen, with a back button. */
export const Screen = ({ title, subtitle, actions, children }: ScreenLayoutProps & { subtitle?: string }) => {
  const t = useTranslator(commonMessages)
  const navigation = useNavigation()
  const header = (
    <>
      <IconButton icon="arrow-back" label={t('back')} onPress={navigation.goBack} />
      <View className="flex-1 py-1">
        <Heading aria-level={1}>{title}</Heading>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </>
  )
  return <ScreenFrame header={header}>{children}</ScreenFrame>
}

const InboxButton = () => {
  const t = useTranslator(accountMessages)
  const navigation = useNavigation()
  const unreadCount = accountApi.endpoints.getInboxSummary.useQueryState(SMALLEST_PAGE).currentData?.unread
  return (
    <IconButton
      icon="notifications-none"
      label={t('notifications')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  )
}

/** A tab's screen, with the inbox button. */
export const TabScreen = ({ title, logo, actions, children }: ScreenLayoutProps & { logo?: ReactNode }) => {
  const header = (
    <>
      <View className="flex-1 flex-row items-center gap-2 ps-2">
        {logo}
        <Heading aria-level={1} variant="title" className="shrink">
          {title}
        </Heading>
      </View>
      {actions}
      <InboxButton />
    </>
  )
  return <ScreenFrame header={header}>{children}</ScreenFrame>
}
