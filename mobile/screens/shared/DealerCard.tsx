import { CallButton } from '@/components/CallButton'
import { Card } from '@/components/Card'
import { UserText } from '@/components/Text'
import { contractMessages } from '@/lang/contractMessages'
import { useLanguage, useTranslator } from '@/lang/language'
import { publicApi } from '@/store/publicApi'

/** The dealer's payment instructions and phone, when staff have set them. */
export const DealerCard = () => {
  const t = useTranslator(contractMessages)
  const isArabic = useLanguage() === 'ar'
  const {
    contactPhone = null,
    paymentInstructionsAr: arabic,
    paymentInstructionsEn: english,
  } = publicApi.useGetPricingQuery({}).data ?? {}
  const instructions = isArabic ? (arabic ?? english) : (english ?? arabic)
  if (!instructions && !contactPhone) {
    return null
  }
  return (
    <Card title={t(instructions ? 'howToPay' : 'contactUs')}>
      {instructions ? <UserText>{instructions}</UserText> : null}
      <CallButton phone={contactPhone} />
    </Card>
  )
}
