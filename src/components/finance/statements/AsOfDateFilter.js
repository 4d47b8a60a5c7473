import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, DateInput, HeaderPill, ListCard, OptionRow, Sheet } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useCalendar } from '@/src/hooks/useCalendar'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { resolveDateRange } from '@/src/utils/dateRange'

// Each option is the last day of a date range preset.
const PRESETS = ['today', 'lastMonth', 'lastQuarter', 'lastFiscalYear']

export function AsOfDateFilter({ date, onSelect }) {
  const { t } = useTranslation('statements')
  const { formatDate } = useFormat()
  const sheet = useDisclosure()
  return (
    <>
      <HeaderPill
        icon="calendar-outline"
        label={t('asOf.label', { date: formatDate(date) })}
        onPress={sheet.open}
      />
      {sheet.isOpen && <AsOfDateSheet date={date} onSelect={onSelect} onClose={sheet.close} />}
    </>
  )
}

function AsOfDateSheet({ date, onSelect, onClose }) {
  const { t } = useTranslation('statements')
  const { formatDate } = useFormat()
  const calendar = useCalendar()
  const [customDate, setCustomDate] = useState(date)
  const options = PRESETS.map((preset) => {
    const { to } = resolveDateRange({ preset }, calendar)
    return { value: to, label: t(`asOf.${preset}`), caption: formatDate(to) }
  })
  const selectedOption = options.find((option) => option.value === date)

  function selectDate(value) {
    onClose()
    onSelect(value)
  }

  return (
    <Sheet title={t('asOf.title')} onClose={onClose}>
      <ListCard>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            option={option}
            isSelected={option === selectedOption}
            onPress={() => selectDate(option.value)}
          />
        ))}
      </ListCard>
      <DateInput
        label={t('asOf.custom')}
        value={customDate}
        maximumDate={calendar.today}
        onChange={setCustomDate}
      />
      <Button label={t('common:apply')} onPress={() => selectDate(customDate)} />
    </Sheet>
  )
}
