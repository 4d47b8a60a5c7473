import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { useReceiptUnitCosts } from '@/src/api/documents'
import {
  Card,
  DecimalField,
  DetailRow,
  Divider,
  MoneyField,
  Row,
  SelectInput,
  useFieldBinding,
} from '@/src/components/common'
import { listTotalRows } from '@/src/components/sales/receipt/receiptRows'
import { useFormat } from '@/src/context/SessionContext'
import { parseDecimal, roundMoney } from '@/src/utils/money'
import { findById } from '@/src/utils/records'
import { listTaxRateOptions } from '@/src/utils/taxRates'
import { calculateTotals } from '@/src/utils/totals'
import { ContactField } from '../editing/ContactField'
import { EditorLayout } from '../editing/EditorLayout'
import { HeaderFields } from '../editing/HeaderFields'
import { ProductLines } from '../editing/ProductLines'
import { SettlementSection } from '../editing/SettlementSection'
import { buildTenderContents, fillRemainder, readSettlementTenders } from '../editing/tenders'
import { useDraftForm } from '../editing/useDraftForm'

const FIELDS = ['warehouseId', 'contactId', 'fixedDiscount', 'lines', 'tenders']

export function PurchaseEditor({ draft }) {
  const { t } = useTranslation('documents', { keyPrefix: 'purchase' })
  const editor = useDraftForm(draft, FIELDS, { tenders: readSettlementTenders(draft) })
  const purchase = usePricedPurchase(editor.values)

  // Default costs are sent too: the server's may differ from those that an offline phone showed.
  const buildContent = (values) => ({
    ...values,
    lines: values.lines.map((line, index) => ({
      ...line,
      unitPrice: purchase.lines[index].unitPrice,
    })),
    tenders: buildTenderContents(fillRemainder(values.tenders, purchase.total)),
  })
  return (
    <EditorLayout editor={editor} total={purchase.total} buildContent={buildContent}>
      <ContactField type="supplier" />
      <ProductLines
        editor={editor}
        emptyMessage={t('empty')}
        pricedLines={purchase.lines}
        renderFields={(index) => <PriceFields pricedLine={purchase.lines[index]} />}
      />
      {purchase.lines.length > 0 && <TotalsCard purchase={purchase} />}
      <SettlementSection total={purchase.total} />
      <HeaderFields hasWarehouse notePlaceholder={t('notePlaceholder')} />
    </EditorLayout>
  )
}

/** The totals, and the lines with their default cost and tax rate filled in. */
function usePricedPurchase({ warehouseId, lines, fixedDiscount }) {
  const { products, taxRates } = useCatalog().data
  const unpricedIds = lines.filter((line) => !line.unitPrice).map((line) => line.productId)
  const receiptCosts = useReceiptUnitCosts(warehouseId, unpricedIds)
  const resolvedLines = lines.map((line) => {
    const product = findById(products, line.productId)
    const { taxRateId = product?.taxRateId } = line
    return {
      ...line,
      taxRateId,
      taxPercent: findById(taxRates, taxRateId)?.percent ?? '0',
      unitPrice: line.unitPrice ?? receiptCosts[line.productId] ?? product?.cost ?? '0',
    }
  })
  const totals = calculateTotals(resolvedLines, {
    fixedDiscount: roundMoney(parseDecimal(fixedDiscount).abs()),
  })
  return {
    ...totals,
    lines: resolvedLines.map((line, index) => ({ ...line, ...totals.lines[index] })),
  }
}

function PriceFields({ pricedLine }) {
  const { t } = useTranslation('documents')
  const { formatAmount, formatPercent } = useFormat()
  const { taxRates } = useCatalog().data
  const { value: taxRateId = pricedLine.taxRateId, onChange } = useFieldBinding('taxRateId')
  const taxOptions = listTaxRateOptions(taxRates, taxRateId, { formatPercent })
  return (
    <>
      <MoneyField
        name="unitPrice"
        label={t('fields.unitCost')}
        placeholder={formatAmount(pricedLine.unitPrice)}
        hint={t('purchase.costHint')}
      />
      <Row align="flex-start">
        <DecimalField
          name="discountPercent"
          label={t('fields.discount')}
          placeholder="0"
          suffix="%"
          isFlexible
        />
        <SelectInput
          label={t('fields.tax')}
          options={[{ value: null, label: t('editor.noTax') }, ...taxOptions]}
          value={taxRateId}
          onChange={onChange}
          isFlexible
        />
      </Row>
    </>
  )
}

function TotalsCard({ purchase }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  return (
    <Card gap="sm">
      {listTotalRows(purchase, formatters).map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
      <Divider />
      <MoneyField name="fixedDiscount" label={t('purchase.fixedDiscount')} isOptional />
    </Card>
  )
}
