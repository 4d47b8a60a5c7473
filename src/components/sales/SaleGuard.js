import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { EmptyState, Header, QueryFallback, Screen, ScreenContent } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'

/** A selling screen that has only a status to show. Other props go to its `Header`. */
export function StatusScreen({ children, ...headerProps }) {
  return (
    <Screen header={<Header {...headerProps} />}>
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  )
}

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
