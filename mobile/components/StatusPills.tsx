import type { Contract } from '@qist/contract'
import type { ApplicationStatus, CarStatus, ContractStatus, InstallmentState } from '@qist/rules'

import { Pill } from '@/components/Pill'
import type { StatusTone } from '@/components/tones'
import { applicationMessages } from '@/lang/applicationMessages'
import { carMessages } from '@/lang/carMessages'
import { contractMessages } from '@/lang/contractMessages'
import { useTranslator } from '@/lang/language'

const STATUS_TONES: Record<CarStatus | ApplicationStatus | ContractStatus | InstallmentState | 'overdue', StatusTone> =
  {
    draft: 'muted',
    available: 'success',
    reserved: 'warning',
    sold: 'muted',
    submitted: 'info',
    contacted: 'info',
    under_review: 'warning',
    approved: 'success',
    rejected: 'danger',
    cancelled: 'muted',
    converted: 'success',
    active: 'info',
    overdue: 'danger',
    completed: 'success',
    defaulted: 'danger',
    upcoming: 'info',
    due: 'warning',
    paid: 'success',
    late: 'danger',
  }

export const CarStatusPill = ({ status }: { status: CarStatus }) => (
  <Pill tone={STATUS_TONES[status]} label={useTranslator(carMessages)(status)} />
)

export const ApplicationStatusPill = ({ status }: { status: ApplicationStatus }) => (
  <Pill tone={STATUS_TONES[status]} label={useTranslator(applicationMessages)(status)} />
)

export const InstallmentStatePill = ({ state }: { state: InstallmentState }) => (
  <Pill tone={STATUS_TONES[state]} label={useTranslator(contractMessages)(state)} />
)

export const ContractStatusPill = ({ contract }: { contract: Contract }) => {
  const status = contract.status === 'active' && contract.overdue ? 'overdue' : contract.status
  return <Pill tone={STATUS_TONES[status]} label={useTranslator(contractMessages)(status)} />
}
