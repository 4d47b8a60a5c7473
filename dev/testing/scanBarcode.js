import { advanceTime, submitText } from './renderApp'

/** Scans `code` with the open fake scanner, then waits until the same code would count again. */
export async function scanBarcode(code) {
  await submitText('Type a barcode', code)
  await advanceTime(1500)
}
