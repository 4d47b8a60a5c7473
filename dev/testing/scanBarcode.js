import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, typeText } from './renderApp'

/** Scans `code` with the open fake scanner, then waits until the same code would count again. */
export async function scanBarcode(code) {
  await typeText('Type a barcode', code)
  fireEvent(screen.getByLabelText('Type a barcode'), 'submitEditing')
  await advanceTime(1500)
}
