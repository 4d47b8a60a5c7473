import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTaxRates } from '@/src/api/taxRates'
import {
  EmptyState,
  FloatingButton,
  getInactiveBadge,
  Header,
  ListRow,
  PagedList,
  Screen,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { TaxRateSheet } from './TaxRateSheet'

const NEW_TAX_RATE = { name: '', percent: '', active: true }

export function TaxRatesScreen() {
  const { t } = useTranslation('settings')
  const { formatPercent } = useFormat()
  const taxRates = useTaxRates()
  const [editedTaxRate, setEditedTaxRate] = useState(null)
  const addAction = { label: t('taxRates.add'), onPress: () => setEditedTaxRate(NEW_TAX_RATE) }

  return (
    <Screen header={<Header title={t('taxRates.title')} />}>
      <PagedList
        query={taxRates}
        renderRow={(taxRate) => (
          <ListRow
            icon="receipt-outline"
            tone={taxRate.active ? 'warning' : 'neutral'}
            title={taxRate.name}
            value={formatPercent(taxRate.percent)}
            badge={getInactiveBadge(taxRate)}
            onPress={() => setEditedTaxRate(taxRate)}
          />
        )}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('taxRates.emptyTitle')}
            message={t('taxRates.emptyMessage')}
            action={addAction}
          />
        }
      />
      {taxRates.data?.length > 0 && <FloatingButton {...addAction} />}
      {editedTaxRate && (
        <TaxRateSheet taxRate={editedTaxRate} onClose={() => setEditedTaxRate(null)} />
      )}
    </Screen>
  )
}
