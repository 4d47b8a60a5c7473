import { useTranslation } from 'react-i18next'
import {
  Card,
  Column,
  Divider,
  Figure,
  LabeledFigure,
  ProductAvatar,
  Row,
  Text,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useMargin, useTaxRate } from '../useMargin'

const MIN_CHARACTER_WIDTH = 10

/** The price, cost and margin. The cost is the average of `stock` while there is any. */
export function ProductSummary({ product, stock }) {
  const { t } = useTranslation('catalog')
  const { formatMoney, formatPercent, formatValue } = useFormat()
  const { pricesIncludeTax } = useSession().business
  const { basePrice, taxRateId, unit } = product
  const taxRate = useTaxRate(taxRateId)
  const cost = stock?.averageCost ?? product.cost
  const margin = useMargin({ price: basePrice, cost, taxRateId })
  const taxKey = pricesIncludeTax ? 'product.taxIncluded' : 'product.taxExcluded'

  return (
    <Card gap="md">
      <Row>
        <LabeledFigure
          label={unit ? t('product.pricePerUnit', { unit }) : t('fields.price')}
          value={formatMoney(basePrice)}
          caption={
            taxRate ? t(taxKey, { percent: formatPercent(taxRate.percent) }) : t('fields.noTax')
          }
          isFlexible
        />
        <ProductAvatar name={product.name} size={64} />
      </Row>
      <Divider />
      <Row align="flex-end" isWrapping>
        <Statistic
          label={t(stock?.averageCost ? 'product.averageCost' : 'fields.cost')}
          value={formatMoney(cost)}
        />
        <Statistic
          label={t('product.profit')}
          value={formatMoney(margin.profit)}
          color={margin.isLoss ? 'danger' : undefined}
        />
        <Statistic
          label={t('product.margin')}
          value={formatValue(margin.percent, 'percent')}
          color={margin.isLoss ? 'danger' : 'success'}
        />
      </Row>
    </Card>
  )
}

function Statistic({ label, value, color }) {
  // A long figure moves to the next line before it becomes too small to read.
  const minWidth = value.length * MIN_CHARACTER_WIDTH
  return (
    <Column isFlexible accessible style={{ minWidth }}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Figure color={color}>{value}</Figure>
    </Column>
  )
}
