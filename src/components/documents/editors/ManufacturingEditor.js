import { useTranslation } from 'react-i18next'
import { SelectField } from '@/src/components/common'
import { toWarehouseOption, useActiveWarehouses } from '@/src/components/stock/useWarehouses'
import { findById } from '@/src/utils/records'
import { EditorLayout } from '../editing/EditorLayout'
import { HeaderFields } from '../editing/HeaderFields'
import { ProductLines } from '../editing/ProductLines'
import { useDraftForm } from '../editing/useDraftForm'

const FIELDS = ['warehouseId', 'destinationWarehouseId', 'lines']

/** Inputs are the lines with direction `out`, and outputs those with `in`. */
export function ManufacturingEditor({ draft }) {
  const { t } = useTranslation('documents')
  const lines = draft.content.lines.map((line) => ({ direction: 'in', ...line }))
  const editor = useDraftForm(draft, FIELDS, { lines })
  const { posId, warehouseId, destinationWarehouseId } = editor.values
  const warehouses = useActiveWarehouses(posId)
  // A destination that was chosen in another POS no longer applies.
  const destinationId = findById(warehouses, destinationWarehouseId)?.id ?? null
  return (
    <EditorLayout
      editor={editor}
      buildContent={(values) => ({ ...values, destinationWarehouseId: destinationId })}
    >
      <ProductLines
        editor={editor}
        title={t('detail.inputs')}
        emptyMessage={t('manufacturing.emptyInputs')}
        addLabel={t('manufacturing.addInput')}
        direction="out"
        isFiltered
      />
      <ProductLines
        editor={editor}
        title={t('detail.outputs')}
        emptyMessage={t('manufacturing.emptyOutputs')}
        addLabel={t('manufacturing.addOutput')}
        direction="in"
        isFiltered
        warehouseId={destinationId ?? warehouseId}
      />
      <HeaderFields hasWarehouse>
        {warehouses.length > 1 && (
          <SelectField
            name="destinationWarehouseId"
            label={t('fields.outputsTo')}
            options={warehouses.map(toWarehouseOption)}
            value={destinationId ?? warehouseId}
          />
        )}
      </HeaderFields>
    </EditorLayout>
  )
}
