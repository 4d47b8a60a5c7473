import { millisecondsInMinute } from 'date-fns/constants'
import { calculateDistanceMeters } from '@/src/utils/geography'

export const PING_INTERVAL_MS = 5 * millisecondsInMinute
/** Without a ping for this long, a pin is stale and a route has a gap. */
export const STALE_AGE_MS = 15 * millisecondsInMinute

const PING_DISTANCE_METERS = 200
const MAX_BATCH_SIZE = 500

function isPingDue(fix, previousPing) {
  if (!previousPing) return true
  const elapsedMs = Date.parse(fix.recordedAt) - Date.parse(previousPing.recordedAt)
  // A jump within a fix's own uncertainty is noise, not movement.
  const minDistance = Math.max(PING_DISTANCE_METERS, fix.accuracy ?? 0)
  const hasMoved = calculateDistanceMeters(previousPing, fix) >= minDistance
  return elapsedMs >= PING_INTERVAL_MS || (elapsedMs > 0 && hasMoved)
}

/** Keeps each of `fixes` that is 5 minutes or 200 m away from the ping before it. */
export function selectPings(fixes, lastPing) {
  const pings = []
  for (const fix of fixes) {
    if (isPingDue(fix, pings.at(-1) ?? lastPing)) pings.push(fix)
  }
  return pings
}

/** Adds `ping` to the shift's newest waiting batch, so that hours offline need few requests. */
export function enqueuePing(outbox, { ping, shiftId, generateId }) {
  const batch = outbox
    .listItems()
    .findLast((item) => item.kind === 'pings' && item.dependsOn === shiftId && !item.error)
  if (batch && batch.payload.pings.length < MAX_BATCH_SIZE) {
    outbox.enqueue({ ...batch, payload: { pings: [...batch.payload.pings, ping] } })
  } else {
    // The server drops pings that arrive before the clock-in, whose outbox id is the shift's id.
    const payload = { pings: [ping] }
    outbox.enqueue({ id: generateId(), kind: 'pings', dependsOn: shiftId, payload })
  }
}
