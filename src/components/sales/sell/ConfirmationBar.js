import { useTranslation } from 'react-i18next'
import { useDocument } from '@/src/api/documents'
import { Banner } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { openReceipt } from '../useSaleNavigation'
import { useDraftSales } from './useDraftSales'

/** The outcome of the previous sale. A toast would cover the Sell tab's footer. */
export function ConfirmationBar({ id, posId }) {
  const { t } = useTranslation('sales')
  const { formatMoney } = useFormat()
  // Only the query cache is read, so a posted sale's bar does not outlast a restart.
  const sale = useDocument(id, { enabled: false }).data
  const isDraft = useDraftSales(posId).documents.some((draft) => draft.id === id)

  if (sale?.status === 'posted') {
    return (
      <Banner
        tone="success"
        title={t('sell.posted', { total: formatMoney(sale.total) })}
        action={{ label: t('sell.receipt'), onPress: () => openReceipt(id) }}
      />
    )
  }
  return isDraft ? <Banner tone="success" title={t('drafts.saved')} /> : null
}
