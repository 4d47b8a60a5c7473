import { useMemo } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import {
  BarcodeSheet,
  Card,
  DecimalField,
  IconButton,
  LabeledInput,
  MoneyField,
  Row,
  Section,
  SegmentedField,
  SelectField,
  TextField,
  useFieldBinding,
} from '@/src/components/common'
import { toWarehouseOption, useActiveWarehouses } from '@/src/components/stock/useWarehouses'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { listCategories } from '@/src/utils/categories'
import { listTaxRateOptions } from '@/src/utils/taxRates'
import { MarginBanner } from '../MarginBanner'
import { PRODUCT_KINDS } from './productForm'
import { SuggestionField } from './SuggestionField'

export function NameFields({ isNew }) {
  const { t } = useTranslation('catalog')
  const { products } = useCatalog().data
  const categories = useMemo(() => listCategories(products), [products])
  const kind = useWatch({ name: 'kind' })
  return (
    <Card gap="md">
      <TextField name="name" label={t('fields.name')} autoFocus={isNew} />
      <SegmentedField
        name="kind"
        label={t('fields.kind')}
        options={PRODUCT_KINDS.map((value) => ({ value, label: t(`codes:${value}`) }))}
        hint={t(`form.kindHints.${kind}`)}
      />
      <SuggestionField name="category" label={t('fields.category')} suggestions={categories} />
    </Card>
  )
}

export function PriceFields() {
  const { t } = useTranslation('catalog')
  const { formatPercent } = useFormat()
  const { pricesIncludeTax } = useSession().business
  const { taxRates } = useCatalog().data
  const [price, cost, taxRateId] = useWatch({ name: ['basePrice', 'cost', 'taxRateId'] })
  const taxOptions = listTaxRateOptions(taxRates, taxRateId, { formatPercent })
  const taxHintKey = pricesIncludeTax ? 'form.taxIncludedHint' : 'form.taxExcludedHint'

  return (
    <Section title={t('form.pricing')}>
      <Card gap="md">
        <Row align="flex-start">
          <MoneyField name="basePrice" label={t('fields.price')} isFlexible />
          <MoneyField name="cost" label={t('fields.cost')} isFlexible />
        </Row>
        <MarginBanner price={price} cost={cost} taxRateId={taxRateId} />
        <SelectField
          name="taxRateId"
          label={t('fields.taxRate')}
          options={[{ value: null, label: t('fields.noTax') }, ...taxOptions]}
          hint={taxOptions.length === 0 ? t('form.noTaxRatesHint') : taxRateId && t(taxHintKey)}
        />
        <SuggestionField
          name="unit"
          label={t('fields.unit')}
          placeholder={t('form.unitPlaceholder')}
          suggestions={t('form.units', { returnObjects: true })}
          autoCapitalize="none"
        />
      </Card>
    </Section>
  )
}

export function StockFields({ isNew }) {
  const { t } = useTranslation('catalog')
  const warehouses = useActiveWarehouses()
  const [kind, unit, openingQuantity] = useWatch({ name: ['kind', 'unit', 'openingQuantity'] })
  if (kind === 'service') return null
  return (
    <Section title={t('product.stock')}>
      <Card gap="md">
        {isNew && (
          <DecimalField
            name="openingQuantity"
            label={t('fields.openingQuantity')}
            hint={t('form.openingQuantityHint')}
            suffix={unit}
            isOptional
          />
        )}
        {Boolean(openingQuantity) && warehouses.length > 1 && (
          <SelectField
            name="warehouseId"
            label={t('stock:warehouse')}
            options={warehouses.map(toWarehouseOption)}
          />
        )}
        <DecimalField
          name="reorderLevel"
          label={t('fields.reorderLevel')}
          hint={t('form.reorderLevelHint')}
          suffix={unit}
          isOptional
        />
      </Card>
    </Section>
  )
}

export function CodeFields() {
  const { t } = useTranslation('catalog')
  const barcode = useFieldBinding('barcode')
  const scanner = useDisclosure()
  const codeProps = { autoCapitalize: 'characters', autoCorrect: false, isOptional: true }

  function fillBarcode(code) {
    scanner.close()
    barcode.onChange(code)
  }

  const scanButton = (
    <IconButton
      icon="barcode-outline"
      color="primary"
      label={t('common:scanner.title')}
      onPress={scanner.open}
    />
  )
  return (
    <Section title={t('form.codes')}>
      <Card gap="md">
        <LabeledInput
          {...barcode}
          {...codeProps}
          label={t('fields.barcode')}
          trailing={scanButton}
        />
        <TextField name="sku" label={t('fields.sku')} hint={t('form.skuHint')} {...codeProps} />
      </Card>
      {scanner.isOpen && <BarcodeSheet onScan={fillBarcode} onClose={scanner.close} />}
    </Section>
  )
}
