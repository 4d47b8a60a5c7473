import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { KpiCard, ListCard, ListRow, Row } from '@/src/components/common'
import { LiveMapCard } from '@/src/components/map/LiveMapCard'
import { useFormat } from '@/src/context/SessionContext'
import { sumDecimals } from '@/src/utils/money'

/** `rows` are the results of `buildStaffRows`. */
export function StaffSummary({ rows, posId }) {
  const { t } = useTranslation('people', { keyPrefix: 'summary' })
  const { formatMoney } = useFormat()
  const owedBalances = rows.map((row) => row.balance).filter((balance) => Number(balance) > 0)
  const reviewCount = rows.reduce((sum, row) => sum + row.reviewCount, 0)

  return (
    <>
      <Row align="stretch">
        <KpiCard
          label={t('clockedIn')}
          value={rows.filter((row) => row.status === 'in').length}
          caption={t('memberCount', { count: rows.filter((row) => row.active).length })}
        />
        <KpiCard
          label={t('owed')}
          value={formatMoney(sumDecimals(owedBalances))}
          caption={t('owedCount', { count: owedBalances.length })}
        />
      </Row>
      {rows.some((row) => row.trackLocation) && <LiveMapCard posId={posId} />}
      {reviewCount > 0 && (
        <ListCard>
          <ListRow
            icon="flag-outline"
            tone="warning"
            title={t('reviewCount', { count: reviewCount })}
            subtitle={t('reviewHint')}
            onPress={() => router.push({ pathname: '/staff/review', params: { posId } })}
          />
        </ListCard>
      )}
    </>
  )
}
