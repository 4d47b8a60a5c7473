import { parseISO } from 'date-fns'
import { useTranslation } from 'react-i18next'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { toIsoDate } from '@/src/utils/dates'
import { IconButton } from '../Button'
import { PickerButton } from './SelectField'
import { useFieldBinding } from './TextField'

/** The platform's date picker over ISO dates, open for as long as it is mounted. */
export function DatePickerDialog({ title, value, minimumDate, maximumDate, onSelect, onClose }) {
  const { DatePicker } = useServices()
  const { getToday } = useFormat()

  function selectDate(date) {
    onClose()
    onSelect(toIsoDate(date))
  }

  return (
    <DatePicker
      title={title}
      mode="date"
      value={parseISO(value ?? maximumDate ?? getToday())}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      onSelect={selectDate}
      onClose={onClose}
    />
  )
}

/** An ISO date, for use outside a form. An optional one can be cleared to null. */
export function DateInput({ value, onChange, minimumDate, maximumDate, ...props }) {
  const { t } = useTranslation()
  const { formatDate, formatDay, getToday } = useFormat()
  // A half-width field has room for the weekday or the year, not both.
  const formatText = value?.startsWith(getToday().slice(0, 4)) ? formatDay : formatDate
  const picker = useDisclosure()
  const { label, isOptional } = props
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={18}
      color="textMuted"
      label={t('clearField', { label })}
      onPress={() => onChange(null)}
    />
  )
  return (
    <>
      <PickerButton
        text={value ? formatText(value) : undefined}
        icon="calendar-outline"
        trailing={isOptional && value ? clearButton : null}
        onPress={picker.open}
        {...props}
      />
      {picker.isOpen && (
        <DatePickerDialog
          title={label}
          {...{ value, minimumDate, maximumDate }}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </>
  )
}

export function DateField({ name, ...props }) {
  return <DateInput {...useFieldBinding(name)} {...props} />
}
