import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useCatalog } from '@/src/api/catalog'
import {
  Button,
  Column,
  Divider,
  IconCircle,
  ProductPickerSheet,
  Row,
  ScannerSheet,
  Text,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'

/** The buttons that pick or scan a product, under a `message` while there are no lines. */
export function AddProductRow({ label, message, warehouseId, excludesServices, onSelect, onScan }) {
  const { t } = useTranslation('documents', { keyPrefix: 'editor' })
  const { can } = useSession()
  const { products } = useCatalog().data
  const picker = useDisclosure()
  const scanner = useDisclosure()

  function openProductForm() {
    picker.close()
    router.push('/catalog/edit/product')
  }

  return (
    <>
      {message && (
        <>
          <Column gap="sm" align="center" style={styles.message}>
            <IconCircle icon="cube-outline" tone="neutral" />
            <Text variant="detail" color="textMuted" align="center">
              {message}
            </Text>
          </Column>
          <Divider />
        </>
      )}
      <Row justify="space-between" style={styles.buttons}>
        <Button variant="link" icon="add-circle" label={label} onPress={picker.open} />
        <Button variant="link" icon="barcode-outline" label={t('scan')} onPress={scanner.open} />
      </Row>
      {picker.isOpen && (
        <ProductPickerSheet
          {...{ warehouseId, excludesServices, onSelect }}
          emptyAction={can('administer') && { label: t('addProduct'), onPress: openProductForm }}
          onClose={picker.close}
        />
      )}
      {scanner.isOpen && (
        <ScannerSheet
          products={products.filter(({ kind }) => !excludesServices || kind !== 'service')}
          onScan={onScan}
          onClose={scanner.close}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  message: { padding: spacing.lg },
  buttons: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
})
