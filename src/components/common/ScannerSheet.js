import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'
import { radius } from '@/src/config/theme'
import { useServices } from '@/src/context/ServicesContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { findProductByCode } from '@/src/utils/search'
import { Banner } from './Banner'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Sheet } from './Sheet'

// The camera reports a code on every frame. It counts again only after this long out of view.
const RESCAN_DELAY_MS = 1200

/** Calls `onScan(product)` for each of `products` that the camera sees, until it is closed. */
export function ScannerSheet({ products, onScan, ...sheetProps }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const [banner, setBanner] = useState()

  function lookUpCode(code) {
    const product = findProductByCode(products, code)
    if (!product) {
      haptics.signalError()
      setBanner({ tone: 'danger', message: t('scanner.unknown', { code }) })
      return
    }
    haptics.signalSuccess()
    setBanner({ tone: 'success', message: t('scanner.found', { name: product.name }) })
    onScan(product)
  }

  return <BarcodeSheet banner={banner} onScan={lookUpCode} {...sheetProps} />
}

/** Calls `onScan(code)` for each barcode that the camera sees. `children` go below the camera. */
export function BarcodeSheet({ banner, isPaused, onScan, onClose, children }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { scanner } = useServices()
  const [isGranted, setIsGranted] = useState()
  const lastSeenTimes = useRef(new Map())
  useEffect(() => {
    scanner.requestPermission().then(setIsGranted)
  }, [scanner])

  function handleFrame(code) {
    const elapsedMs = Date.now() - (lastSeenTimes.current.get(code) ?? 0)
    lastSeenTimes.current.set(code, Date.now())
    if (elapsedMs > RESCAN_DELAY_MS && !isPaused) onScan(code)
  }

  return (
    <Sheet
      title={t('scanner.title')}
      onClose={onClose}
      footer={<Button label={t('done')} variant="secondary" onPress={onClose} />}
    >
      {isGranted === false ? (
        <EmptyState
          icon="camera-outline"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedMessage')}
          action={{ label: t('scanner.openSettings'), onPress: () => Linking.openSettings() }}
        />
      ) : (
        <>
          <View style={styles.viewfinder}>
            {isGranted && (
              <scanner.Viewfinder onScan={handleFrame} style={StyleSheet.absoluteFill} />
            )}
            <View style={styles.frame} />
          </View>
          <Banner tone="info" message={t('scanner.hint')} {...banner} />
          {children}
        </>
      )}
    </Sheet>
  )
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: {
    height: 260,
    overflow: 'hidden',
    padding: 44,
    borderRadius: radius.control,
    backgroundColor: colors.header,
  },
  frame: {
    flex: 1,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.onHeader,
    pointerEvents: 'none',
  },
}))
