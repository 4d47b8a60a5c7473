import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Header, NoMatchesState, Screen } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { DocumentList } from '../DocumentList'
import { ActiveFilters, DocumentSearchField } from './DocumentFilters'
import { useDocumentFilters } from './useDocumentFilters'

/** The documents that the route's parameters select. The user may change the status and period. */
export function DocumentsScreen() {
  const { t } = useTranslation('documents')
  const params = useLocalSearchParams()
  const { title, posId, contactId, agentId, productId } = params
  // The router joins an array parameter with commas.
  const type = params.type && String(params.type).split(',')
  const filters = useDocumentFilters(params)
  const pos = findById(useSession().posUnits, posId)
  // Without `from`, `to` is not a period that the filter sheet can show, so it stays fixed.
  const to = params.from ? undefined : params.to

  const header = (
    <Header title={title ?? t([`plurals.${type?.[0]}`, 'list.title'])} subtitle={pos?.name}>
      <DocumentSearchField filters={filters} />
    </Header>
  )
  return (
    <Screen header={header}>
      <DocumentList
        filters={{ type, posId, contactId, agentId, productId, to, ...filters.query }}
        header={filters.hasSelection && <ActiveFilters filters={filters} />}
        emptyState={filters.isActive ? <NoMatchesState onClear={filters.clearAll} /> : undefined}
      />
    </Screen>
  )
}
