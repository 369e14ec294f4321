import { APPLICANT, getBody, getOutcome, listItems } from './support/client'
import { startTestBackend } from './support/testBackend'

const AUTH_ID = 'leaving@example.test'
let backend, customer

beforeEach(async () => {
  backend = await startTestBackend()
  customer = await backend.signIn(AUTH_ID)
})
afterEach(() => backend.stop())

const requestDeletion = () => customer.post('/me/deletion').expect(202)
const purgeCustomer = () => backend.staff.post(`/staff/deletions/${customer.user.id}/purge`)
const listRequests = () => listItems(backend.staff, '/staff/deletions')

describe('a request', () => {
  test('revokes every session', async () => {
    const otherDevice = await backend.signIn(AUTH_ID)
    await requestDeletion()
    expect(await getOutcome(otherDevice.get('/me'))).toBe('401 unauthenticated')
  })

  test('cancels an approved application and releases its car', async () => {
    await backend.advanceApplication(await backend.submitApplication(customer))
    await requestDeletion()
    expect(await listItems(backend.staff, '/staff/applications')).toMatchObject([
      { status: 'cancelled', carStatus: 'available' },
    ])
  })

  test('stops alerts', async () => {
    await getBody(customer.post('/alerts', { make: 'Toyota' }))
    await requestDeletion()
    await backend.createCar()
    expect(await backend.runQuery('select from notifications')).toEqual([])
  })

  test('shows staff the days left', async () => {
    backend.setTime('2020-03-01T08:00:00Z')
    await requestDeletion()
    backend.setTime('2020-03-11T08:00:00Z')
    expect(await listRequests()).toMatchObject([{ id: customer.user.id, daysLeft: 20 }])
  })

  test('blocks new applications until it is withdrawn', async () => {
    await requestDeletion()
    await expect(backend.submitApplication(await backend.signIn(AUTH_ID))).rejects.toThrow('deletion_pending')
  })

  test('cannot be purged once withdrawn', async () => {
    await requestDeletion()
    await getBody((await backend.signIn(AUTH_ID)).delete('/me/deletion'))
    expect(await getOutcome(purgeCustomer())).toBe('409 deletion_not_requested')
  })
})

describe('the purge', () => {
  test('leaves nothing personal and keeps the amounts', async () => {
    const contract = await backend.createContract(customer, '2020-01-01', { method: 'cash' })
    const mistake = await getBody(backend.recordPayment(contract, '1'))
    await getBody(backend.staff.post(`/staff/payments/${mistake.id}/reversal`, { reason: 'PERSONAL reversal' }))
    await getBody(backend.recordPayment(contract, '7750', { reference: 'PERSONAL account' }))
    await getBody(
      backend.changeStatus(await backend.submitApplication(customer), 'cancelled', {
        reason: 'PERSONAL reason',
        staffNote: 'PERSONAL note',
      }),
    )
    await getBody(customer.put('/reviews/mine', { rating: 4, text: 'PERSONAL review' }))
    await getBody(customer.post('/alerts', { make: 'PERSONAL make' }))
    await getBody(customer.patch('/me', { pushId: 'PERSONAL device' }))
    await requestDeletion()
    await purgeCustomer().expect(204)

    const personalValues = ['PERSONAL', AUTH_ID, 'Applicant', APPLICANT.phone, '•', backend.services.dataKey.id]
    expect(await backend.dumpDatabase()).not.toMatch(new RegExp(personalValues.join('|'), 'i'))
    expect(await listItems(backend.staff, '/staff/contracts')).toMatchObject([
      { totalPayableOMR: '7750.000', status: 'completed' },
    ])
  })

  test('keeps the holder of an open contract, and asks again when it completes', async () => {
    const contract = await backend.createContract(customer, '2099-01-01')
    await requestDeletion()
    await getBody(purgeCustomer())
    expect(await listItems(backend.staff, '/staff/contracts')).toMatchObject([{ fullName: APPLICANT.fullName }])
    expect(await listRequests()).toEqual([])

    await getBody(backend.recordPayment(contract, contract.remainingOMR))
    expect(await listRequests()).toHaveLength(1)
    await getBody(purgeCustomer())
    expect(await listItems(backend.staff, '/staff/contracts')).toMatchObject([{ fullName: null }])
    expect(await listRequests()).toEqual([])
  })
})
