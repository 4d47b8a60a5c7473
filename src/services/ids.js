import { getRandomValues } from 'expo-crypto'
import { v7 as createUuid7 } from 'uuid'

/** Ids in time order keep new rows together in the server's indexes. */
export function generateId() {
  return createUuid7({ random: getRandomValues(new Uint8Array(16)) })
}
