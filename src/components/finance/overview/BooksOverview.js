import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useStatement } from '@/src/api/statements'
import {
  Card,
  FloatingButton,
  QueryContent,
  ScreenContent,
  Skeleton,
  SkeletonBlock,
  Touchable,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { resolveDateRange } from '@/src/utils/dateRange'
import { buildStatementRoute } from '../bookRoutes'
import { ProfitCard } from '../statements/ProfitCard'
import { FinanceLinks } from './FinanceLinks'
import { StatementTiles } from './StatementTiles'

export function BooksOverview() {
  const { t } = useTranslation('finance')
  const { formatDateRange, getToday } = useFormat()
  const { can } = useSession()
  const { posId } = usePosFilter()
  const range = resolveDateRange({ preset: 'thisMonth' }, { today: getToday() })
  const statement = useStatement('income-statement', { ...range, posId })

  return (
    <>
      <ScreenContent onRefresh={statement.refetch}>
        <QueryContent query={statement} skeleton={<ProfitSkeleton />}>
          {({ totals }) => (
            <Touchable onPress={() => router.push(buildStatementRoute('income-statement', range))}>
              <ProfitCard totals={totals} period={formatDateRange(range)} />
            </Touchable>
          )}
        </QueryContent>
        <StatementTiles />
        <FinanceLinks title={t('sections.books')} names={['accounts', 'journal']} />
        <FinanceLinks
          title={t('sections.control')}
          names={['reconciliation', 'audit', 'settings']}
        />
      </ScreenContent>
      {can('administer') && (
        <FloatingButton label={t('journal.add')} onPress={() => router.push('/books/edit/entry')} />
      )}
    </>
  )
}

function ProfitSkeleton() {
  return (
    <Skeleton>
      <Card gap="lg">
        <SkeletonBlock width={120} height={10} />
        <SkeletonBlock width="55%" height={34} />
        <SkeletonBlock width="40%" height={10} />
        <SkeletonBlock height={18} />
        <SkeletonBlock width="75%" height={18} />
      </Card>
    </Skeleton>
  )
}
