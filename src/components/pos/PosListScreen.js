import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useTenderTotals } from '@/src/api/pos'
import {
  DetailSkeleton,
  FigureCard,
  FloatingButton,
  getInactiveBadge,
  Header,
  ListRow,
  PagedList,
  QueryFallback,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { sumDecimals } from '@/src/utils/money'
import { describeSalesCounts } from './salesCounts'

const NO_SALES = { amount: '0.00', saleCount: 0, returnCount: 0 }

export function PosListScreen() {
  const { t } = useTranslation('pos')
  const { posUnits, can } = useSession()
  const totals = useTenderTotals()
  const findTotal = (pos) => totals.data.find(({ posId }) => posId === pos.id) ?? NO_SALES

  return (
    <Screen header={<Header title={t('title')} />}>
      {totals.data ? (
        <PagedList
          query={totals}
          items={posUnits}
          header={posUnits.length > 1 && <TodayCard totals={totals.data} />}
          getSectionTitle={() => t('list.stores')}
          renderRow={(pos) => <PosRow pos={pos} total={findTotal(pos)} />}
        />
      ) : (
        <ScreenContent>
          <QueryFallback query={totals} skeleton={<DetailSkeleton />} />
        </ScreenContent>
      )}
      {can('administer') && (
        <FloatingButton label={t('add')} onPress={() => router.push('/settings/stores/edit')} />
      )}
    </Screen>
  )
}

function TodayCard({ totals }) {
  const { t } = useTranslation('pos')
  const { formatMoney } = useFormat()
  const sumField = (name) => sumDecimals(totals.map((total) => total[name]))
  const caption = describeSalesCounts({
    saleCount: sumField('saleCount').toNumber(),
    returnCount: sumField('returnCount').toNumber(),
  })
  return (
    <FigureCard
      label={t('list.takenInAll')}
      value={formatMoney(sumField('amount'))}
      caption={caption}
    />
  )
}

function PosRow({ pos, total }) {
  const { formatMoney } = useFormat()
  return (
    <ListRow
      icon="storefront-outline"
      tone={pos.active ? 'primary' : 'neutral'}
      title={pos.name}
      subtitle={pos.address}
      value={formatMoney(total.amount)}
      caption={describeSalesCounts(total)}
      badge={getInactiveBadge(pos)}
      onPress={() => router.push(`/pos/${pos.id}`)}
    />
  )
}
