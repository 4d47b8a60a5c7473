import { useLocalSearchParams } from 'expo-router'
import Joi from 'joi'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAttendanceRecord, useCorrectRecord } from '@/src/api/attendance'
import { useMember } from '@/src/api/members'
import { FlagBanners } from '@/src/components/attendance/FlagBanners'
import { getWorkedMs } from '@/src/components/attendance/workedTime'
import {
  Card,
  FormScreen,
  Header,
  KpiCard,
  PendingScreen,
  Row,
  TextField,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { formatDuration } from '@/src/utils/durations'
import { goBack } from '@/src/utils/navigation'
import { rules } from '@/src/utils/validation'
import { DateTimeField } from './DateTimeField'
import { toInstant, toLocalDateTime } from './localDateTime'

const TIME_FIELDS = ['clockIn', 'clockOut']

const schema = Joi.object({
  clockIn: rules.selection.required(),
  clockOut: rules.selection,
  reason: rules.name.required(),
})

export function CorrectionScreen() {
  const { t } = useTranslation('people')
  const query = useAttendanceRecord(useLocalSearchParams().id)
  if (!query.data) return <PendingScreen title={t('correction.title')} query={query} />
  return <CorrectionForm record={query.data} />
}

function CorrectionForm({ record }) {
  const { t } = useTranslation('people', { keyPrefix: 'correction' })
  const { toLocalTime } = useFormat()
  const { showSuccess } = useFeedback()
  const { data: member } = useMember(record.memberId)
  const correctRecord = useCorrectRecord(record.id)
  const [defaultValues] = useState(() => ({
    clockIn: toLocalDateTime(record.clockIn, toLocalTime),
    clockOut: record.clockOut && toLocalDateTime(record.clockOut, toLocalTime),
    reason: '',
  }))

  // The form shows whole minutes, so an untouched time is left out and keeps its seconds.
  function getChangedTimes(values) {
    const names = TIME_FIELDS.filter((name) => values[name] !== defaultValues[name])
    return Object.fromEntries(names.map((name) => [name, toInstant(values[name], toLocalTime)]))
  }

  const apiForm = useApiForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await correctRecord.mutateAsync({ ...getChangedTimes(values), reason: values.reason })
      showSuccess(t('done'))
      goBack()
    },
  })
  const values = useWatch({ control: apiForm.form.control })
  const describeDuration = (times) =>
    times.clockOut ? formatDuration(getWorkedMs(times)) : t('stillOpen')

  return (
    <FormScreen
      {...apiForm}
      header={<Header title={t('title')} subtitle={member?.displayName} navigation="close" />}
      submitLabel={t('submit')}
    >
      <FlagBanners flags={record.flags} />
      <Row align="stretch">
        <KpiCard label={t('recorded')} value={describeDuration(record)} />
        <KpiCard
          label={t('corrected')}
          value={describeDuration({ ...record, ...getChangedTimes(values) })}
          valueColor="primary"
        />
      </Row>
      <Card gap="md">
        <DateTimeField name="clockIn" />
        <DateTimeField name="clockOut" startValue={values.clockIn} />
        <TextField
          name="reason"
          label={t('reason')}
          placeholder={t('reasonPlaceholder')}
          hint={t('reasonHint')}
        />
      </Card>
    </FormScreen>
  )
}
