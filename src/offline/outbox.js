import { ApiError } from '@/src/api/ApiError'
import { waitWithTimeout } from '@/src/utils/promises'
import { OUTBOX_KINDS } from './outboxKinds'

export const OUTBOX_KEY = 'outbox'

const MAX_WAIT_MS = 5000
// An outage gives no reply or 502 to 504. An item that keeps getting 500 would block the queue.
const MAX_SERVER_ERROR_COUNT = 3

// The screens and the background location task each have an outbox over the member's storage.
// Sharing the last flush keeps them from sending the same item concurrently.
const lastFlushesByStorage = new WeakMap()

function recordFailure(item, { status, code, details, isTransient }) {
  const serverErrorCount = (item.serverErrorCount ?? 0) + Number(status === 500)
  const isRetried = (isTransient || status === 401) && serverErrorCount < MAX_SERVER_ERROR_COUNT
  return isRetried
    ? { ...item, isDelayed: true, serverErrorCount }
    : { ...item, error: { status, code, details } }
}

/**
 * A member's durable queue of unsent requests.
 *
 * An item is `{ id, kind, payload, dependsOn?, createdAt, isDelayed?, error? }`. It is stored
 * before it is sent and removed once the server confirms it. It `isDelayed` after an attempt that
 * got no answer. A refused item keeps its `error` and holds back only the items whose `dependsOn`
 * is its id.
 */
export function createOutbox({ api, storage, onSynced }) {
  const listItems = () => storage.read(OUTBOX_KEY) ?? []
  const findItem = (id) => listItems().find((item) => item.id === id)

  // Items are compared by identity, so one that was replaced while in flight is left alone.
  function replaceItem(item, replacements) {
    const items = listItems().flatMap((other) => (other === item ? replacements : [other]))
    storage.write(OUTBOX_KEY, items)
  }

  /** Adds an item, or replaces the one with the same id in its position. */
  function enqueue(fields) {
    const item = { createdAt: new Date().toISOString(), ...fields }
    const existingItem = findItem(item.id)
    if (existingItem) replaceItem(existingItem, [item])
    else storage.write(OUTBOX_KEY, [...listItems(), item])
  }

  function discard(id) {
    const item = findItem(id)
    if (item) replaceItem(item, [])
  }

  const findSendableItem = () =>
    listItems().find((item) => !item.error && !findItem(item.dependsOn))

  async function sendItems() {
    for (let item = findSendableItem(); item; item = findSendableItem()) {
      const { send, entities } = OUTBOX_KINDS[item.kind]
      try {
        await send({ api, storage }, item.payload)
      } catch (error) {
        if (!(error instanceof ApiError)) throw error
        const failedItem = recordFailure(item, error)
        replaceItem(item, [failedItem])
        if (failedItem.error) continue
        return
      }
      // Screens show the item until the refetched data includes it. A refetch pauses for as long as
      // the phone is offline, so the wait needs a timeout.
      await waitWithTimeout(onSynced?.(entities), MAX_WAIT_MS)
      replaceItem(item, [])
    }
  }

  /** Sends the waiting items in order, and stops at the first that gets no answer. */
  function flush() {
    const lastFlush = lastFlushesByStorage.get(storage) ?? Promise.resolve()
    const nextFlush = lastFlush.then(sendItems, sendItems)
    lastFlushesByStorage.set(storage, nextFlush)
    return nextFlush
  }

  /**
   * Flushes for a user who still has the item's form open, and resolves to `{ isSynced }`. On a
   * slow network it resolves early and the item stays queued. A refusal is thrown for the form to
   * show, and leaves the outbox.
   */
  async function sendNow(id) {
    await waitWithTimeout(flush(), MAX_WAIT_MS)
    const item = findItem(id)
    if (!item?.error) return { isSynced: !item }
    discard(id)
    throw new ApiError(item.error)
  }

  function retry(id) {
    const item = findItem(id)
    replaceItem(item, [{ ...item, error: undefined }])
    return flush()
  }

  return { listItems, findItem, enqueue, discard, flush, sendNow, retry }
}
