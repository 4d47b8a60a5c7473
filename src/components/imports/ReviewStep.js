import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { CardList, Column, KpiCard, Row, Screen, SwitchInput } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { MissingTaxRateNotice } from './MissingTaxRateNotice'
import { PreviewRow } from './PreviewRow'
import { StepAction } from './StepAction'

const SECTIONS_BY_ACTION = { error: 'errors', create: 'ready', update: 'ready', skip: 'skipped' }
const EXISTING_SKIP_REASONS = ['existing', 'unchanged', 'has_opening_stock']

/** A row with several errors is listed once for each. */
function listItems(row) {
  if (row.errors.length === 0) return [{ id: `${row.rowNumber}`, row }]
  return row.errors.map((error) => ({ id: `${row.rowNumber}-${error.field}`, row, error }))
}

export function ReviewStep({ flow, header }) {
  const { t } = useTranslation('imports')
  const { preview, request } = flow
  const items = useMemo(() => preview.rows.flatMap(listItems), [preview])
  const summary = (
    <>
      <RowCounts preview={preview} />
      <MissingTaxRateNotice rows={preview.rows} onResolve={() => flow.reloadPreview()} />
    </>
  )
  return (
    <Screen header={header} footer={<CommitControls flow={flow} />}>
      <CardList
        items={items}
        header={summary}
        getSectionTitle={({ row }) => t(`review.sections.${SECTIONS_BY_ACTION[row.action]}`)}
        renderRow={({ row, error }) => (
          <PreviewRow entity={request.entity} columns={preview.columns} row={row} error={error} />
        )}
      />
    </Screen>
  )
}

function RowCounts({ preview: { rows, createCount, updateCount, errorCount } }) {
  const { t } = useTranslation('imports')
  const { formatQuantity } = useFormat()
  const keptCount = rows.filter((row) => EXISTING_SKIP_REASONS.includes(row.skipReason)).length
  return (
    <Row align="stretch">
      <KpiCard label={t('review.new')} value={formatQuantity(createCount)} />
      <KpiCard label={t('review.existing')} value={formatQuantity(updateCount + keptCount)} />
      <KpiCard
        label={t('review.errors')}
        value={formatQuantity(errorCount)}
        valueColor={errorCount > 0 ? 'danger' : 'text'}
      />
    </Row>
  )
}

function CommitControls({ flow }) {
  const { t } = useTranslation('imports')
  const { entity, updateExisting = false, skipErrors = false } = flow.request
  const { createCount, updateCount, errorCount } = flow.preview
  const count = createCount + updateCount
  return (
    <>
      <Column>
        {entity !== 'opening-stock' && (
          <SwitchInput
            label={t(`entities.${entity}.updateExisting`)}
            value={updateExisting}
            onChange={(value) => flow.reloadPreview({ updateExisting: value })}
            isDisabled={flow.isPending}
          />
        )}
        {errorCount > 0 && (
          <SwitchInput
            label={t('review.skipErrors')}
            value={skipErrors}
            onChange={(value) => flow.updateRequest({ skipErrors: value })}
            isDisabled={flow.isPending}
          />
        )}
      </Column>
      <StepAction
        flow={flow}
        label={
          count > 0
            ? t('review.commit', { records: t(`entities.${entity}.records`, { count }) })
            : t('review.nothingToCommit')
        }
        isDisabled={count === 0 || (errorCount > 0 && !skipErrors)}
        onPress={flow.commitRows}
      />
    </>
  )
}
