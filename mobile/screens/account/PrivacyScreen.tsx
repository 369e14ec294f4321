import { Card } from '@/components/Card'
import { ScrollBody } from '@/components/ScrollBody'
import { Text } from '@/components/Text'
import { useTranslator } from '@/lang/language'
import { privacyMessages } from '@/lang/privacyMessages'
import { Screen } from '@/screens/shared/Screen'

const SECTIONS = ['collected', 'purpose', 'protection', 'deletion'] as const

export const PrivacyScreen = () => {
  const t = useTranslator(privacyMessages)
  return (
    <Screen title={t('title')}>
      <ScrollBody>
        {SECTIONS.map((section) => (
          <Card key={section} title={t(section)}>
            <Text tone="muted">{t(`${section}_body`)}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  )
}
