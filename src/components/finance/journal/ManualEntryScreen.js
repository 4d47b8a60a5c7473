import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useAccounts } from '@/src/api/accounts'
import { useJournalEntry, usePostJournalEntry } from '@/src/api/journals'
import {
  Card,
  DateField,
  FormScreen,
  Header,
  PendingScreen,
  Row,
  SelectField,
  TextField,
  toPosOption,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { getFirstOpenDate } from '../bookDates'
import { buildHeadOfficeOption } from '../BookFilter'
import { EntryFooter } from './EntryFooter'
import { EntryLines } from './EntryLines'
import { EMPTY_LINE, entrySchema, toFormLine } from './manualEntry'

export function ManualEntryScreen() {
  const { t } = useTranslation('finance')
  const { duplicateId } = useLocalSearchParams()
  const accounts = useAccounts({ active: true })
  const original = useJournalEntry(duplicateId, { enabled: Boolean(duplicateId) })
  const pendingQuery = [accounts, original].find((query) => query.isEnabled && !query.data)
  const title = t('journal.add')
  if (pendingQuery) return <PendingScreen title={title} navigation="close" query={pendingQuery} />
  return <EntryForm title={title} accounts={accounts.data} original={original.data} />
}

function EntryForm({ title, accounts, original }) {
  const { t } = useTranslation('finance')
  const { business, posUnits } = useSession()
  const { showSuccess } = useFeedback()
  const { posId } = useWorkingPos()
  const today = useFormat().getToday()
  const id = useGeneratedId()
  const postEntry = usePostJournalEntry()
  const content = original
    ? { memo: original.memo, posId: original.posId, lines: original.lines.map(toFormLine) }
    : { memo: '', posId, lines: [EMPTY_LINE, EMPTY_LINE] }
  const { form, submit } = useApiForm({
    schema: entrySchema,
    defaultValues: { ...content, date: today },
    async onSubmit(values) {
      await postEntry.mutateAsync({ id, ...values })
      showSuccess(t('form.posted'))
      router.replace(`/books/journal/${id}`)
    },
  })

  return (
    <FormScreen
      form={form}
      header={<Header title={title} navigation="close" />}
      footer={<EntryFooter submit={submit} />}
    >
      <Card gap="md">
        <TextField name="memo" label={t('columns:memo')} placeholder={t('form.memoPlaceholder')} />
        <Row align="flex-start">
          <DateField
            name="date"
            label={t('columns:date')}
            minimumDate={getFirstOpenDate(business)}
            maximumDate={today}
            isFlexible
          />
          <SelectField
            name="posId"
            label={t('common:store')}
            options={[...posUnits.map(toPosOption), buildHeadOfficeOption(null)]}
            isFlexible
          />
        </Row>
      </Card>
      <EntryLines accounts={accounts} />
    </FormScreen>
  )
}
