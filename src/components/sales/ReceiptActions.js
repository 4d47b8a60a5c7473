import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Button, Row } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { buildReceiptHtml } from './receipt/receiptHtml'

/** Shares or prints the receipt of a posted sale or return. */
export function ReceiptActions({ document }) {
  const { t } = useTranslation('sales')
  const { printing, sharing } = useServices()
  const { business, posUnits } = useSession()
  const formatters = useFormat()

  function buildHtml() {
    const address = findById(posUnits, document.posId)?.address
    return buildReceiptHtml({ document, businessName: business.name, address }, formatters)
  }

  async function shareReceipt() {
    await sharing.shareFile(await printing.createPdf({ html: buildHtml(), title: document.number }))
  }

  return (
    <Row gap="sm" align="stretch">
      <ReceiptButton icon="share-outline" label={t('receipt.share')} runAction={shareReceipt} />
      <ReceiptButton
        icon="print-outline"
        label={t('receipt.print')}
        runAction={() => printing.printHtml(buildHtml())}
      />
    </Row>
  )
}

function ReceiptButton({ runAction, ...buttonProps }) {
  const { showError } = useFeedback()
  const action = useMutation({
    mutationFn: runAction,
    onError: () => showError({ code: 'receipt_failed' }),
  })
  return (
    <Button
      variant="secondary"
      isFlexible
      isLoading={action.isPending}
      onPress={() => action.mutate()}
      style={{ paddingHorizontal: spacing.sm }}
      {...buttonProps}
    />
  )
}
