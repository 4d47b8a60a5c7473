import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { usePosDestinations } from '@/src/api/documents'
import { Banner, Card, SelectInput, toPosOption } from '@/src/components/common'
import { toWarehouseOption, useActiveWarehouses } from '@/src/components/stock/useWarehouses'
import { useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { EditorLayout } from '../editing/EditorLayout'
import { HeaderFields, WarehouseField } from '../editing/HeaderFields'
import { ProductLines } from '../editing/ProductLines'
import { changeFields, useDraftForm } from '../editing/useDraftForm'

const FIELDS = ['warehouseId', 'destinationPosId', 'destinationWarehouseId', 'lines']

/** A link that names only the destination gets another warehouse as its source, if there is one. */
function getInitialValues({ destinationPosId, destinationWarehouseId }, warehouses) {
  const destination = findById(warehouses, destinationWarehouseId)
  if (!destination || destinationPosId) return {}
  const others = warehouses.filter((warehouse) => warehouse !== destination)
  const source = others.find(({ posId }) => posId === destination.posId) ?? others[0]
  if (!source) return { destinationWarehouseId: null }
  return { posId: source.posId, warehouseId: source.id, destinationPosId: destination.posId }
}

export function TransferEditor({ draft }) {
  const { t } = useTranslation('documents')
  const editor = useDraftForm(draft, FIELDS, getInitialValues(draft.content, useActiveWarehouses()))
  return (
    <EditorLayout editor={editor}>
      <Card gap="md">
        <WarehouseField label={t('fields.from')} />
        <DestinationField editor={editor} />
      </Card>
      <ProductLines editor={editor} emptyMessage={t('transfer.empty')} />
      <HeaderFields />
    </EditorLayout>
  )
}

/** Picks a warehouse within the member's scope, or a POS outside it. */
function DestinationField({ editor: { form, values } }) {
  const { t } = useTranslation('documents')
  const { errors } = useFormState()
  const { posUnits } = useSession()
  const warehouses = useActiveWarehouses()
  const destinations = usePosDestinations().data
  const value = values.destinationWarehouseId ?? values.destinationPosId
  const posOptions = (destinations ?? [])
    .filter((pos) => !findById(posUnits, pos.id))
    .map((pos) => ({ ...toPosOption(pos), subtitle: t('transfer.otherStore') }))
  const warehouseOptions = warehouses
    .filter(({ id }) => id !== values.warehouseId || id === value)
    .map(toWarehouseOption)
  const options = [...warehouseOptions, ...posOptions]

  function selectDestination(id) {
    const warehouse = findById(warehouses, id)
    changeFields(form, {
      destinationPosId: warehouse?.posId ?? id,
      destinationWarehouseId: warehouse?.id ?? null,
    })
  }

  if (destinations && options.length === 0) {
    return <Banner tone="warning" message={t('transfer.noDestination')} />
  }
  return (
    <SelectInput
      label={t('fields.to')}
      options={options}
      value={value}
      error={(errors.destinationWarehouseId ?? errors.destinationPosId)?.message}
      onChange={selectDestination}
    />
  )
}
