import { useTranslation } from 'react-i18next'
import { Chip, DatePickerDialog, IconButton, Row } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { shiftDate } from '@/src/utils/dates'

/** Steps through the days up to today. The day in the middle opens a date picker. */
export function DaySelector({ date, onChange }) {
  const { t } = useTranslation('pos')
  const { formatDay, getToday } = useFormat()
  const picker = useDisclosure()
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t('day.previous')}
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <Chip icon="calendar-outline" label={formatDay(date)} onPress={picker.open} />
      <IconButton
        icon="chevron-forward"
        color="primary"
        label={t('day.next')}
        isDisabled={date >= getToday()}
        onPress={() => onChange(shiftDate(date, 1))}
      />
      {picker.isOpen && (
        <DatePickerDialog
          title={t('tabs.day')}
          value={date}
          maximumDate={getToday()}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </Row>
  )
}
