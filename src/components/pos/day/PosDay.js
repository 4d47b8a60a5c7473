import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePosDay, useWarehouseSummaries } from '@/src/api/pos'
import {
  DetailSkeleton,
  ListCard,
  ListRow,
  QueryContent,
  ScreenContent,
  Section,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { CashSection, MemberSection, MethodList, SalesSection } from './DayBreakdown'
import { DaySelector } from './DaySelector'
import { TenderCard } from './TenderCard'

export function PosDay({ posId, onOpenWarehouse }) {
  const { getToday } = useFormat()
  const [date, setDate] = useState(getToday)
  const dayQuery = usePosDay(posId, date)
  const warehouses = useWarehouseSummaries(posId)

  return (
    <ScreenContent onRefresh={() => Promise.all([dayQuery.refetch(), warehouses.refetch()])}>
      <DaySelector date={date} onChange={setDate} />
      <QueryContent query={dayQuery} skeleton={<DetailSkeleton chartHeight={90} />}>
        {(day) => (
          <>
            <TenderCard posId={posId} day={day} />
            {day.members.length > 0 && (
              <>
                <MethodList methods={day.methods} unpaid={day.unpaid} />
                <MemberSection members={day.members} />
                <SalesSection totals={day.totals} />
              </>
            )}
            <CashSection cash={day.cash} />
          </>
        )}
      </QueryContent>
      {warehouses.data && (
        <WarehouseSection warehouses={warehouses.data} onOpen={onOpenWarehouse} />
      )}
    </ScreenContent>
  )
}

function WarehouseSection({ warehouses, onOpen }) {
  const { t } = useTranslation('pos')
  const { formatMoney } = useFormat()
  return (
    <Section title={t('warehouses.title')} detail={t('warehouses.now')}>
      <ListCard>
        {warehouses.map(({ id, name, value, productCount, lowStockCount: count }) => (
          <ListRow
            key={id}
            icon="cube-outline"
            title={name}
            subtitle={t('warehouses.productCount', { count: productCount })}
            value={formatMoney(value)}
            badge={count ? { label: t('warehouses.lowCount', { count }), tone: 'warning' } : null}
            onPress={() => onOpen(id)}
          />
        ))}
      </ListCard>
    </Section>
  )
}
