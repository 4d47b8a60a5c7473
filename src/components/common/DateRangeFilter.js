import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/src/context/SessionContext'
import { useCalendar } from '@/src/hooks/useCalendar'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { DATE_RANGE_PRESETS, resolveDateRange } from '@/src/utils/dateRange'
import { Button } from './Button'
import { ListCard } from './Card'
import { DateInput } from './form/DateField'
import { HeaderPill } from './Header'
import { Row } from './Layout'
import { OptionRow } from './PickerSheet'
import { Section } from './Section'
import { Sheet } from './Sheet'

/** The header pill of a `useDateRange` result. `label` replaces the formatted range. */
export function DateRangeFilter({ range, label }) {
  const { formatDateRange } = useFormat()
  const sheet = useDisclosure()
  return (
    <>
      <HeaderPill
        icon="calendar-outline"
        label={label ?? formatDateRange(range)}
        onPress={sheet.open}
      />
      {sheet.isOpen && <DateRangeSheet range={range} onClose={sheet.close} />}
    </>
  )
}

export function DateRangeSheet({ range, onClose }) {
  const { t } = useTranslation()
  const { formatDateRange } = useFormat()
  const calendar = useCalendar()
  const [{ from, to }, setCustomRange] = useState(range)

  function selectRange(selection) {
    onClose()
    range.selectRange(selection)
  }

  return (
    <Sheet title={t('dateRange.title')} onClose={onClose}>
      <ListCard>
        {(range.presets ?? DATE_RANGE_PRESETS).map((preset) => (
          <OptionRow
            key={preset}
            option={{
              label: t(`dateRange.${preset}`),
              caption: formatDateRange(resolveDateRange({ preset }, calendar)),
            }}
            isSelected={preset === range.preset}
            onPress={() => selectRange({ preset })}
          />
        ))}
      </ListCard>
      <Section title={t('dateRange.custom')}>
        <Row>
          <DateInput
            label={t('dateRange.from')}
            value={from}
            maximumDate={calendar.today}
            onChange={(date) => setCustomRange({ from: date, to: date > to ? date : to })}
            isFlexible
          />
          <DateInput
            label={t('dateRange.to')}
            value={to}
            maximumDate={calendar.today}
            onChange={(date) => setCustomRange({ from: date < from ? date : from, to: date })}
            isFlexible
          />
        </Row>
      </Section>
      <Button label={t('apply')} onPress={() => selectRange({ preset: 'custom', from, to })} />
    </Sheet>
  )
}
