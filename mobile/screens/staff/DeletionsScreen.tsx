import type { DeletionRequest } from '@qist/contract'

import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { PagedList } from '@/components/PagedList'
import { Pill } from '@/components/Pill'
import { Text } from '@/components/Text'
import { useFormatter, useTranslator } from '@/lang/language'
import { staffMessages } from '@/lang/staffMessages'
import { ConfirmButton } from '@/screens/shared/ConfirmSheet'
import { Screen } from '@/screens/shared/Screen'
import { staffApi } from '@/store/staffApi'

const URGENT_DAYS_LEFT = 7

const DeletionCard = ({
  request: { id, fullName, requestedAt, daysLeft, hasOpenContract },
}: {
  request: DeletionRequest
}) => {
  const t = useTranslator(staffMessages)
  const { formatDateTime } = useFormatter()
  const [purgeUser] = staffApi.usePurgeUserMutation()
  const deadline = daysLeft < 0 ? t('deadlinePassed') : t('daysLeft', { count: daysLeft })
  return (
    <Card
      title={fullName ?? t('account', { id })}
      accessory={<Pill tone={daysLeft <= URGENT_DAYS_LEFT ? 'danger' : 'info'} label={deadline} />}
    >
      <Text variant="note" tone="muted">
        {t('requestedOn', { date: formatDateTime(requestedAt) })}
      </Text>
      {hasOpenContract && <Notice tone="info" message={t('openContract')} />}
      {/* The key closes the sheet if the list recycles this cell for another account. */}
      <ConfirmButton
        key={id}
        isDestructive
        label={t('purge')}
        message={t('purgeBody')}
        onConfirm={() => purgeUser({ id })}
      />
    </Card>
  )
}

export const DeletionsScreen = () => {
  const t = useTranslator(staffMessages)
  return (
    <Screen title={t('deletions')}>
      <PagedList
        query={staffApi.useListDeletionRequestsInfiniteQuery({})}
        renderItem={(request) => <DeletionCard request={request} />}
        emptyState={<EmptyState icon="person-remove" title={t('noDeletions')} body={t('noDeletionsBody')} />}
      />
    </Screen>
  )
}
