import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStatement } from '@/src/api/statements'
import {
  EmptyState,
  Header,
  QueryContent,
  Row,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { ShareTableAction } from '@/src/components/exports/ShareTableAction'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { BookFilter } from '../BookFilter'
import { ModeOffBanner } from '../ModeOffBanner'
import { PeriodFilter } from '../PeriodFilter'
import { BOOKS_BY_POS, useAccountingPeriod, useBookSelection } from '../useBookFilters'
import { AggregatedStatement } from './AggregatedStatement'
import { AsOfDateFilter } from './AsOfDateFilter'
import { STATEMENTS } from './statementDefinitions'
import { buildRowRoute, hasAmounts } from './statementRows'
import { StatementSkeleton } from './StatementSection'

export function StatementScreen() {
  const { name } = useLocalSearchParams()
  return STATEMENTS[name] ? <Statement name={name} /> : <Redirect href="/finance" />
}

function Statement({ name }) {
  const { t } = useTranslation('statements')
  const { Body, icon, tone, isAsOfDate, isFromDocuments } = STATEMENTS[name]
  const { business } = useSession()
  const selection = useBookSelection()
  const period = useAccountingPeriod('statementPeriod', 'thisMonth')
  const [asOfDate, setAsOfDate] = useState(useFormat().getToday)
  const dates = isAsOfDate ? { to: asOfDate } : { from: period.from, to: period.to }
  const query = { ...selection.query, ...dates }
  const statement = useStatement(name, query)
  const title = t(`names.${name}`)

  const openRow = (row, book = selection.book) =>
    router.push(buildRowRoute(row, { business, book, ...dates }))
  const onRowPress = isFromDocuments && !business.financialMode ? undefined : openRow

  const header = (
    <Header
      title={title}
      actions={<ShareTableAction route={`/reports/${name}`} query={query} title={title} />}
    >
      <Row gap="sm" isWrapping>
        {isAsOfDate ? (
          <AsOfDateFilter date={asOfDate} onSelect={setAsOfDate} />
        ) : (
          <PeriodFilter period={period} />
        )}
        <BookFilter selection={selection} canGroup />
      </Row>
    </Header>
  )
  const emptyState = (
    <EmptyState icon={icon} tone={tone} title={t('emptyTitle')} message={t(`empty.${name}`)} />
  )
  return (
    <Screen header={header}>
      {!isFromDocuments && <ModeOffBanner />}
      {selection.book === BOOKS_BY_POS ? (
        <AggregatedStatement
          name={name}
          statement={statement}
          emptyState={emptyState}
          onRowPress={onRowPress}
        />
      ) : (
        <ScreenContent onRefresh={statement.refetch}>
          <QueryContent query={statement} skeleton={<StatementSkeleton />}>
            {(table) =>
              hasAmounts(table) ? <Body table={table} onRowPress={onRowPress} /> : emptyState
            }
          </QueryContent>
        </ScreenContent>
      )}
    </Screen>
  )
}
