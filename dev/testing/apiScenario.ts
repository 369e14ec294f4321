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
  const guest = createCaller()
  const signIn = async (to: string): Promise<Caller> => {
    await guest('requestCode', { to })
    return createCaller((await guest('createSession', { to, code: requireFound(getCode(to)) })).token)
  }
  const [customerPhone, staffPhone] = [String(92_000_000 + runIndex), String(93_000_000 + runIndex)]
  const [customer, staff] = [await signIn(customerPhone), await signIn(staffPhone)]
  await grantStaff(staffPhone)

  await guest('createSession', { to: customerPhone, code: '000000' })
  await guest('getMe', {})
  await guest('getPricing', {})
  await customer('savePricing', DEMO_PRICING)
  await staff('savePricing', DEMO_PRICING)
  const { url } = await staff('uploadPhoto', { photo: await createPhoto() })
  const car = await staff('createCar', { ...requireFound(DEMO_CARS[0]), status: 'draft', photoUrls: [url] })
  const cashApplication = { ...APPLICANT, carId: car.id, method: 'cash', totalOMR: '7750' } as const
  await guest('getCar', { id: car.id })
  await customer('createApplication', cashApplication)
  await staff('updateCar', { id: car.id, status: 'available' })
  await guest('listCars', { q: 'camry' })

  await customer('updateMe', { fullName: 'Test Name' })
  await customer('addFavorites', { carIds: [car.id] })
  const alert = await customer('createAlert', { make: 'Toyota' })
  await customer('updateAlert', { id: alert.id, active: false })
  const review = await customer('saveMyReview', { rating: 4, text: 'Good' })
  await staff('moderateReview', { id: review.id, hidden: false })

  await customer('createApplication', { ...cashApplication, phone: '9' })
  await customer('createApplication', { ...cashApplication, totalOMR: '1' })
  await customer('cancelApplication', { id: (await customer('createApplication', cashApplication)).id })
  const { id } = await customer('createApplication', cashApplication)
  await customer('createApplication', cashApplication)
  for (const status of ['approved', 'contacted', 'under_review', 'approved'] as const) {
    await staff('changeApplicationStatus', { id, status })
  }
  await staff('saveStaffNote', { id, staffNote: 'Note' })
  await staff('revealNationalId', { id })
  const contract = await staff('createContract', { applicationId: id, startDate: '2099-01-01' })
  await staff('recordPayment', { id: contract.id, amountOMR: '9000' })
  const payment = await staff('recordPayment', { id: contract.id, amountOMR: '100' })
  await staff('reversePayment', { id: payment.id, reason: 'Mistake' })
  await staff('setContractDefault', { id: contract.id, defaulted: true })

  const recordIds: Record<string, string> = { cars: car.id, applications: id, contracts: contract.id }
  for (const name of ENDPOINT_NAMES.filter((candidate) => endpoints[candidate].method === 'GET')) {
    const { path, role } = endpoints[name]
    const resource = /(\w+)\/:id/.exec(path)?.[1] ?? ''
    await (role === 'staff' ? staff : customer)(name, { id: recordIds[resource] })
  }
  await staff('listStaffApplications', { q: APPLICANT.fullName })
  await staff('listStaffApplications', { status: 'open' })
  await staff('listStaffContracts', { filter: 'overdue' })
  await staff('listStaffCars', { q: 'camry', status: 'sold' })

  await customer('markNotificationsRead', {})
  await customer('removeFavorite', { id: car.id })
  await customer('deleteAlert', { id: alert.id })
  await customer('deleteMyReview', {})
  await staff('sendOffer', { title: { ar: 'أ', en: 'A' }, body: { ar: 'ب', en: 'B' } })
  const user = await customer('withdrawDeletion', {})
  await customer('requestDeletion', {})
  await staff('listDeletionRequests', {})
  await staff('purgeUser', { id: user.id })
  await staff('deleteSession', {})
  return steps
}
