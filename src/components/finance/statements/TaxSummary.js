import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { FigureCard, Text } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { StatementLine, StatementSection, StatementTotal } from './StatementSection'

const TAXABLE_KEYS_BY_TAX_KEY = { salesTax: 'taxableSales', purchaseTax: 'taxablePurchases' }

export function TaxSummary({ table: { rows, totals }, onRowPress }) {
  const { t } = useTranslation('statements')
  const { formatMoney, formatPercent } = useFormat()
  const netTax = Big(totals.netTax)
  return (
    <>
      <FigureCard
        label={t(netTax.lt(0) ? 'tax.toReclaim' : 'tax.toPay')}
        value={formatMoney(netTax.abs())}
        caption={t('tax.caption')}
      />
      {Object.entries(TAXABLE_KEYS_BY_TAX_KEY).map(([taxKey, taxableKey]) => (
        <StatementSection key={taxKey} title={t(`columns:${taxKey}`)} amount={totals[taxKey]}>
          {rows
            .filter((row) => !Big(row[taxableKey]).eq(0) || !Big(row[taxKey]).eq(0))
            .map((row) => (
              <StatementLine
                key={row.taxPercent}
                name={t('tax.line', {
                  percent: formatPercent(row.taxPercent),
                  amount: formatMoney(row[taxableKey]),
                })}
                amount={row[taxKey]}
                onPress={onRowPress && (() => onRowPress(row))}
              />
            ))}
        </StatementSection>
      ))}
      <StatementTotal title={t('columns:netTax')} amount={netTax} />
      <Text variant="caption" color="textMuted" align="center">
        {t('tax.note')}
      </Text>
    </>
  )
}
