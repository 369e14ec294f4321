import { defineMessages } from '@qist/i18n'
import { useEffect, useState } from 'react'

import { Notice } from '@/components/Notice'
import { useTranslator } from '@/lang/language'
import type { SignInHintProps } from '@/services/appServices'

import { TEST_LOGINS } from '../testLogins'

// Unset with --lan, where codes must not be readable from the network.
const OUTBOX_URL = process.env.EXPO_PUBLIC_OUTBOX_URL

const messages = defineMessages({
  logins: { en: 'Test logins:\n%{customer}\n%{staff}', ar: 'حسابات التجربة:\n%{customer}\n%{staff}' },
  code: { en: 'Development code: %{code}', ar: 'رمز التطوير: %{code}' },
  terminal: { en: 'The code is in the terminal.', ar: 'تجد الرمز في الطرفية.' },
})

export const TestLoginHint = ({ recipient }: SignInHintProps) => {
  const t = useTranslator(messages)
  const [code, setCode] = useState<string | null>(null)

  useEffect(() => {
    if (recipient && OUTBOX_URL) {
      fetch(`${OUTBOX_URL}/codes/${encodeURIComponent(recipient)}`)
        .then((response) => response.json())
        .then((body: { code: string | null }) => setCode(body.code))
        .catch(() => setCode(null))
    }
  }, [recipient])

  const codeMessage = code ? t('code', { code }) : t('terminal')
  return <Notice tone="info" icon="code" message={recipient ? codeMessage : t('logins', TEST_LOGINS)} />
}
