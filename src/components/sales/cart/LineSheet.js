import { Big } from 'big.js'
import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import {
  Button,
  DecimalField,
  DetailRow,
  FormSheet,
  MoneyField,
  Row,
  SelectField,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { listTaxRateOptions } from '@/src/utils/taxRates'
import { rules } from '@/src/utils/validation'
import { priceCart } from '../state/cartPricing'
import { useCartActions } from '../state/useCart'
import { usePricingReferences, useSale } from '../state/useSale'

const schema = Joi.object({
  quantity: rules.positiveQuantity.required(),
  unitPrice: rules.money,
  discountPercent: rules.percent.default('0'),
  taxRateId: rules.selection,
})

/** Keeps only the values that differ from the catalog, so that the others follow repricing. */
function applyValues({ cartLine, listPrice, product }, values) {
  const { quantity, unitPrice, discountPercent, taxRateId } = values
  return {
    ...cartLine,
    quantity,
    unitPrice: unitPrice === null || Big(unitPrice).eq(listPrice.unitPrice) ? undefined : unitPrice,
    discountPercent: Big(discountPercent).eq(0) ? undefined : discountPercent,
    taxRateId: taxRateId === product.taxRateId ? undefined : taxRateId,
  }
}

/** Edits a line of the cart. A `cartLine` with quantity 0 is not in the cart yet. */
export function LineSheet({ cartLine, onClose }) {
  const { t } = useTranslation('sales')
  const { formatMoney } = useFormat()
  const { canOverridePrice } = useSession().member
  const { changeLine } = useCartActions()
  const references = usePricingReferences()
  const [line] = priceCart({ ...useSale().cart, lines: [cartLine] }, references).lines
  const isNew = cartLine.quantity === '0'

  function saveLine(changedLine) {
    changeLine(changedLine)
    onClose()
  }
  const apiForm = useApiForm({
    schema,
    defaultValues: {
      quantity: isNew ? '' : line.quantity,
      unitPrice: Big(line.unitPrice).toFixed(2),
      discountPercent: line.discountPercent ?? '',
      taxRateId: line.taxRateId,
    },
    onSubmit: (values) => saveLine(applyValues(line, values)),
  })

  return (
    <FormSheet
      {...apiForm}
      title={line.product.name ?? t('line.deletedProduct')}
      submitLabel={t(isNew ? 'line.add' : 'common:save')}
      onClose={onClose}
    >
      <DecimalField
        name="quantity"
        label={t('line.quantity')}
        suffix={line.product.unit}
        autoFocus={isNew || !canOverridePrice}
      />
      {canOverridePrice ? (
        <PriceFields line={line} taxRates={references.catalog.taxRates} />
      ) : (
        <DetailRow
          label={t(`priceSources.${line.priceSource}`)}
          value={formatMoney(line.unitPrice)}
        />
      )}
      {!isNew && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('line.remove')}
          onPress={() => saveLine({ ...cartLine, quantity: '0' })}
        />
      )}
    </FormSheet>
  )
}

function PriceFields({ line: { listPrice, taxRateId }, taxRates }) {
  const { t } = useTranslation('sales')
  const { formatAmount, formatMoney, formatPercent } = useFormat()
  const sourceName = t(`priceSources.${listPrice.priceSource}`)
  const taxOptions = listTaxRateOptions(taxRates, taxRateId, { formatPercent })
  return (
    <>
      <Row align="flex-start">
        <MoneyField
          name="unitPrice"
          label={t('line.price')}
          placeholder={formatAmount(listPrice.unitPrice)}
          hint={`${sourceName} ${formatMoney(listPrice.unitPrice)}`}
          isFlexible
        />
        <DecimalField
          name="discountPercent"
          label={t('receipt.discount')}
          placeholder="0"
          suffix="%"
          isFlexible
        />
      </Row>
      <SelectField
        name="taxRateId"
        label={t('line.tax')}
        options={[...taxOptions, { value: null, label: t('line.noTax') }]}
      />
    </>
  )
}
