import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  Card,
  Chip,
  Column,
  DateInput,
  Row,
  SegmentedControl,
  SelectField,
  Text,
  TextField,
  useFieldBinding,
} from '@/src/components/common'
import { toWarehouseOption, useActiveWarehouses } from '@/src/components/stock/useWarehouses'
import { useFormat } from '@/src/context/SessionContext'

const ICONS_BY_DIRECTION = { in: 'arrow-down', out: 'arrow-up' }

/** The date and the note, after the warehouse if `hasWarehouse`. `children` are further fields. */
export function HeaderFields({ hasWarehouse, notePlaceholder, children }) {
  const { t } = useTranslation('documents', { keyPrefix: 'fields' })
  return (
    <Card gap="md">
      <Row align="flex-start">
        {hasWarehouse && <WarehouseField label={t('warehouse')} isFlexible />}
        <PostingDateField label={t('date')} isFlexible />
      </Row>
      {children}
      <TextField name="note" label={t('note')} placeholder={notePlaceholder} isOptional />
    </Card>
  )
}

export function WarehouseField(props) {
  const warehouses = useActiveWarehouses(useWatch({ name: 'posId' }))
  return <SelectField name="warehouseId" options={warehouses.map(toWarehouseOption)} {...props} />
}

/** Today is stored as null, so that a draft that is posted later takes the day of posting. */
function PostingDateField(props) {
  const today = useFormat().getToday()
  const { value, onChange, error } = useFieldBinding('date')
  return (
    <DateInput
      value={value ?? today}
      maximumDate={today}
      error={error}
      onChange={(date) => onChange(date === today ? null : date)}
      {...props}
    />
  )
}

/** `onChange` sets the form's `reason`, together with the fields that depend on it. */
export function ReasonField({ options, hint, onChange }) {
  const reason = useWatch({ name: 'reason' })
  return (
    <Column gap="sm">
      <SegmentedControl options={options} value={reason} onChange={onChange} />
      <Text variant="caption" color="textMuted" align="center">
        {hint}
      </Text>
    </Column>
  )
}

export function DirectionField() {
  const { t } = useTranslation('documents')
  const { value, onChange } = useFieldBinding('direction')
  return (
    <Row gap="sm">
      {Object.entries(ICONS_BY_DIRECTION).map(([direction, icon]) => (
        <Chip
          key={direction}
          icon={icon}
          label={t('detail.money', { context: direction })}
          isSelected={direction === value}
          onPress={() => onChange(direction)}
          style={{ flex: 1 }}
        />
      ))}
    </Row>
  )
}
