import type { Application } from '@qist/contract'
import { type ApplicationStatus, OPEN_APPLICATION_STATUSES } from '@qist/rules'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Notice } from '@/components/Notice'
import { Text, UserText } from '@/components/Text'
import { applicationMessages } from '@/lang/applicationMessages'
import { useFormatter, useTranslator } from '@/lang/language'

const SUCCESSFUL_PATH: readonly ApplicationStatus[] = [...OPEN_APPLICATION_STATUSES, 'converted']

interface Step {
  status: ApplicationStatus
  /** Undefined for a step still to come. */
  at?: string
}

const listSteps = ({ timeline, status }: Application): Step[] => {
  const currentIndex = SUCCESSFUL_PATH.indexOf(status)
  const futureStatuses = currentIndex < 0 ? [] : SUCCESSFUL_PATH.slice(currentIndex + 1)
  return [...timeline, ...futureStatuses.map((futureStatus) => ({ status: futureStatus }))]
}

const StepIcon = ({ status, at }: Step) => {
  if (!at) {
    return <Icon name="radio-button-unchecked" size={22} />
  }
  return SUCCESSFUL_PATH.includes(status) ? (
    <Icon name="check-circle" size={22} tone="success" />
  ) : (
    <Icon name="cancel" size={22} tone="danger" />
  )
}

export const Timeline = ({ application }: { application: Application }) => {
  const t = useTranslator(applicationMessages)
  const { formatDateTime } = useFormatter()
  const steps = listSteps(application)
  return (
    <Card title={t('progress')}>
      <View role="list">
        {steps.map((step, index) => {
          const isLast = index === steps.length - 1
          return (
            <View key={step.status} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <StepIcon {...step} />
                {!isLast && <View className="w-0.5 flex-1 bg-line" />}
              </View>
              <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>
                <Text weight={step.at ? 'semibold' : 'regular'} tone={step.at ? 'ink' : 'muted'}>
                  {t(step.status)}
                </Text>
                {step.at !== undefined && (
                  <Text variant="caption" tone="muted">
                    {formatDateTime(step.at)}
                  </Text>
                )}
              </View>
            </View>
          )
        })}
      </View>
      {application.reason !== null && (
        <Notice tone="muted" message={t('reason')}>
          <UserText>{application.reason}</UserText>
        </Notice>
      )}
    </Card>
  )
}
