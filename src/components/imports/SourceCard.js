import { useTranslation } from 'react-i18next'
import {
  Button,
  Card,
  Column,
  IconCircle,
  Row,
  SelectInput,
  Text,
  toPosOption,
} from '@/src/components/common'
import { toWarehouseOption, useActiveWarehouses } from '@/src/components/stock/useWarehouses'
import { useSession } from '@/src/context/SessionContext'

/** The file, the part of it that is read, and where its stock or balances are posted. */
export function SourceCard({ flow, hasBalances }) {
  const { t } = useTranslation('imports')
  const { activePosUnits } = useSession()
  const warehouses = useActiveWarehouses()
  const { request, preview } = flow
  const sheetOptions = preview.sheets.map((name) => ({ value: name, label: name }))
  const headerOptions = preview.headerCandidates.map(({ rowNumber, text }) => ({
    value: rowNumber,
    label: t('row', { rowNumber }),
    subtitle: text,
  }))

  // What is left undefined, the server detects again.
  const selectLayout = ({ sheet, headerRow }) =>
    flow.reloadPreview({ sheet, headerRow, mapping: undefined })
  const selectTarget = ({ posId, warehouseId }) => flow.updateRequest({ posId, warehouseId })

  return (
    <Card gap="md">
      <FileSummary
        file={request.file}
        columnCount={preview.columns.length}
        onChange={flow.pickFile}
      />
      <Row align="flex-start">
        {sheetOptions.length > 1 && (
          <SelectInput
            label={t('source.sheet')}
            options={sheetOptions}
            value={preview.sheet}
            onChange={(sheet) => selectLayout({ sheet })}
            isFlexible
          />
        )}
        <SelectInput
          label={t('source.headerRow')}
          options={[...headerOptions, { value: 0, label: t('source.noHeader') }]}
          value={preview.headerRow}
          onChange={(headerRow) => selectLayout({ sheet: preview.sheet, headerRow })}
          isFlexible
        />
      </Row>
      {request.entity === 'opening-stock' && warehouses.length > 1 && (
        <SelectInput
          label={t('source.warehouse')}
          options={warehouses.map(toWarehouseOption)}
          value={request.warehouseId}
          onChange={(warehouseId) => selectTarget({ warehouseId })}
        />
      )}
      {hasBalances && activePosUnits.length > 1 && (
        <SelectInput
          label={t('source.pos')}
          options={activePosUnits.map(toPosOption)}
          value={request.posId}
          onChange={(posId) => selectTarget({ posId })}
        />
      )}
      {hasBalances && (
        <Text variant="caption" color="textMuted">
          {t(`entities.${request.entity}.balanceHint`)}
        </Text>
      )}
    </Card>
  )
}

function FileSummary({ file, columnCount, onChange }) {
  const { t } = useTranslation('imports')
  return (
    <Row>
      <IconCircle icon="grid-outline" tone="success" />
      <Column isFlexible>
        <Text variant="strong" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('source.summary', { count: columnCount, kilobytes: Math.ceil(file.size / 1024) })}
        </Text>
      </Column>
      <Button variant="link" label={t('source.change')} onPress={onChange} />
    </Row>
  )
}
