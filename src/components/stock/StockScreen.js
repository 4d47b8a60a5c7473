import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Header, PosFilter, Screen } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { findById } from '@/src/utils/records'
import { StockLevelList } from './StockLevelList'

/** The stock of the route's `posId`, or else of the remembered POS filter. */
export function StockScreen() {
  const { t } = useTranslation('stock')
  const params = useLocalSearchParams()
  const routePos = findById(useSession().posUnits, params.posId)
  const posFilter = usePosFilter()
  const posId = routePos?.id ?? posFilter.posId

  const header = (
    <Header title={t('title')} subtitle={routePos?.name} actions={!routePos && <PosFilter />} />
  )
  return (
    <Screen header={header}>
      <StockLevelList posId={posId} initialFilters={{ isLow: params.isLow === 'true' }} />
    </Screen>
  )
}
