import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { scanner } from './scanner'

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}))

test.each([true, false])('resolves the permission request to granted=%p', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted })

  await expect(scanner.requestPermission()).resolves.toBe(granted)
})

test('reports the text of a scanned barcode', () => {
  const onScan = jest.fn()
  render(<scanner.Viewfinder onScan={onScan} />)

  fireEvent(screen.root, 'barcodeScanned', { type: 'ean13', data: '4006381333931' })

  expect(onScan).toHaveBeenCalledWith('4006381333931')
})
