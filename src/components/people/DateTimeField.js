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

/** Edits a local date-time. While it is null, the first choice completes `fallbackValue`. */
export function DateTimeField({ name, fallbackValue }) {
  const { t } = useTranslation('people', { keyPrefix: `correction.${name}` })
  const { DatePicker } = useServices()
  const { getToday } = useFormat()
  const { value, onChange, error } = useFieldBinding(name)
  const timePicker = useDisclosure()
  const [date, time] = (value ?? fallbackValue).split('T')

  function selectTime(selectedTime) {
    timePicker.close()
    onChange(`${date}T${format(selectedTime, 'HH:mm')}`)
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
