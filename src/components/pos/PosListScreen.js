import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useTenderTotals } from '@/src/api/pos'
import {
  Card,
  DetailSkeleton,
  Figure,
  FloatingButton,
  Header,
  ListRow,
  PagedList,
  QueryFallback,
  Screen,
  ScreenContent,
  Text,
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
  return (
    <Card gap="xs">
      <Text variant="label" color="textMuted">
        {t('list.takenInAll')}
      </Text>
      <Figure variant="hero">{formatMoney(sumField('amount'))}</Figure>
      <Text variant="caption" color="textMuted">
        {describeSalesCounts({
          saleCount: sumField('saleCount').toNumber(),
          returnCount: sumField('returnCount').toNumber(),
        })}
      </Text>
    </Card>
  )
}

function PosRow({ pos, total }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  return (
    <ListRow
      icon="storefront-outline"
      tone={pos.active ? 'primary' : 'neutral'}
      title={pos.name}
      subtitle={pos.address}
      value={formatMoney(total.amount)}
      caption={describeSalesCounts(total)}
      badge={pos.active ? null : { label: t('inactive'), tone: 'neutral' }}
      onPress={() => router.push(`/pos/${pos.id}`)}
    />
  )
}
