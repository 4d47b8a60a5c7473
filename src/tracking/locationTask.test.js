import { createFakeApi } from '@/dev/fake-api/createFakeApi'
import { addAttendanceRecord } from '@/dev/fake-api/routes/staff'
import { createFakeServices } from '@/dev/services/fakeServices'
import { checkExchange } from '@/dev/testing/apiContract'
import { getMemberStorage } from '@/src/offline/memberStorage'
import { OPEN_SHIFT_KEY } from '@/src/offline/openShift'
import { createOutbox, OUTBOX_KEY } from '@/src/offline/outbox'
import { createMemberStorage, storeSession } from '@/src/offline/storage'
import { registerLocationTask } from './locationTask'

const CLOCK_IN = '2027-03-15T08:00:00.000Z'

let api, services, agent, record, storage

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-15T12:00:00Z'), advanceTimers: true })
  api = createFakeApi({ onExchange: checkExchange })
  services = createFakeServices({ fetch: api.fetch })
  agent = api.state.member = api.state.members.find((member) => member.role === 'agent')
  record = addAttendanceRecord(api.state, agent, { clockIn: CLOCK_IN })
  storeSession(services.keyValueStore, { member: agent })
  storage = getMemberStorage(services.keyValueStore, agent.id)
  storage.write(OPEN_SHIFT_KEY, { id: record.id, clockIn: CLOCK_IN })
  registerLocationTask(services)
  await services.location.startUpdates()
})

function emitFixAt(time) {
  jest.setSystemTime(new Date(time))
  return services.location.emitFix({ recordedAt: time })
}

/** Reads the stored outbox as a restarted app would. */
const listStoredBatchSizes = () =>
  createMemberStorage(services.keyValueStore, agent.id)
    .read(OUTBOX_KEY)
    .map((item) => item.payload.pings.length)

test('uploads a fix as a ping', async () => {
  await emitFixAt('2027-03-15T12:00:00Z')

  expect(api.listRequests('POST /locations')[0].body.pings).toEqual([
    { recordedAt: '2027-03-15T12:00:00Z', latitude: 51.454, longitude: -2.595, accuracy: 10 },
  ])
})

test('sends no request for a fix that is not due', async () => {
  await emitFixAt('2027-03-15T12:00:00Z')

  await emitFixAt('2027-03-15T12:01:00Z')

  expect(api.listRequests('POST /locations')).toHaveLength(1)
})

test('ignores a cached fix from before the clock-in', async () => {
  await services.location.emitFix({ recordedAt: '2027-03-15T07:59:00Z' })

  expect(api.state.pings).toEqual([])
})

test('sends an unsynced clock-in before the pings of its shift', async () => {
  const payload = { id: record.id, occurredAt: CLOCK_IN }
  createOutbox({ storage }).enqueue({ id: record.id, kind: 'clockIn', payload })
  api.disconnectRoute('POST /attendance/clock-in')

  await services.location.emitFix()

  expect(api.listRequests('POST /attendance/clock-in')).toHaveLength(1)
  expect(api.listRequests('POST /locations')).toEqual([])
})

describe('without a connection', () => {
  beforeEach(() => {
    api.disconnectRoute('POST /locations')
    api.disconnectRoute('GET /auth/session')
  })

  test('keeps running', async () => {
    await services.location.emitFix()

    expect(services.location.state.isRunning).toBe(true)
  })

  test('stores a ping in a new batch once a batch holds 500', async () => {
    const pings = Array(500).fill({ recordedAt: CLOCK_IN, latitude: 51, longitude: 0 })
    const batch = { id: 'full-batch', kind: 'pings', dependsOn: record.id, payload: { pings } }
    createOutbox({ storage }).enqueue(batch)

    await services.location.emitFix()

    expect(listStoredBatchSizes()).toEqual([500, 1])
  })

  test('uploads the stored pings in one request once it returns', async () => {
    await emitFixAt('2027-03-15T12:00:00Z')
    await emitFixAt('2027-03-15T12:05:00Z')
    api.restoreRoute('POST /locations')

    await emitFixAt('2027-03-15T12:10:00Z')

    expect(api.getLastRequest('POST /locations').body.pings).toHaveLength(3)
    expect(listStoredBatchSizes()).toEqual([])
  })
})

test.each([
  ['a clock-out', () => storage.write(OPEN_SHIFT_KEY, null)],
  ['a sign-out', () => storeSession(services.keyValueStore, null)],
  ['16 hours', () => jest.setSystemTime(new Date('2027-03-16T00:00:00Z'))],
  [
    'the setting is withdrawn',
    () => storeSession(services.keyValueStore, { member: { ...agent, trackLocation: false } }),
  ],
])('stops without recording after %s', async (_, arrange) => {
  arrange()

  await services.location.emitFix()

  expect(services.location.state.isRunning).toBe(false)
  expect(api.state.pings).toEqual([])
})

test.each([
  ['closed the shift', () => Object.assign(record, { clockOut: '2027-03-15T11:00:00Z' })],
  ['withdrawn the setting', () => Object.assign(agent, { trackLocation: false })],
  ['revoked the token', () => api.refuseRoute('GET /auth/session', 401, 'invalid_token')],
])('stops at the next ping once the server has %s', async (_, arrange) => {
  arrange()

  await services.location.emitFix()

  expect(services.location.state.isRunning).toBe(false)
})
