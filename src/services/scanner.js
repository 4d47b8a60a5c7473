import { Camera, CameraView } from 'expo-camera'

const BARCODE_SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
}

/** Calls `onScan(barcode)` for every camera frame that shows a barcode. */
function Viewfinder({ onScan, style }) {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  )
}

export const scanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
}
