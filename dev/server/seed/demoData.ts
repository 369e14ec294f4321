import {
  type Application,
  type Car,
  decodeCarCosts,
  decodePricing,
  encodeQuote,
  type EndpointName,
  endpoints,
  parseRequest,
  type RequestOf,
  requireFound,
  type ResponseOf,
} from '@qist/contract'
import { addCalendarDays, addCalendarMonths, createQuote, type Terms } from '@qist/rules'

import { controllers } from '@/controllers'
import { sendReminders } from '@/jobs/reminderJob'
import { findOrCreateUser, grantStaffRole, type UserRow } from '@/models/userModel'
import { getToday, type Services } from '@/services'

import { DEMO_CARS, DEMO_PRICING, type DemoCar } from '../../demoCars'
import { TEST_LOGINS } from '../../testLogins'
import { getAppearanceKey, saveDemoPhotos } from './demoPhotos'

type Caller = <Name extends EndpointName>(name: Name, request: RequestOf<Name>) => Promise<ResponseOf<Name>>

const DEMO_APPLICANT = { fullName: 'Demo Customer', phone: '91234567', nationalId: '00000123', consent: true }

const DEMO_REVIEWS = [
  { rating: 5, text: 'Sample review: the monthly figure in my contract was the one in the calculator.' },
  { rating: 4, text: 'تقييم تجريبي: الرسوم واضحة من البداية، وتواصل معي الفريق في اليوم نفسه.' },
  { rating: 5, text: 'Sample review: an alert told me about the car on the day it was listed.' },
]

/** Seeding goes through the real controllers, so demo data obeys every rule. */
const createCaller =
  (services: Services, { id, role }: UserRow): Caller =>
  (name, request) =>
    controllers[name](
      { ...services, language: 'en', getClientAddress: () => '', session: { userId: id, role, tokenHash: '' } },
      parseRequest(endpoints[name].input, request),
    )

const submitApplication = async (callAsCustomer: Caller, car: Car, terms: Terms): Promise<Application> => {
  const pricing = decodePricing(await callAsCustomer('getPricing', {}))
  const quote = encodeQuote(createQuote(decodeCarCosts(car), pricing, terms))
  return callAsCustomer('createApplication', { ...DEMO_APPLICANT, ...quote, carId: car.id })
}

/** Leaves a contract with three paid installments, one late one and the rest upcoming. */
const seedContract = async (services: Services, staff: UserRow, customer: UserRow, car: Car): Promise<void> => {
  const createCallerOn = (date: string, user: UserRow): Caller =>
    createCaller({ ...services, clock: { now: () => new Date(`${date}T06:00:00Z`) } }, user)
  const startDate = addCalendarMonths(addCalendarDays(getToday(services.clock), -6), -4)
  const callAsStaff = createCallerOn(startDate, staff)

  const terms: Terms = { method: 'installments', downPayment: 1_500_000, months: 24 }
  const { id } = await submitApplication(createCallerOn(addCalendarDays(startDate, -2), customer), car, terms)
  for (const status of ['contacted', 'under_review', 'approved'] as const) {
    await callAsStaff('changeApplicationStatus', { id, status })
  }
  const contract = await callAsStaff('createContract', { applicationId: id, startDate })
  for (const { amountOMR, dueDate, seq } of contract.installments.slice(0, 3)) {
    await createCallerOn(dueDate, staff)('recordPayment', { id: contract.id, amountOMR, reference: `DEMO-${seq}` })
  }
  await createCaller(services, customer)('markNotificationsRead', {})
  await sendReminders(services)
}

export const seedDemoData = async (services: Services): Promise<void> => {
  const { database } = services
  const staff = await grantStaffRole(database, TEST_LOGINS.staff)
  const customer = await findOrCreateUser(database, TEST_LOGINS.customer)
  const callAsStaff = createCaller(services, staff)
  const callAsCustomer = createCaller(services, customer)

  await callAsStaff('savePricing', {
    ...DEMO_PRICING,
    contactPhone: '24000000',
    paymentInstructionsEn: 'Pay at the showroom or by bank transfer, quoting your application number.',
    paymentInstructionsAr: 'ادفع في المعرض أو بتحويل بنكي مع ذكر رقم طلبك.',
  })

  const photoUrlsByAppearance = await saveDemoPhotos(services)
  const publishCar = (car: DemoCar): Promise<Car> =>
    callAsStaff('createCar', { ...car, photoUrls: photoUrlsByAppearance.get(getAppearanceKey(car)) })
  const cars: Car[] = []
  for (const car of DEMO_CARS.toReversed()) {
    cars.push(await publishCar(car))
  }

  const soldCar = await publishCar({ ...requireFound(DEMO_CARS.find(({ model }) => model === 'Altima')), year: 2020 })
  await seedContract(services, staff, customer, soldCar)
  const leaseTerms: Terms = { method: 'lease_to_own', downPayment: 1_000_000, months: 60 }
  const { id } = await submitApplication(callAsCustomer, requireFound(cars[1]), leaseTerms)
  await callAsStaff('changeApplicationStatus', { id, status: 'contacted' })

  await callAsCustomer('createAlert', {
    make: 'Nissan',
    model: 'Patrol',
    yearFrom: 2021,
    yearTo: 2024,
    maxPriceOMR: '18000',
    fuel: 'petrol',
    active: false,
  })
  await callAsCustomer('createAlert', { make: 'Toyota', yearFrom: 2020, maxPriceOMR: '7000' })

  for (const [index, review] of DEMO_REVIEWS.entries()) {
    const reviewer = await findOrCreateUser(database, `reviewer${index + 1}@example.test`)
    await createCaller(services, reviewer)('saveMyReview', review)
  }
}
