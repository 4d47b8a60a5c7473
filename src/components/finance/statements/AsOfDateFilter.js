import { useTranslation } from 'react-i18next'
import { DateInput, HeaderPill, ListCard, OptionRow, Sheet } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { resolveDateRange } from '@/src/utils/dateRange'

// Each option is the last day of a date range preset.
const PRESETS = ['today', 'lastMonth', 'lastQuarter', 'lastFiscalYear']

export function AsOfDateFilter({ date, onSelect }) {
  const { t } = useTranslation('statements')
  const { formatDate, getToday } = useFormat()
  const { fiscalStartMonth } = useSession().business
  const sheet = useDisclosure()
  const options = PRESETS.map((preset) => {
    const { to } = resolveDateRange({ preset }, { today: getToday(), fiscalStartMonth })
    return { value: to, label: t(`asOf.${preset}`), caption: formatDate(to) }
  })
  const selectedOption = options.find((option) => option.value === date)

  function selectDate(value) {
    sheet.close()
    onSelect(value)
  }

  return (
    <>
      <HeaderPill
        icon="calendar-outline"
        label={t('asOf.label', { date: formatDate(date) })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t('asOf.title')} onClose={sheet.close}>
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
            value={date}
            maximumDate={getToday()}
            onChange={selectDate}
          />
        </Sheet>
      )}
    </>
  )
}
