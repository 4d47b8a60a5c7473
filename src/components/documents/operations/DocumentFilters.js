import { useTranslation } from 'react-i18next'
import {
  Button,
  Chip,
  DateRangeSheet,
  Field,
  PickerButton,
  Row,
  SearchField,
  SegmentedControl,
  Sheet,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { TONES_BY_STATUS } from '../documentTypes'

const ANY_STATUS = 'any'

/** The search field of a `useDocumentFilters` result, with the button for the filter sheet. */
export function DocumentSearchField({ filters }) {
  const { t } = useTranslation('documents')
  const sheet = useDisclosure()
  return (
    <>
      <SearchField
        value={filters.search}
        onChange={filters.setSearch}
        placeholder={t('filters.search')}
        action={{ icon: 'options-outline', label: t('filters.title'), onPress: sheet.open }}
      />
      {sheet.isOpen && <FilterSheet filters={filters} onClose={sheet.close} />}
    </>
  )
}

function FilterSheet({ filters, onClose }) {
  const { t } = useTranslation('documents')
  const { formatDateRange, getToday } = useFormat()
  const periodSheet = useDisclosure()
  const { status, range } = filters
  const statusOptions = [
    { value: ANY_STATUS, label: t('common:all') },
    ...Object.keys(TONES_BY_STATUS).map((value) => ({ value, label: t(`codes:${value}`) })),
  ]

  function clearFilters() {
    filters.clearAll()
    onClose()
  }

  const footer = (
    <Row gap="sm">
      <Button label={t('common:clearFilters')} variant="secondary" onPress={clearFilters} />
      <Button label={t('common:done')} isFlexible onPress={onClose} />
    </Row>
  )
  return (
    <Sheet title={t('filters.title')} footer={footer} onClose={onClose}>
      <Field label={t('columns:status')}>
        <SegmentedControl
          options={statusOptions}
          value={status ?? ANY_STATUS}
          onChange={(value) => filters.setStatus(value === ANY_STATUS ? undefined : value)}
        />
      </Field>
      <PickerButton
        label={t('common:dateRange.title')}
        text={range ? formatDateRange(range) : t('filters.anyDate')}
        icon="calendar-outline"
        onPress={periodSheet.open}
      />
      {periodSheet.isOpen && (
        <DateRangeSheet
          range={{ from: getToday(), to: getToday(), ...range, selectRange: filters.setPeriod }}
          onClose={periodSheet.close}
        />
      )}
    </Sheet>
  )
}

/** The choices of the filter sheet as chips. Pressing one removes it. */
export function ActiveFilters({ filters: { status, range, setStatus, setPeriod } }) {
  const { t } = useTranslation()
  const { formatDateRange } = useFormat()
  const renderChip = (label, onPress) => (
    <Chip icon="close" label={label} aria-label={t('clearField', { label })} onPress={onPress} />
  )
  return (
    <Row gap="sm" isWrapping>
      {status ? renderChip(t(`codes:${status}`), () => setStatus(undefined)) : null}
      {range && renderChip(formatDateRange(range), () => setPeriod(null))}
    </Row>
  )
}
