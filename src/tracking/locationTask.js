import { ApiError } from '@/src/api/ApiError'
import { createApiClient } from '@/src/api/client'
import { getMemberStorage } from '@/src/offline/memberStorage'
import { isShiftRunning, OPEN_SHIFT_KEY, refreshOpenShift } from '@/src/offline/openShift'
import { createOutbox } from '@/src/offline/outbox'
import { readStoredSession } from '@/src/offline/storage'
import { enqueuePing, PING_INTERVAL_MS, selectPings } from './pings'

/** Returns `{ memberId, storage, shift }` while a tracked member is signed in and clocked in. */
function readTrackedShift(keyValueStore) {
  const member = readStoredSession(keyValueStore)?.member
  if (!member?.trackLocation) return null
  const storage = getMemberStorage(keyValueStore, member.id)
  const shift = storage.read(OPEN_SHIFT_KEY)
  return isShiftRunning(shift, Date.now()) ? { memberId: member.id, storage, shift } : null
}

/** True once the server has ended the shift, the setting or the session. False while offline. */
async function hasServerEndedTracking({ api, storage, memberId }) {
  try {
    const { member } = await api.get('/auth/session')
    return !member.trackLocation || !(await refreshOpenShift({ api, storage, memberId }))
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    return !error.isTransient
  }
}

/**
 * Defines the task that turns the phone's fixes into pings. An entry point calls it at module
 * scope. The task may run without React, so it reads storage and stops itself.
 */
export function registerLocationTask(services) {
  const { apiUrl, fetch, generateId, keyValueStore, location, tokenStore } = services
  let lastPing = null
  let lastCheckTime = 0

  async function uploadPings({ memberId, storage }) {
    const api = createApiClient({ apiUrl, fetch, token: await tokenStore.getToken() })
    await createOutbox({ api, storage }).flush()

    if (Date.now() - lastCheckTime < PING_INTERVAL_MS) return
    lastCheckTime = Date.now()
    if (await hasServerEndedTracking({ api, storage, memberId })) await location.stopUpdates()
  }

  async function handleFixes(fixes) {
    const trackedShift = readTrackedShift(keyValueStore)
    if (!trackedShift) return location.stopUpdates()

    const { storage, shift } = trackedShift
    // The first update can be a cached fix from before the clock-in.
    const isInShift = (fix) => Date.parse(fix.recordedAt) >= Date.parse(shift.clockIn)
    const previousPing = lastPing && isInShift(lastPing) ? lastPing : null
    const pings = selectPings(fixes.filter(isInShift), previousPing)
    if (pings.length === 0) return

    // Store before the first await, since the system may suspend the task at any of them.
    const outbox = createOutbox({ storage })
    pings.forEach((ping) => enqueuePing(outbox, { ping, shiftId: shift.id, generateId }))
    lastPing = pings.at(-1)
    await uploadPings(trackedShift)
  }

  location.defineTask(handleFixes)
}
