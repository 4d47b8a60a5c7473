const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000
// A busy chain posts several documents a second. Screens refetch at most this often.
const BATCH_INTERVAL_MS = 1500
const INVALID_TOKEN_CLOSE_CODE = 4401

/**
 * Keeps the /events WebSocket open, and returns the function that closes it.
 *
 * `onChange(entities)` gets the batched changes. `onGap()` is called when events may have been
 * missed: after a reconnect, and when the server refuses the token.
 */
export function openLiveConnection({ apiUrl, openWebSocket, token, onChange, onGap }) {
  const changedEntities = new Set()
  let failureCount = 0
  let socket, retryTimeoutId, batchTimeoutId

  function flushChanges() {
    onChange([...changedEntities])
    changedEntities.clear()
  }

  function handleMessage({ data }) {
    const { entity } = JSON.parse(data)
    if (entity === 'ready') {
      if (failureCount > 0) onGap()
      failureCount = 0
      return
    }
    if (changedEntities.size === 0) batchTimeoutId = setTimeout(flushChanges, BATCH_INTERVAL_MS)
    changedEntities.add(entity)
  }

  function handleClose({ code }) {
    if (code === INVALID_TOKEN_CLOSE_CODE) {
      onGap()
      return
    }
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS)
    failureCount += 1
    retryTimeoutId = setTimeout(connectSocket, delayMs)
  }

  function connectSocket() {
    socket = openWebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`)
    socket.onopen = () => socket.send(JSON.stringify({ token }))
    socket.onmessage = handleMessage
    socket.onclose = handleClose
  }

  connectSocket()
  return function closeConnection() {
    clearTimeout(retryTimeoutId)
    clearTimeout(batchTimeoutId)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }
}
