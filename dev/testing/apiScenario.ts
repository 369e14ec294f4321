import {
  ENDPOINT_NAMES,
  type EndpointName,
  endpoints,
  type RequestOf,
  requireFound,
  type ResponseOf,
} from '@qist/contract'
import sharp from 'sharp'

import { DEMO_CARS, DEMO_PRICING } from '../demoCars'
import type { RawResponse, RequestSender } from './httpSender'

interface ScenarioTarget {
  sendRequest: RequestSender
  getCode: (recipient: string) => string | undefined
  grantStaff: (recipient: string) => unknown
}

export interface ScenarioStep extends RawResponse {
  name: EndpointName
  request: object
  durationMs: number
}

type Caller = <Name extends EndpointName>(name: Name, request: RequestOf<Name>) => Promise<ResponseOf<Name>>

const APPLICANT = { fullName: 'Scenario Applicant', phone: '92123456', nationalId: '087654321', consent: true }

const createPhoto = async (): Promise<Blob> => {
  const image = sharp({ create: { width: 1600, height: 1000, channels: 3, background: '#8899aa' } })
  return new Blob([new Uint8Array(await image.jpeg().toBuffer())])
}

/** Makes every call, and provokes the refusals that the app handles. Each `runIndex` uses new accounts. */
export const runApiScenario = async (
  { sendRequest, getCode, grantStaff }: ScenarioTarget,
  runIndex = 0,
): Promise<ScenarioStep[]> => {
  const steps: ScenarioStep[] = []
  const createCaller =
    (token?: string): Caller =>
    async (name, request) => {
      const startTime = performance.now()
      const response = await sendRequest(name, request, token)
      steps.push({ name, request, ...response, durationMs: performance.now() - startTime })
      return response.body
    }
  const callAsGuest = createCaller()
  const signIn = async (to: string): Promise<Caller> => {
    await callAsGuest('requestCode', { to })
    return createCaller((await callAsGuest('createSession', { to, code: requireFound(getCode(to)) })).token)
  }
  const [customerPhone, staffPhone] = [String(92_000_000 + runIndex), String(93_000_000 + runIndex)]
  const [callAsCustomer, callAsStaff] = [await signIn(customerPhone), await signIn(staffPhone)]
  await grantStaff(staffPhone)

  await callAsGuest('createSession', { to: customerPhone, code: '000000' })
  await callAsGuest('getMe', {})
  await callAsGuest('getPricing', {})
  await callAsCustomer('savePricing', DEMO_PRICING)
  await callAsStaff('savePricing', DEMO_PRICING)
  const { url } = await callAsStaff('uploadPhoto', { photo: await createPhoto() })
  const car = await callAsStaff('createCar', { ...requireFound(DEMO_CARS[0]), status: 'draft', photoUrls: [url] })
  const cashApplication = { ...APPLICANT, carId: car.id, method: 'cash', totalOMR: '7750' } as const
  await callAsGuest('getCar', { id: car.id })
  await callAsCustomer('createApplication', cashApplication)
  await callAsStaff('updateCar', { id: car.id, status: 'available' })
  await callAsGuest('listCars', { q: 'camry' })

  await callAsCustomer('updateMe', { fullName: 'Test Name' })
  await callAsCustomer('addFavorites', { carIds: [car.id] })
  const alert = await callAsCustomer('createAlert', { make: 'Toyota' })
  await callAsCustomer('updateAlert', { id: alert.id, active: false })
  const review = await callAsCustomer('saveMyReview', { rating: 4, text: 'Good' })
  await callAsStaff('moderateReview', { id: review.id, hidden: false })

  await callAsCustomer('createApplication', { ...cashApplication, phone: '9' })
  await callAsCustomer('createApplication', { ...cashApplication, totalOMR: '1' })
  await callAsCustomer('cancelApplication', { id: (await callAsCustomer('createApplication', cashApplication)).id })
  const { id } = await callAsCustomer('createApplication', cashApplication)
  await callAsCustomer('createApplication', cashApplication)
  for (const status of ['approved', 'contacted', 'under_review', 'approved'] as const) {
    await callAsStaff('changeApplicationStatus', { id, status })
  }
  await callAsStaff('saveStaffNote', { id, staffNote: 'Note' })
  await callAsStaff('revealNationalId', { id })
  const contract = await callAsStaff('createContract', { applicationId: id, startDate: '2099-01-01' })
  await callAsStaff('recordPayment', { id: contract.id, amountOMR: '9000' })
  const payment = await callAsStaff('recordPayment', { id: contract.id, amountOMR: '100' })
  await callAsStaff('reversePayment', { id: payment.id, reason: 'Mistake' })
  await callAsStaff('setContractDefault', { id: contract.id, defaulted: true })

  const recordIds: Record<string, string> = { cars: car.id, applications: id, contracts: contract.id }
  for (const name of ENDPOINT_NAMES.filter((candidate) => endpoints[candidate].method === 'GET')) {
    const { path, role } = endpoints[name]
    const resource = /(\w+)\/:id/.exec(path)?.[1] ?? ''
    await (role === 'staff' ? callAsStaff : callAsCustomer)(name, { id: recordIds[resource] })
  }
  await callAsStaff('listStaffApplications', { q: APPLICANT.fullName })
  await callAsStaff('listStaffApplications', { status: 'open' })
  await callAsStaff('listStaffContracts', { filter: 'overdue' })
  await callAsStaff('listStaffCars', { q: 'camry', status: 'sold' })

  await callAsCustomer('markNotificationsRead', {})
  await callAsCustomer('removeFavorite', { id: car.id })
  await callAsCustomer('deleteAlert', { id: alert.id })
  await callAsCustomer('deleteMyReview', {})
  await callAsStaff('sendOffer', { title: { ar: 'أ', en: 'A' }, body: { ar: 'ب', en: 'B' } })
  const user = await callAsCustomer('withdrawDeletion', {})
  await callAsCustomer('requestDeletion', {})
  await callAsStaff('listDeletionRequests', {})
  await callAsStaff('purgeUser', { id: user.id })
  await callAsStaff('deleteSession', {})
  return steps
}
