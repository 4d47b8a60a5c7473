/** Settles like `promise`, or resolves to undefined after `timeoutMs`. */
export function waitWithTimeout(promise, timeoutMs) {
  let timeoutId
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, timeoutMs)
  })
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId))
}
