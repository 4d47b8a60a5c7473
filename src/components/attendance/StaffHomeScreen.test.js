import { act, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { addAttendanceRecord, addCompensationEntry } from '@/dev/fake-api/routes/staff'
import { advanceTime, pressButton, renderApp, setIsOnline } from '@/dev/testing/renderApp'

const SHARING_NOTICE = 'Your location is being shared'
const OPEN_RECORD = { clockIn: '2027-03-15T09:24:00Z' }

/** `records` are oldest first. `locationState` overrides the state of the fake location service. */
function renderHome(role, { records = [], locationState, arrange } = {}) {
  return renderApp('/', {
    role,
    arrange({ api, services }) {
      const member = api.state.members.find(({ email }) => email === `${role}@example.com`)
      records.forEach((fields) => addAttendanceRecord(api.state, member, fields))
      Object.assign(services.location.state, locationState)
      arrange?.({ api, services, member })
    },
  })
}

/** The jump in time makes the cached queries stale, so that they refetch. */
async function reopenAppAt(time) {
  jest.setSystemTime(new Date(time))
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener)
  for (const appState of ['background', 'active']) {
    await act(async () => listeners.forEach((listener) => listener(appState)))
  }
  await advanceTime(100)
}

beforeEach(() => AppState.addEventListener.mockClear())

describe('the clock', () => {
  test('adds the open shift to the finished shifts of today', async () => {
    const yesterdayRecord = { clockIn: '2027-03-14T06:00:00Z', clockOut: '2027-03-14T09:00:00Z' }
    const todayRecord = { clockIn: '2027-03-15T06:00:00Z', clockOut: '2027-03-15T07:00:00Z' }

    await renderHome('employee', { records: [yesterdayRecord, todayRecord, OPEN_RECORD] })

    expect(await screen.findByText('3h 36m')).toBeOnTheScreen()
  })

  test('clocks an untracked employee in without a position', async () => {
    const { api } = await renderHome('employee')

    await pressButton('Clock in')

    expect(screen.getByText('Clocked in at 12:00')).toBeOnTheScreen()
    expect(api.state.attendanceRecords).toMatchObject([{ latitude: null }])
  })

  test('sends an offline shift with its real times once the connection returns', async () => {
    const { api, services } = await renderHome('employee')
    await setIsOnline(services, false)
    await pressButton('Clock in')
    jest.setSystemTime(new Date('2027-03-15T14:00:00Z'))
    await pressButton('Clock out')
    jest.setSystemTime(new Date('2027-03-15T18:00:00Z'))

    await setIsOnline(services, true)

    expect(api.state.attendanceRecords).toMatchObject([{ hours: '2.00' }])
  })

  test('stays clocked in after a restart without a connection', async () => {
    const { services, unmount } = await renderHome('employee')
    await setIsOnline(services, false)
    await pressButton('Clock in')
    unmount()

    const { connectivity, keyValueStore } = services
    await renderApp('/', { role: 'employee', connectivity, keyValueStore: { ...keyValueStore } })

    expect(await screen.findByText('Clocked in at 12:00')).toBeOnTheScreen()
  })

  test('shows the reason and stays clocked out when the server refuses', async () => {
    const { api } = await renderHome('employee')
    api.refuseRoute('POST /attendance/clock-in', 422, 'future_time', { field: 'occurredAt' })

    await pressButton('Clock in')

    expect(screen.getByText(/This phone’s clock is ahead/)).toBeOnTheScreen()
    expect(screen.getByText('Not clocked in')).toBeOnTheScreen()
  })

  test('asks before ending a shift of less than a minute', async () => {
    await renderHome('employee')
    await pressButton('Clock in')

    await pressButton('Clock out')

    expect(screen.getByText('Clock out already?')).toBeOnTheScreen()
  })
})

describe('an agent’s clock-in', () => {
  test('explains location sharing before the system asks', async () => {
    const { services } = await renderHome('agent', { locationState: { permission: 'prompt' } })

    await pressButton('Clock in')

    expect(screen.getByText('Share your location at work')).toBeOnTheScreen()
    expect(services.location.state.permission).toBe('prompt')
  })

  test.each([
    ['granted', 51.454],
    ['denied', null],
  ])('with the permission %s has the latitude %s', async (requestedPermission, latitude) => {
    const locationState = { permission: 'prompt', requestedPermission }
    const { api } = await renderHome('agent', { locationState })
    await pressButton('Clock in')

    await pressButton('Continue')

    expect(api.state.attendanceRecords).toMatchObject([{ latitude }])
  })

  test('is saved without a position when no fix arrives within 5 seconds', async () => {
    const { api, services } = await renderHome('agent')
    services.location.getCurrentFix = () => new Promise(() => {})

    await pressButton('Clock in')
    await advanceTime(5000)

    expect(api.state.attendanceRecords).toMatchObject([{ latitude: null }])
  })
})

describe('tracking', () => {
  async function renderTrackedShift() {
    const view = await renderHome('agent', { records: [OPEN_RECORD] })
    await screen.findByText(SHARING_NOTICE)
    return view
  }

  test('starts with a notice at clock-in', async () => {
    const { services } = await renderHome('agent')

    await pressButton('Clock in')

    expect(screen.getByText(SHARING_NOTICE)).toBeOnTheScreen()
    expect(services.location.state.isRunning).toBe(true)
  })

  test('does not start for an untracked member', async () => {
    const { services } = await renderHome('employee')

    await pressButton('Clock in')

    expect(services.location.state.isRunning).toBe(false)
  })

  test('resumes when the app opens during a shift', async () => {
    const { services } = await renderTrackedShift()

    expect(services.location.state.isRunning).toBe(true)
  })

  test.each([
    ['the permission is given', { permission: 'denied' }, { permission: 'granted' }],
    ['location is switched on', { isSwitchedOn: false }, { isSwitchedOn: true }],
  ])('resumes after %s in the phone’s settings', async (_, locationState, changedState) => {
    const { services } = await renderHome('agent', { records: [OPEN_RECORD], locationState })
    await screen.findByText('Your location isn’t being shared')
    Object.assign(services.location.state, changedState)

    await reopenAppAt('2027-03-15T12:01:00Z')

    expect(screen.getByText(SHARING_NOTICE)).toBeOnTheScreen()
  })

  test('stops at a clock-out without a connection', async () => {
    const { services } = await renderTrackedShift()
    await setIsOnline(services, false)

    await pressButton('Clock out')

    expect(services.location.state.isRunning).toBe(false)
  })

  test('stops 16 hours after the clock-in', async () => {
    const { services } = await renderTrackedShift()

    jest.setSystemTime(new Date('2027-03-16T01:24:00Z'))
    await advanceTime(10_000)

    expect(services.location.state.isRunning).toBe(false)
  })

  test('stops at sign-out', async () => {
    const { services } = await renderTrackedShift()
    await pressButton('Me', /button|tab/)
    await pressButton(/Jonas Berg/)

    await pressButton('Sign out')

    expect(services.location.state.isRunning).toBe(false)
  })

  test('stops when the setting is withdrawn', async () => {
    const { api, services } = await renderTrackedShift()
    api.state.member.trackLocation = false

    await reopenAppAt('2027-03-15T12:01:00Z')

    expect(services.location.state.isRunning).toBe(false)
  })

  test('stops when a manager has closed the shift', async () => {
    const { api, services } = await renderTrackedShift()
    api.state.attendanceRecords[0].clockOut = '2027-03-15T12:00:00Z'

    await reopenAppAt('2027-03-15T12:01:00Z')

    expect(services.location.state.isRunning).toBe(false)
  })
})

test('shows an agent their sales of today', async () => {
  const agentSales = { netRevenue: '642.10', saleCount: 5 }

  await renderHome('agent', { arrange: ({ api }) => Object.assign(api.state, { agentSales }) })

  expect(await screen.findByText('$642.10')).toBeOnTheScreen()
})

test('counts the drafts that an agent still has to post', async () => {
  function arrange({ api }) {
    const documents = api.state.documents.slice(0, 2)
    api.state.documents = documents.map((document) => ({ ...document, status: 'draft' }))
  }

  await renderHome('agent', { arrange })

  expect(await screen.findByText('2 drafts still to post')).toBeOnTheScreen()
})

test('lists an advance on Me as a deduction', async () => {
  const advance = { type: 'advance', amount: '40.00', date: '2027-03-15', method: 'cash' }
  const arrange = ({ api, member }) => addCompensationEntry(api.state, member, advance)
  await renderHome('employee', { arrange })
  await pressButton('Me', /button|tab/)

  await pressButton('Pay', 'tab')

  expect(await screen.findByText('−$40.00')).toBeOnTheScreen()
})
