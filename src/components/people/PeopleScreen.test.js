import { fireEvent, screen } from '@testing-library/react-native'
import members from '@/dev/fake-api/fixtures/members.json'
import { getRecord } from '@/dev/fake-api/resources'
import { addAttendanceRecord, addCompensationEntry } from '@/dev/fake-api/routes/staff'
import { fakeMap } from '@/dev/services/fakeMap'
import { advanceTime, pressButton, renderApp, typeText } from '@/dev/testing/renderApp'

const findMember = (role) => members.reply.items.find(({ email }) => email.startsWith(role))
const agent = findMember('agent')
const manager = findMember('manager')

const AUTO_CLOSED_RECORD = {
  id: '7b0a3c1e-52f4-4c58-9d55-0e8f6a1b2c3d',
  clockIn: '2027-03-13T06:00:30Z',
  clockOut: '2027-03-13T22:00:30Z',
  flags: ['auto_closed'],
}
const PINGS = [
  ['11:00', 51.45],
  ['11:05', 51.45],
  ['11:10', 51.46],
  ['11:50', 51.47],
].map(([time, latitude]) => ({
  memberId: agent.id,
  recordedAt: `2027-03-15T${time}:00Z`,
  latitude,
  longitude: -2.595,
  accuracy: 10,
}))
const unavailableMap = { ...fakeMap, isAvailable: () => false }

/** The agent is clocked in, is owed 120.00, and has one flagged shift and one bonus. */
function renderTeam(url, options) {
  function arrange({ api: { state } }) {
    const bonus = { type: 'earned', amount: '75.00', date: '2027-03-14', createdBy: manager.id }
    getRecord(state.members, agent.id).balance = '120.00'
    addAttendanceRecord(state, agent, AUTO_CLOSED_RECORD)
    addAttendanceRecord(state, agent, { clockIn: '2027-03-15T09:24:00Z' })
    addCompensationEntry(state, agent, bonus)
    state.pings = [...PINGS]
  }
  return renderApp(url, { arrange, ...options })
}

const listBodies = (api, route) => api.listRequests(route).map((request) => request.body)

describe('the staff list', () => {
  test('puts the members who are clocked in first', async () => {
    await renderTeam('/people')

    const names = await screen.findAllByText(/^(Amara Okafor|Jonas Berg)$/)

    expect(names.map((name) => name.props.children)).toEqual(['Jonas Berg', 'Amara Okafor'])
  })

  test('filters by name', async () => {
    await renderTeam('/people')

    await typeText('Search by name', 'elena')

    expect(screen.getByText('Elena Rossi')).toBeOnTheScreen()
    expect(screen.queryByText('Jonas Berg')).toBeNull()
  })

  test('shows an error instead of a wrong presence when attendance fails to load', async () => {
    const arrange = ({ api }) => api.disconnectRoute('GET /attendance')

    await renderApp('/people', { arrange })

    expect(await screen.findByText('This didn’t load')).toBeOnTheScreen()
  })
})

describe('a flagged shift', () => {
  const correctionUrl = `/staff/correct?id=${AUTO_CLOSED_RECORD.id}`

  async function submitEndTime(time) {
    await pressButton('End time: 22:00')
    await typeText('Typed time', time)
    await pressButton('Done')
    await typeText('Reason', 'Forgot')
    await pressButton('Save correction')
  }

  test('leaves the review list once it is approved', async () => {
    await renderTeam('/staff/review')
    await pressButton(/Auto-closed/)

    await pressButton('Approve')

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen()
  })

  test('is corrected with only the time that changed', async () => {
    const { api } = await renderTeam(correctionUrl)

    await submitEndTime('14:30')

    expect(listBodies(api, 'PATCH /attendance/{id}')).toEqual([
      { clockOut: '2027-03-13T14:30:00.000Z', reason: 'Forgot' },
    ])
  })

  test('keeps its correction form when the server refuses the times', async () => {
    const { api } = await renderTeam(correctionUrl)
    api.refuseRoute('PATCH /attendance/{id}', 409, 'attendance_overlap')

    await submitEndTime('23:30')

    expect(screen.getByText('These times overlap another shift.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Forgot')
  })
})

describe('pay', () => {
  test('records an advance with its method', async () => {
    const { api } = await renderTeam(`/staff/pay?memberId=${agent.id}`)
    await pressButton('Advance', 'tab')
    await typeText('Amount', '40')

    await pressButton('Record advance')

    expect(listBodies(api, 'POST /compensation')).toMatchObject([
      { type: 'advance', amount: '40', method: 'cash', date: '2027-03-15' },
    ])
  })

  test('records a bonus without a method', async () => {
    const { api } = await renderTeam(`/staff/pay?memberId=${agent.id}`)
    await pressButton('Bonus', 'tab')
    await typeText('Amount', '25')

    await pressButton('Add bonus')

    expect(api.state.compensationEntries[0]).toMatchObject({ amount: '25', method: null })
  })

  test('lists flagged shifts before a settlement', async () => {
    await renderTeam(`/staff/settle?memberId=${agent.id}`)

    expect(await screen.findByText('Auto-closed')).toBeOnTheScreen()
  })

  test('repeats a settlement with the same id after a lost reply', async () => {
    const { api } = await renderTeam(`/staff/settle?memberId=${agent.id}`)
    api.disconnectRoute('POST /compensation')
    await pressButton('Pay $120.00')

    await pressButton('Pay $120.00')

    const [firstBody, secondBody] = listBodies(api, 'POST /compensation')
    expect(secondBody).toMatchObject({ id: firstBody.id, type: 'paid', amount: '120.00' })
  })

  test('reverses a bonus after a confirmation', async () => {
    await renderTeam(`/staff/${agent.id}`)
    await pressButton('Pay', 'tab')
    await pressButton(/Bonus/)
    await pressButton('Reverse this entry')

    await pressButton('Reverse')

    expect(await screen.findByText('Bonus reversed')).toBeOnTheScreen()
  })

  test('starts a new type of pay today', async () => {
    const { api } = await renderTeam(`/staff/${findMember('employee').id}`)
    await pressButton(/an hour/)
    await pressButton('Monthly', 'tab')
    await typeText('Salary per month', '2100')

    await pressButton('Save')

    expect(listBodies(api, 'PATCH /members/{id}')).toEqual([
      { payType: 'monthly', payRate: '2100', payStartDate: '2027-03-15', commissionPercent: '0' },
    ])
  })

  test('offers managers no way to pay themselves', async () => {
    await renderTeam(`/staff/${manager.id}`, { role: 'manager' })

    await screen.findByText('My balance')

    expect(screen.queryByText('Record pay')).toBeNull()
  })
})

describe('the live map', () => {
  test('labels a pin with the age of its ping', async () => {
    await renderTeam('/staff/map')

    expect(await screen.findByLabelText('Jonas Berg, 10m ago')).toBeOnTheScreen()
  })

  test('marks a member as stale after 15 minutes without a ping', async () => {
    await renderTeam('/staff/map')
    await screen.findByText('Live')

    jest.setSystemTime(new Date('2027-03-15T12:05:00Z'))
    await advanceTime(10_000)

    expect(screen.getByText('Stale')).toBeOnTheScreen()
  })

  test('shows the list alone where no map is available', async () => {
    await renderTeam('/staff/map', { map: unavailableMap })

    expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen()
    expect(screen.queryByTestId('map')).toBeNull()
  })
})

describe('playback', () => {
  const routeUrl = `/staff/route?memberId=${agent.id}`

  test('plays from the first ping', async () => {
    await renderTeam(routeUrl)

    await pressButton('Play')
    await advanceTime(12_100)

    expect(screen.getByText('11:25')).toBeOnTheScreen()
  })

  test('steps back 5 minutes for a screen reader', async () => {
    await renderTeam(routeUrl)
    const scrubber = await screen.findByLabelText('Time of day')

    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } })

    expect(screen.getByText('11:45')).toBeOnTheScreen()
  })

  test('says so when the chosen day has no route', async () => {
    await renderTeam(routeUrl)

    await pressButton('Previous day')

    expect(await screen.findByText('No route on this day')).toBeOnTheScreen()
  })

  test('shows the timeline with its gap where no map is available', async () => {
    await renderTeam(routeUrl, { map: unavailableMap })

    expect(await screen.findByText('No location')).toBeOnTheScreen()
    expect(screen.queryByTestId('map')).toBeNull()
  })
})
