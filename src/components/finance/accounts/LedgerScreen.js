import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useAccount, useLedger } from '@/src/api/accounts'
import { EmptyState, Header, HeaderAction, PagedList, Row, Screen } from '@/src/components/common'
import { ShareTableAction } from '@/src/components/exports/ShareTableAction'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { BookFilter } from '../BookFilter'
import { ModeOffBanner } from '../ModeOffBanner'
import { PeriodFilter } from '../PeriodFilter'
import { useAccountingPeriod, useBookSelection } from '../useBookFilters'
import { AccountSheet } from './AccountSheet'
import { LedgerRow } from './LedgerRow'
import { LedgerSummary, RetainedEarningsNotice } from './LedgerSummary'

export function LedgerScreen() {
  const { t } = useTranslation('finance')
  const { id } = useLocalSearchParams()
  const { can } = useSession()
  const { formatDay } = useFormat()
  const selection = useBookSelection()
  const period = useAccountingPeriod('ledgerPeriod', 'thisMonth')
  const query = { ...selection.query, from: period.from, to: period.to }
  const { data: account } = useAccount(id)
  const ledger = useLedger(id, query)
  const sheet = useDisclosure()

  const actions = account && (
    <>
      {can('administer') && (
        <HeaderAction icon="create-outline" label={t('accounts.edit')} onPress={sheet.open} />
      )}
      <ShareTableAction
        route="/accounts/{id}/ledger"
        path={{ id }}
        query={query}
        title={account.name}
      />
    </>
  )
  const header = (
    <Header
      title={account?.name ?? t('ledger.title')}
      subtitle={account && `${account.code} · ${t(`codes:${account.accountClass}`)}`}
      actions={actions}
    >
      <Row gap="sm" isWrapping>
        <PeriodFilter period={period} />
        <BookFilter selection={selection} />
      </Row>
    </Header>
  )
  const summary = ledger.data && (
    <>
      <LedgerSummary totals={ledger.data.totals} period={period} />
      {account?.key === 'retained_earnings' && (
        <RetainedEarningsNotice book={selection.book} date={period.to} />
      )}
    </>
  )
  return (
    <Screen header={header}>
      <ModeOffBanner />
      <PagedList
        // The key resets the scroll position when a filter changes.
        key={JSON.stringify(query)}
        query={ledger}
        items={ledger.data?.rows.filter((row) => row.entryId)}
        header={summary}
        getSectionTitle={(row) => formatDay(row.date)}
        renderRow={(row) => <LedgerRow row={row} />}
        emptyState={
          <EmptyState
            icon="book-outline"
            title={t('ledger.emptyTitle')}
            message={t('ledger.emptyMessage')}
          />
        }
      />
      {sheet.isOpen && <AccountSheet account={account} onClose={sheet.close} />}
    </Screen>
  )
}
