import members from '../fake-api/fixtures/members.json'
import { getRecord } from '../fake-api/resources'
import { addAttendanceRecord, addCompensationEntry } from '../fake-api/routes/staff'
import { renderApp } from './renderApp'

export const findMember = (role) => members.reply.items.find(({ email }) => email.startsWith(role))

export const AGENT = findMember('agent')

export const MANAGER = findMember('manager')

export const AUTO_CLOSED_RECORD = {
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
  memberId: AGENT.id,
  recordedAt: `2027-03-15T${time}:00Z`,
  latitude,
  longitude: -2.595,
  accuracy: 10,
}))

/** The agent is clocked in, is owed 120.00, and has one flagged shift and one bonus. */
export function renderWithStaff(url, options) {
  function arrange({ api: { state } }) {
    const bonus = { type: 'earned', amount: '75.00', date: '2027-03-14', createdBy: MANAGER.id }
    getRecord(state.members, AGENT.id).balance = '120.00'
    addAttendanceRecord(state, AGENT, AUTO_CLOSED_RECORD)
    addAttendanceRecord(state, AGENT, { clockIn: '2027-03-15T09:24:00Z' })
    addCompensationEntry(state, AGENT, bonus)
    state.pings = [...PINGS]
  }
  return renderApp(url, { arrange, ...options })
}
