import type { ResponseOf } from '@qist/contract'
import { useNavigation } from '@react-navigation/native'

import { Card } from '@/components/Card'
import { MenuRow } from '@/components/MenuRow'
import { Pill } from '@/components/Pill'
import { ScrollBody } from '@/components/ScrollBody'
import { Heading } from '@/components/Text'
import { accountMessages } from '@/lang/accountMessages'
import { applicationMessages } from '@/lang/applicationMessages'
import { commonMessages } from '@/lang/commonMessages'
import { contractMessages } from '@/lang/contractMessages'
import { useLanguage, useTranslator } from '@/lang/language'
import { reviewMessages } from '@/lang/reviewMessages'
import { staffMessages } from '@/lang/staffMessages'
import { Screen } from '@/screens/shared/Screen'
import { staffApi } from '@/store/staffApi'

const FIRST_STEPS = [
  { name: 'hasPricing', icon: 'looks-one', route: 'Pricing' },
  { name: 'hasPublishedCar', icon: 'looks-two', route: 'NewCar' },
  { name: 'hasApplication', icon: 'looks-3', route: 'ApplicationQueue' },
] as const

const FirstSteps = ({ progress }: { progress: ResponseOf<'getSetupProgress'> }) => {
  const t = useTranslator(staffMessages)
  const navigation = useNavigation()
  return (
    <Card isFlush>
      <Heading className="p-4">{t('firstSteps')}</Heading>
      {FIRST_STEPS.map(({ name, icon, route }) => (
        <MenuRow
          key={name}
          icon={icon}
          label={t(name)}
          accessory={progress[name] ? <Pill tone="success" label={t('done')} /> : undefined}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  )
}

export const StaffScreen = () => {
  const t = useTranslator(staffMessages)
  const language = useLanguage()
  const navigation = useNavigation()
  const progress = staffApi.useGetSetupProgressQuery({}).currentData
  const sections = [
    { route: 'ApplicationQueue', icon: 'assignment', label: applicationMessages[language]('applications') },
    { route: 'StaffContracts', icon: 'receipt-long', label: contractMessages[language]('contracts') },
    { route: 'StaffCars', icon: 'directions-car', label: commonMessages[language]('Cars') },
    { route: 'Pricing', icon: 'percent', label: t('pricing') },
    { route: 'Offer', icon: 'local-offer', label: t('offers') },
    { route: 'StaffReviews', icon: 'star-border', label: reviewMessages[language]('title') },
    { route: 'Deletions', icon: 'person-remove', label: t('deletions') },
  ] as const

  return (
    <Screen title={accountMessages[language]('staffArea')}>
      <ScrollBody>
        {progress && !progress.hasApplication && <FirstSteps progress={progress} />}
        <Card isFlush>
          {sections.map(({ route, ...rowProps }) => (
            <MenuRow key={route} {...rowProps} onPress={() => navigation.navigate(route)} />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  )
}
