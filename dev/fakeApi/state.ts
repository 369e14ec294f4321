import {
  type Car,
  type CarAlert,
  type ContractRecord,
  DEFAULT_PAGE_SIZE,
  type EndpointName,
  type InputOf,
  type InstallmentRecord,
  type Notification,
  type Page,
  type PageQuery,
  type Payment,
  type PricingSettings,
  requireFound,
  type ResponseOf,
  type Review,
  type StaffApplication,
  type User,
} from '@qist/contract'
import type { Language, NotificationMessage } from '@qist/i18n'
import { buildCatalogIndex, type CatalogIndex, getMuscatDate, type IsoDate } from '@qist/rules'

export type FakeApplication = Omit<StaffApplication, 'carStatus'>

export interface FakeContract extends Omit<ContractRecord, 'remaining' | 'nextDueDate'> {
  installments: InstallmentRecord[]
  payments: Payment[]
}

/** Lists are newest first. */
export interface FakeState {
  lastId: number
  catalog: CatalogIndex
  pricing?: PricingSettings
  codesByRecipient: Map<string, string>
  usersByToken: Map<string, User>
  favoriteIdsByUser: Map<string, string[]>
  users: User[]
  cars: Car[]
  alerts: Omit<CarAlert, 'matchCount'>[]
  applications: FakeApplication[]
  contracts: FakeContract[]
  reviews: Review[]
  notifications: (Omit<Notification, 'title' | 'body'> & { message: NotificationMessage })[]
}

export interface FakeContext {
  state: FakeState
  language: Language
  token: string
  /** Undefined in a guest call. */
  user: User
}

export type FakeHandlers = { [Name in EndpointName]: (context: FakeContext, input: InputOf<Name>) => ResponseOf<Name> }

export const createFakeState = (): FakeState => ({
  lastId: 0,
  catalog: buildCatalogIndex([
    { name: 'Toyota', nameAr: 'تويوتا', aliases: [], models: [{ name: 'Camry', nameAr: 'كامري', aliases: [] }] },
    { name: 'Hyundai', nameAr: 'هيونداي', aliases: [], models: [{ name: 'Tucson', nameAr: 'توسان', aliases: [] }] },
  ]),
  codesByRecipient: new Map(),
  usersByToken: new Map(),
  favoriteIdsByUser: new Map(),
  users: [],
  cars: [],
  alerts: [],
  applications: [],
  contracts: [],
  reviews: [],
  notifications: [],
})

export const getTimestamp = (): string => new Date().toISOString()

export const getToday = (): IsoDate => getMuscatDate(new Date())

export const createId = (state: FakeState): string => String((state.lastId += 1))

export const createRecord = (state: FakeState): { id: string; createdAt: string } => ({
  id: createId(state),
  createdAt: getTimestamp(),
})

export const getById = <Item extends { id: string }>(items: Item[], id: string): Item =>
  requireFound(items.find((item) => item.id === id))

export const filterOwned = <Item extends { userId: string }>(items: Item[], user: User): Item[] =>
  items.filter(({ userId }) => userId === user.id)

export const prependItem = <Item>(items: Item[], item: Item): Item => {
  items.unshift(item)
  return item
}

export const paginateItems = <Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> => {
  const startIndex = Number(cursor ?? 0)
  const endIndex = startIndex + (limit ?? DEFAULT_PAGE_SIZE)
  return { items: items.slice(startIndex, endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null }
}

export const addNotification = (
  state: FakeState,
  userId: string,
  type: Notification['type'],
  targetRoute: string,
  message: NotificationMessage,
): void => {
  state.notifications.unshift({ ...createRecord(state), userId, type, targetRoute, message, read: false })
}
