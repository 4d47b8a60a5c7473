import { ApiError } from '@/src/api/ApiError'
import { OUTBOX_KINDS } from './outboxKinds'

export const OUTBOX_KEY = 'outbox'

/**
 * A member's durable queue of unsent requests.
 *
 * An item is `{ id, kind, payload, dependsOn?, createdAt, error? }`. It is stored before it is
 * sent and removed once the server confirms it. A refused item keeps its `error` and holds back
 * only the items whose `dependsOn` is its id.
 */
export function createOutbox({ api, storage, onSynced }) {
  let lastFlush = Promise.resolve()

  const listItems = () => storage.read(OUTBOX_KEY) ?? []
  const findItem = (id) => listItems().find((item) => item.id === id)

  // Items are compared by identity, so one that was replaced while in flight is left alone.
  function replaceItem(item, replacements) {
    const items = listItems().flatMap((other) => (other === item ? replacements : [other]))
    storage.write(OUTBOX_KEY, items)
  }

  /** Adds an item, or replaces the one with the same id in its position. */
  function enqueue(fields) {
    const item = { ...fields, createdAt: new Date().toISOString() }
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
        if (error.isTransient || error.status === 401) return
        const { status, code, details } = error
        replaceItem(item, [{ ...item, error: { status, code, details } }])
        continue
      }
      await onSynced?.(entities)
      replaceItem(item, [])
    }
  }

  /** Sends the waiting items in order, and stops at the first that gets no answer. */
  function flush() {
    lastFlush = lastFlush.then(sendItems, sendItems)
    return lastFlush
  }

  /**
   * Flushes for a user who still has the item's form open, and resolves to `{ isSynced }`. A
   * refusal is thrown for the form to show, and leaves the outbox.
   */
  async function sendNow(id) {
    await flush()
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

  return { listItems, enqueue, discard, flush, sendNow, retry }
}
