import { useTranslation } from 'react-i18next'
import { KpiCard, Row } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'

/** `summary` is undefined while it loads. */
export function StockSummary({ summary }) {
  const { t } = useTranslation('stock')
  const { formatValue } = useFormat()
  const lowStockCount = summary?.lowStockCount
  return (
    <Row align="stretch">
      <KpiCard
        label={t('levels.value')}
        value={formatValue(summary?.value, 'money')}
        caption={t('levels.valueCaption')}
      />
      <KpiCard
        label={t('levels.low')}
        value={formatValue(lowStockCount, 'integer')}
        valueColor={lowStockCount > 0 ? 'warning' : undefined}
        caption={t('levels.lowCaption')}
      />
    </Row>
  )
}
