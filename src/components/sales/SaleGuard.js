import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { EmptyState, QueryFallback, StatusScreen } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'

/** Renders `children` once the member has a POS and the phone has the catalog. */
export function SaleGuard({ skeleton, children, ...headerProps }) {
  const { t } = useTranslation('sales')
  const catalog = useCatalog()
  const hasPos = useSession().activePosUnits.length > 0
  if (hasPos && catalog.data) return children
  return (
    <StatusScreen {...headerProps}>
      {hasPos ? (
        <QueryFallback query={catalog} skeleton={skeleton} />
      ) : (
        <EmptyState
          icon="storefront-outline"
          title={t('sell.noPosTitle')}
          message={t('sell.noPosMessage')}
        />
      )}
    </StatusScreen>
  )
}
