import { ENDPOINT_NAMES, endpoints } from '@qist/contract'

import { setUpBackend } from '../../backend/__tests__/support/testBackend'
import { createFakeApi } from '../fakeApi'
import { runApiScenario } from '../testing/apiScenario'
import { createHttpSender } from '../testing/httpSender'

const backend = setUpBackend({ hasPricing: false })

/** Keeps the keys and drops the scalar values. */
const toShape = (value) => {
  if (Array.isArray(value)) {
    return typeof value[0] === 'object' ? [toShape(value[0])] : 'array'
  }
  if (typeof value !== 'object' || value === null) {
    return 'scalar'
  }
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, member]) => member !== undefined)
      .map(([key, member]) => [key, toShape(member)]),
  )
}

let realSteps, fakeSteps

beforeAll(async () => {
  realSteps = await runApiScenario({
    getCode: backend.outbox.findLatestCode,
    grantStaff: (authId) => backend.runQuery(`update users set role = 'staff' where auth_id = $1`, [authId]),
    sendRequest: createHttpSender(backend.url),
  })

  const { state, sendRequest } = createFakeApi()
  fakeSteps = await runApiScenario({
    getCode: (to) => state.codesByRecipient.get(to),
    grantStaff: (authId) =>
      Object.assign(
        state.users.find((user) => user.authId === authId),
        { role: 'staff' },
      ),
    sendRequest: async (name, request, token) => {
      const { data, error: { status, ...error } = {} } = await sendRequest(name, request, { token, language: 'en' })
      return data ? { status: endpoints[name].status ?? 200, body: data } : { status, body: { error } }
    },
  })
})

const listSuccessfulSteps = () => realSteps.filter(({ status }) => status < 300)

test('the scenario makes every call successfully', () => {
  expect(new Set(listSuccessfulSteps().map(({ name }) => name))).toEqual(new Set(ENDPOINT_NAMES))
})

test('each response of the backend matches its schema, with no extra field', () => {
  for (const { name, body } of listSuccessfulSteps()) {
    expect({ name, body }).toEqual({ name, body: endpoints[name].output.parse(body) })
  }
})

test('the fake gives the same statuses, error codes and shapes as the backend', () => {
  const summarizeStep = ({ name, status, body }) => ({ name, status, code: body.error?.code, shape: toShape(body) })
  expect(fakeSteps.map(summarizeStep)).toEqual(realSteps.map(summarizeStep))
})
