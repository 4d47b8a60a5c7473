import { useTranslation } from 'react-i18next'
import { DateRangeSheet, EmptyState } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { DASHBOARDS, TONES_BY_GROUP } from './dashboardDefinitions'
import { findKpi } from './kpis'

/** A dashboard with nothing to show for its filters, in a business that has sales. */
export function EmptyPeriod({ dashboard, range }) {
  const { t } = useTranslation('dashboards')
  const { formatValue } = useFormat()
  const { posId, selectPos } = usePosFilter()
  const hasOtherPosUnits = useSession().posUnits.length > 1 && Boolean(posId)
  const rangeSheet = useDisclosure()
  const { icon, group, heroKey, isBalance } = DASHBOARDS[dashboard.name]
  const { previousValue, type } = findKpi(dashboard, heroKey)
  const previousFigures = {
    previousValue: formatValue(previousValue, type),
    count: dashboard.dayCount,
  }
  const hasPrevious = !isBalance && Number(previousValue) !== 0
  const allStoresAction = { label: t('common:allStores'), onPress: () => selectPos(undefined) }

  return (
    <>
      <EmptyState
        icon={icon}
        tone={TONES_BY_GROUP[group]}
        title={t('empty.title', { context: dashboard.name })}
        message={hasPrevious ? t('empty.previous', previousFigures) : t('empty.message')}
        action={{ label: t('empty.changePeriod'), variant: 'secondary', onPress: rangeSheet.open }}
        secondaryAction={hasOtherPosUnits ? allStoresAction : undefined}
      />
      {rangeSheet.isOpen && <DateRangeSheet range={range} onClose={rangeSheet.close} />}
    </>
  )
}
