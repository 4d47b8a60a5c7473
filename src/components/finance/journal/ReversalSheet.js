import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useReverseJournalEntry } from '@/src/api/journals'
import { DateField, FormSheet, Text } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { rules } from '@/src/utils/validation'
import { getFirstOpenDate } from '../bookDates'

const schema = Joi.object({ date: rules.selection.required() })

export function ReversalSheet({ entry, onClose }) {
  const { t } = useTranslation('finance')
  const { formatMoney, getToday } = useFormat()
  const { showSuccess } = useFeedback()
  const id = useGeneratedId()
  const reverseEntry = useReverseJournalEntry(entry.id)
  const firstOpenDate = getFirstOpenDate(useSession().business)
  const isClosed = entry.date < firstOpenDate
  const minimumDate = isClosed ? firstOpenDate : entry.date
  const apiForm = useApiForm({
    schema,
    defaultValues: { date: minimumDate },
    async onSubmit({ date }) {
      await reverseEntry.mutateAsync({ id, date })
      showSuccess(t('reversal.done'))
      onClose()
    },
  })

  return (
    <FormSheet
      {...apiForm}
      title={t('reversal.title')}
      submitLabel={t('reversal.confirm')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Text variant="detail" color="textMuted">
        {t('reversal.message', { total: formatMoney(entry.total) })}
      </Text>
      <DateField
        name="date"
        label={t('reversal.date')}
        hint={isClosed ? t('reversal.closedHint') : undefined}
        minimumDate={minimumDate}
        maximumDate={getToday()}
      />
    </FormSheet>
  )
}
