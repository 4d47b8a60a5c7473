import { format, parseISO } from 'date-fns'
import { useTranslation } from 'react-i18next'
import {
  Column,
  DateInput,
  FieldError,
  PickerButton,
  Row,
  useFieldBinding,
} from '@/src/components/common'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { getNextOccurrence } from './localDateTime'

/** Edits a local date-time. With `startValue`, a chosen time means its next occurrence after it. */
export function DateTimeField({ name, startValue }) {
  const { t } = useTranslation('people', { keyPrefix: `correction.${name}` })
  const { DatePicker } = useServices()
  const { getToday } = useFormat()
  const { value, onChange, error } = useFieldBinding(name)
  const timePicker = useDisclosure()
  const [date, time] = (value ?? startValue).split('T')

  function selectTime(selectedTime) {
    timePicker.close()
    const newTime = format(selectedTime, 'HH:mm')
    onChange(startValue ? getNextOccurrence(newTime, startValue) : `${date}T${newTime}`)
  }

  return (
    <Column gap="xs">
      <Row>
        <DateInput
          label={t('date')}
          value={value && date}
          maximumDate={getToday()}
          onChange={(selectedDate) => onChange(`${selectedDate}T${time}`)}
          isFlexible
        />
        <PickerButton
          label={t('time')}
          text={value ? time.replace(/^0/, '') : undefined}
          icon="time-outline"
          onPress={timePicker.open}
          isFlexible
        />
      </Row>
      <FieldError message={error} />
      {timePicker.isOpen && (
        <DatePicker
          title={t('time')}
          mode="time"
          value={parseISO(`${date}T${time}`)}
          onSelect={selectTime}
          onClose={timePicker.close}
        />
      )}
    </Column>
  )
}
