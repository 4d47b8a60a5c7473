import { useLocalSearchParams } from 'expo-router'
import Joi from 'joi'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRecordsToReview } from '@/src/api/attendance'
import { useCompensationBalances, useCreateCompensationEntry } from '@/src/api/compensation'
import { useMember } from '@/src/api/members'
import { combineQueries } from '@/src/api/queries'
import {
  Banner,
  Card,
  DetailRow,
  Divider,
  EmptyState,
  FormScreen,
  Header,
  PendingScreen,
  Screen,
  ScreenContent,
  Section,
  TextField,
} from '@/src/components/common'
import { ReviewSection } from '@/src/components/people/ReviewSection'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { sumDecimals } from '@/src/utils/money'
import { goBack } from '@/src/utils/navigation'
import { findById } from '@/src/utils/records'
import { rules } from '@/src/utils/validation'
import { MethodField } from './MethodField'
import { allocateSettlement } from './settlement'

const schema = Joi.object({ method: rules.selection.required(), note: rules.longText })

/** Pays a member's whole balance, each part from the POS that owes it. */
export function SettlementScreen() {
  const { t } = useTranslation('people', { keyPrefix: 'settlement' })
  const { memberId } = useLocalSearchParams()
  const { formatMoney } = useFormat()
  const { showSuccess } = useFeedback()
  const query = combineQueries([
    useMember(memberId),
    useCompensationBalances(memberId),
    useRecordsToReview({ memberId }),
  ])
  const [member, posBalances = [], reviewRecords] = query.data ?? []
  const payments = allocateSettlement(posBalances)
  const amount = formatMoney(sumDecimals(payments.map((payment) => payment.amount)))
  const recordPayment = useRecordPayment(memberId)
  const apiForm = useApiForm({
    schema,
    defaultValues: { method: 'cash', note: '' },
    async onSubmit(values) {
      for (const payment of payments) await recordPayment({ ...payment, ...values })
      showSuccess(t('done', { amount, name: member.displayName }))
      goBack()
    },
  })
  if (!member) return <PendingScreen title={t('title')} query={query} />

  const header = <Header title={t('title')} subtitle={member.displayName} navigation="close" />
  if (payments.length === 0) return <SettledScreen header={header} />
  return (
    <FormScreen {...apiForm} header={header} submitLabel={t('submit', { amount })}>
      {reviewRecords.length > 0 && <Banner tone="warning" message={t('reviewMessage')} />}
      <ReviewSection title={t('reviewFirst')} member={member} records={reviewRecords} />
      <Section title={t('owedByStore')}>
        <BalanceBreakdown posBalances={posBalances} total={amount} />
      </Section>
      <Card gap="md">
        <MethodField />
        <TextField name="note" label={t('note')} isOptional />
      </Card>
    </FormScreen>
  )
}

/** A repeat of the same payment reuses its id, so that a retry cannot pay twice. */
function useRecordPayment(memberId) {
  const { generateId } = useServices()
  const { getToday } = useFormat()
  const createEntry = useCreateCompensationEntry()
  const [idsByPayment] = useState(() => new Map())

  return function recordPayment(payment) {
    const key = `${payment.posId}:${payment.amount}`
    if (!idsByPayment.has(key)) idsByPayment.set(key, generateId())
    const id = idsByPayment.get(key)
    return createEntry.mutateAsync({ id, memberId, type: 'paid', date: getToday(), ...payment })
  }
}

function BalanceBreakdown({ posBalances, total }) {
  const { t } = useTranslation('people')
  const { posUnits } = useSession()
  const { formatMoney } = useFormat()
  return (
    <Card gap="sm">
      {posBalances.map(({ posId, balance }) => (
        <DetailRow
          key={posId}
          label={findById(posUnits, posId)?.name}
          value={formatMoney(balance)}
        />
      ))}
      <Divider />
      <DetailRow label={t('settlement.total')} value={total} isTotal />
    </Card>
  )
}

function SettledScreen({ header }) {
  const { t } = useTranslation('people')
  return (
    <Screen header={header}>
      <ScreenContent>
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('settlement.emptyTitle')}
          message={t('settlement.emptyMessage')}
          action={{ label: t('common:done'), onPress: goBack }}
        />
      </ScreenContent>
    </Screen>
  )
}
