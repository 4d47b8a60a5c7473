import { createFakeKeyValueStore } from '@/dev/services/fakeServices'
import { getMemberStorage } from './memberStorage'
import { OPEN_SHIFT_KEY, refreshOpenShift } from './openShift'
import { OUTBOX_KEY } from './outbox'

const SHIFT = { id: 'shift-1', posId: 'pos-1', clockIn: '2027-03-15T08:00:00Z' }

let storage

beforeEach(() => {
  storage = getMemberStorage(createFakeKeyValueStore(), 'member-1')
})

function refreshWithReply(openRecords) {
  const api = { get: async () => ({ items: openRecords }) }
  return refreshOpenShift({ api, storage, memberId: 'member-1' })
}

test('adopts a shift that was started on another phone', async () => {
  expect(await refreshWithReply([SHIFT])).toEqual(SHIFT)
})

test('keeps a shift whose clock-in is waiting in the outbox', async () => {
  storage.write(OPEN_SHIFT_KEY, SHIFT)
  storage.write(OUTBOX_KEY, [{ id: SHIFT.id, kind: 'clockIn' }])

  expect(await refreshWithReply([])).toEqual(SHIFT)
})

test('drops a shift whose clock-in was refused', async () => {
  storage.write(OPEN_SHIFT_KEY, SHIFT)
  storage.write(OUTBOX_KEY, [{ id: SHIFT.id, kind: 'clockIn', error: { code: 'future_time' } }])

  expect(await refreshWithReply([])).toBeNull()
})

test('keeps a shift that starts while the request is in flight', async () => {
  const refresh = refreshWithReply([])

  storage.write(OPEN_SHIFT_KEY, SHIFT)

  expect(await refresh).toEqual(SHIFT)
})

test('applies the later of two overlapping replies', async () => {
  storage.write(OPEN_SHIFT_KEY, SHIFT)

  await Promise.all([refreshWithReply([SHIFT]), refreshWithReply([])])

  expect(storage.read(OPEN_SHIFT_KEY)).toBeNull()
})
