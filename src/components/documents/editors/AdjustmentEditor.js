import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { MoneyField, SegmentedField } from '@/src/components/common'
import { EditorLayout } from '../editing/EditorLayout'
import { HeaderFields, ReasonField } from '../editing/HeaderFields'
import { ProductLines } from '../editing/ProductLines'
import { changeFields, useDraftForm } from '../editing/useDraftForm'

const FIELDS = ['warehouseId', 'reason', 'lines']
const REASONS = ['damage', 'opening', 'count', 'other']
// With the other reasons, the user chooses each line's direction.
const DIRECTIONS_BY_REASON = { damage: 'out', opening: 'in' }

function getInitialValues({ reason, lines }) {
  const direction = DIRECTIONS_BY_REASON[reason] ?? 'in'
  return { reason: reason ?? 'other', lines: lines.map((line) => ({ direction, ...line })) }
}

export function AdjustmentEditor({ draft }) {
  const { t } = useTranslation('documents')
  const editor = useDraftForm(draft, FIELDS, getInitialValues(draft.content))
  const { form, values } = editor
  const fixedDirection = DIRECTIONS_BY_REASON[values.reason]

  function selectReason(reason) {
    const direction = DIRECTIONS_BY_REASON[reason]
    const lines = values.lines.map((line) => ({ ...line, direction: direction ?? line.direction }))
    changeFields(form, { reason, lines })
  }

  return (
    <EditorLayout editor={editor}>
      <ReasonField
        options={REASONS.map((value) => ({ value, label: t(`codes:${value}`) }))}
        hint={t('adjustment.hint', { context: values.reason })}
        onChange={selectReason}
      />
      <ProductLines
        editor={editor}
        emptyMessage={t('adjustment.empty')}
        direction={fixedDirection ?? 'in'}
        renderFields={() => <AdjustmentLineFields hasDirection={!fixedDirection} />}
      />
      <HeaderFields hasWarehouse />
    </EditorLayout>
  )
}

function AdjustmentLineFields({ hasDirection }) {
  const { t } = useTranslation('documents')
  const isInbound = useWatch({ name: 'direction' }) === 'in'
  const options = ['in', 'out'].map((value) => ({ value, label: t(`adjustment.${value}`) }))
  return (
    <>
      {hasDirection && (
        <SegmentedField name="direction" label={t('fields.direction')} options={options} />
      )}
      {isInbound && (
        <MoneyField
          name="unitPrice"
          label={t('fields.unitCost')}
          placeholder=""
          hint={t('adjustment.costHint')}
          isOptional
        />
      )}
    </>
  )
}
