import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/Button'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'

export const BrowseCarsButton = () => {
  const t = useTranslator(carMessages)
  const navigation = useNavigation()
  return (
    <Button
      variant="secondary"
      label={t('browseCars')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Cars' }, { pop: true })}
    />
  )
}
