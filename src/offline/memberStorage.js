import { createObservableStorage } from './observableStorage'
import { createMemberStorage } from './storage'

const storagesByStore = new WeakMap()

/**
 * Returns the member's one observable storage. The screens and the background location task must
 * share it, or each would overwrite the other's changes to the outbox.
 */
export function getMemberStorage(keyValueStore, memberId) {
  const storages = storagesByStore.get(keyValueStore) ?? {}
  storages[memberId] ??= createObservableStorage(createMemberStorage(keyValueStore, memberId))
  storagesByStore.set(keyValueStore, storages)
  return storages[memberId]
}
