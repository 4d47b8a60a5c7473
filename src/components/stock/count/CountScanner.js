import { useState } from 'react'
import { ListCard, ScannerSheet } from '@/src/components/common'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { CountRow } from './CountRow'
import { CountSheet } from './CountSheet'

/** Each scan counts one piece. A product with a unit, such as kg, asks for its quantity. */
export function CountScanner({ count, quantities, onClose }) {
  const [product, setProduct] = useState(null)
  const sheet = useDisclosure()

  function countProduct(scannedProduct) {
    setProduct(scannedProduct)
    if (scannedProduct.unit) sheet.open()
    else count.incrementQuantity(scannedProduct.id)
  }

  return (
    <ScannerSheet
      products={count.products}
      isPaused={sheet.isOpen}
      onScan={countProduct}
      onClose={onClose}
    >
      {product && (
        <ListCard>
          <CountRow product={product} count={count} quantities={quantities} onPress={sheet.open} />
        </ListCard>
      )}
      {sheet.isOpen && (
        <CountSheet queue={[product]} count={count} quantities={quantities} onClose={sheet.close} />
      )}
    </ScannerSheet>
  )
}
