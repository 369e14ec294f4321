import type {
  Application,
  CarSummary,
  NotificationType,
  PricingSettings,
  QuoteJson,
  User,
  UserToggle,
} from '@qist/contract'
import type { Language, NamedCriteria, NotificationMessage } from '@qist/i18n'
import type { ApplicationStatus, Baisa, CarCosts, CarStatus, Fuel, IsoDate, Transmission } from '@qist/rules'
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely'

type Id = GeneratedAlways<string>

interface IdentityColumns {
  fullName: string | null
  phone: string | null
  nationalIdEncrypted: string | null
  nationalIdMasked: string | null
}

interface CatalogColumns {
  key: string
  name: string
  nameAr: string
  aliases: Generated<string[]>
}

export interface UserTable extends IdentityColumns, Record<UserToggle, Generated<boolean>> {
  id: Id
  authId: string | null
  role: Generated<User['role']>
  language: Generated<Language>
  pushId: string | null
  reviewHidden: Generated<boolean>
  deletionRequestedAt: Date | null
  purgedAt: Date | null
  purgePending: Generated<boolean>
}

export interface CarTable extends CarCosts {
  id: Id
  modelId: number
  makeKey: string
  make: string
  makeAr: string
  modelKey: string
  model: string
  modelAr: string
  year: number
  mileageKm: number
  fuel: Fuel
  transmission: Transmission
  color: string
  total: GeneratedAlways<Baisa>
  photoUrls: JSONColumnType<string[]>
  status: CarStatus
  wasPublished: boolean
  createdAt: Date
}

export interface CriteriaColumns {
  makeKey: string | null
  modelKey: string | null
  yearFrom: number | null
  yearTo: number | null
  maxPrice: Baisa | null
  fuel: Fuel | null
}

export interface AlertTable extends CriteriaColumns {
  id: Id
  userId: string
  criteria: NamedCriteria
  active: boolean
  createdAt: Date
}

export interface ApplicationTable extends IdentityColumns {
  id: Id
  userId: string
  carId: string
  car: CarSummary
  quote: QuoteJson
  searchTerms: string[]
  status: ApplicationStatus
  reason: string | null
  cancelledBySale: Generated<boolean>
  staffNote: string | null
  timeline: JSONColumnType<Application['timeline']>
  consentAt: Date
  createdAt: Date
  updatedAt: Date
}

export interface ContractTable {
  id: Id
  applicationId: string
  userId: string
  startDate: IsoDate
  remaining: Baisa
  nextDueDate: IsoDate | null
  defaulted: Generated<boolean>
}

export interface PaymentTable {
  id: Id
  contractId: string
  amount: Baisa
  receivedOn: IsoDate
  reference: string | null
  recordedBy: string
  createdAt: Date
}

export interface NotificationTable {
  id: Id
  userId: string
  type: NotificationType
  message: NotificationMessage
  targetRoute: string
  read: Generated<boolean>
  smsSentOn: IsoDate | null
  createdAt: Date
}

export interface OfferTable {
  id: Id
  message: NotificationMessage
  targetRoute: string
  createdBy: string
  delivered: Generated<boolean>
}

export interface ReviewTable {
  id: Id
  userId: string
  rating: number
  text: string
  hidden: boolean
  createdAt: Date
}

export interface Tables {
  users: UserTable
  sessions: { tokenHash: string; userId: string; expiresAt: Date }
  signInCodes: { recipientHash: string; codeHash: string; attemptCount: number; expiresAt: Date }
  idempotencyKeys: { userId: string; key: string; requestHash: string; response: object | null }
  makes: CatalogColumns & { position: GeneratedAlways<number> }
  models: CatalogColumns & { id: GeneratedAlways<number>; makeKey: string }
  pricingRevisions: { id: GeneratedAlways<number>; settings: PricingSettings; createdBy: string; createdAt: Date }
  photos: { url: string }
  cars: CarTable
  applications: ApplicationTable
  nationalIdReveals: { applicationId: string; staffId: string; revealedAt: Date }
  contracts: ContractTable
  installments: {
    id: Id
    contractId: string
    seq: number
    dueDate: IsoDate
    amount: Baisa
    paid: Generated<Baisa>
    paidAt: Date | null
  }
  payments: PaymentTable
  paymentReversals: { paymentId: string; reason: string | null; recordedBy: string; createdAt: Date }
  favorites: { id: Id; userId: string; carId: string; createdAt: Date }
  alerts: AlertTable
  alertMatches: { alertId: string; carId: string }
  notifications: NotificationTable
  offers: OfferTable
  offerAudience: { count: number }
  reviews: ReviewTable
  reviewTotals: { reviewCount: number; ratingSum: number }
}
