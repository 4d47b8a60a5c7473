/** A socket that stays silent until a test calls its `onopen`, `onmessage` or `onclose`. */
export function openFakeWebSocket(url) {
  const sentMessages = []
  return { url, sentMessages, send: (message) => sentMessages.push(message), close() {} }
}
