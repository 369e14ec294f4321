import { toInternationalPhone } from '@qist/rules'
import { Linking } from 'react-native'

import { Button } from '@/components/Button'
import { commonMessages } from '@/lang/commonMessages'
import { useFormatter, useTranslator } from '@/lang/language'

export const CallButton = ({ phone }: { phone: string | null }) => {
  const t = useTranslator(commonMessages)
  const { formatPhone } = useFormatter()
  return (
    phone !== null && (
      <Button
        variant="secondary"
        icon="call"
        label={t('call', { phone: formatPhone(phone) })}
        onPress={() => Linking.openURL(`tel:${toInternationalPhone(phone)}`)}
      />
    )
  )
}
