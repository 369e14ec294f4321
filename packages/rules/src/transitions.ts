import type { CarStatus } from './carCriteria'

export const APPLICATION_STATUSES = [
  'submitted',
  'contacted',
  'under_review',
  'approved',
  'rejected',
  'cancelled',
  'converted',
] as const
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number]
export type NextApplicationStatus = Exclude<ApplicationStatus, 'submitted'>

export const OPEN_APPLICATION_STATUSES: readonly ApplicationStatus[] = [
  'submitted',
  'contacted',
  'under_review',
  'approved',
]

export const expandStatusFilter = (filter: ApplicationStatus | 'open'): readonly ApplicationStatus[] =>
  filter === 'open' ? OPEN_APPLICATION_STATUSES : [filter]

/** `contract` is the creation of a contract, which alone converts an application. */
export type TransitionActor = 'customer' | 'staff' | 'contract'

const TRANSITIONS: Record<TransitionActor, Partial<Record<ApplicationStatus, readonly NextApplicationStatus[]>>> = {
  customer: {
    submitted: ['cancelled'],
    contacted: ['cancelled'],
  },
  staff: {
    submitted: ['contacted', 'cancelled'],
    contacted: ['under_review', 'cancelled'],
    under_review: ['approved', 'rejected', 'cancelled'],
    approved: ['cancelled'],
  },
  contract: {
    approved: ['converted'],
  },
}

export const listNextStatuses = (actor: TransitionActor, status: ApplicationStatus): readonly NextApplicationStatus[] =>
  TRANSITIONS[actor][status] ?? []

export const canTransition = (
  actor: TransitionActor,
  from: ApplicationStatus,
  to: ApplicationStatus,
): to is NextApplicationStatus => listNextStatuses(actor, from).some((status) => status === to)

/** Returns the status that a transition gives the application's car, or null if it leaves the car unchanged. */
export const getCarStatusAfter = (from: ApplicationStatus, to: NextApplicationStatus): CarStatus | null => {
  if (from === 'approved') {
    return to === 'converted' ? 'sold' : 'available'
  }
  return to === 'approved' ? 'reserved' : null
}
