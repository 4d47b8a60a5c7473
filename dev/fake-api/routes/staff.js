import { millisecondsInHour } from 'date-fns/constants'
import { buildPage, getRecord } from '../resources'

export const initialState = {
  attendanceRecords: [],
  pings: [],
  compensationEntries: [],
  agentSales: { netRevenue: '0.00', saleCount: 0 },
}

function updateRecord(record, fields) {
  const { clockIn, clockOut } = Object.assign(record, fields)
  const hours = clockOut && (Date.parse(clockOut) - Date.parse(clockIn)) / millisecondsInHour
  return Object.assign(record, { date: clockIn.slice(0, 10), hours: hours?.toFixed(2) ?? null })
}

/** Adds the member's newest record. `fields` must hold `clockIn`. */
export function addAttendanceRecord(state, member, fields) {
  const defaults = {
    id: crypto.randomUUID(),
    memberId: member.id,
    posId: member.posIds[0],
    clockOut: null,
    flags: [],
    latitude: null,
    longitude: null,
    correctionReason: null,
  }
  state.attendanceRecords.unshift(updateRecord(defaults, fields))
  return state.attendanceRecords[0]
}

/** Adds the member's newest entry. `fields` must hold `type`, `amount` and `date`. */
export function addCompensationEntry(state, member, fields) {
  state.compensationEntries.unshift({
    id: crypto.randomUUID(),
    memberId: member.id,
    posId: member.posIds[0],
    method: null,
    note: null,
    sourceDocumentId: null,
    attendanceRecordId: null,
    salaryEndDate: null,
    reversedEntryId: null,
    createdBy: null,
    isReversed: false,
    ...fields,
  })
  return state.compensationEntries[0]
}

const findOpenRecord = (state, memberId) =>
  state.attendanceRecords.find((record) => record.memberId === memberId && !record.clockOut)

function listRecords({ state, query }) {
  const records = state.attendanceRecords
    .filter((record) => !query.isOpen || !record.clockOut)
    .filter((record) => !query.needsReview || (record.flags.length > 0 && !record.correctionReason))
  return buildPage(records, query)
}

function listPings({ state, query }) {
  const pings = state.pings.filter((ping) => ping.recordedAt.startsWith(query.date))
  return buildPage(pings, query)
}

function listLatestLocations({ state, query }) {
  const locations = state.members
    .filter((member) => member.trackLocation && findOpenRecord(state, member.id))
    .map(({ id: memberId, displayName }) => {
      const { posId, clockIn } = findOpenRecord(state, memberId)
      const position = state.pings.findLast((ping) => ping.memberId === memberId) ?? null
      return { memberId, displayName, posId, clockIn, position }
    })
  return buildPage(locations, query)
}

function listBalances({ state, query }) {
  const { posIds, balance } = getRecord(state.members, query.memberId)
  return buildPage(Number(balance) === 0 ? [] : [{ posId: posIds[0], balance }])
}

function createEntry({ state, body }) {
  const member = getRecord(state.members, body.memberId)
  return addCompensationEntry(state, member, { ...body, createdBy: state.member.id })
}

function reverseEntry({ state, path }) {
  const entry = getRecord(state.compensationEntries, path.id)
  const { memberId, type, amount, date, method } = entry
  entry.isReversed = true
  const body = { memberId, type, amount: `-${amount}`, date, method, reversedEntryId: entry.id }
  return createEntry({ state, body })
}

export const handlers = {
  'GET /attendance': listRecords,
  'POST /attendance/clock-in': ({ state, body: { occurredAt, ...fields } }) =>
    addAttendanceRecord(state, state.member, { ...fields, clockIn: occurredAt }),
  'POST /attendance/clock-out': ({ state, body }) =>
    updateRecord(findOpenRecord(state, state.member.id), { clockOut: body.occurredAt }),
  'GET /attendance/{id}': ({ state, path }) => getRecord(state.attendanceRecords, path.id),
  'PATCH /attendance/{id}'({ state, path, body: { reason, ...times } }) {
    const record = getRecord(state.attendanceRecords, path.id)
    return updateRecord(record, { ...times, correctionReason: reason })
  },
  'POST /locations'({ state, body }) {
    state.pings.push(...body.pings.map((ping) => ({ ...ping, memberId: state.member.id })))
    return { acceptedCount: body.pings.length, droppedCount: 0 }
  },
  'GET /locations': listPings,
  'GET /locations/latest': listLatestLocations,
  'GET /compensation': ({ state, query }) => buildPage(state.compensationEntries, query),
  'POST /compensation': createEntry,
  'GET /compensation/balances': listBalances,
  'GET /compensation/{id}': ({ state, path }) => getRecord(state.compensationEntries, path.id),
  'POST /compensation/{id}/reverse': reverseEntry,
  'GET /agent-sales': ({ state }) => state.agentSales,
}
