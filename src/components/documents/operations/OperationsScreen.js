import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  ChipBar,
  EmptyState,
  FloatingButton,
  Header,
  NoMatchesState,
  PosFilter,
  Screen,
} from '@/src/components/common'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { DocumentList } from '../DocumentList'
import { DOCUMENT_TYPES } from '../documentTypes'
import { ActiveFilters, DocumentSearchField } from './DocumentFilters'
import { TypeChooser } from './TypeChooser'
import { useDocumentFilters } from './useDocumentFilters'

export function OperationsScreen() {
  const { t } = useTranslation('documents')
  const { posId } = usePosFilter()
  const filters = useDocumentFilters()
  const [type, setType] = useState()
  const chooser = useDisclosure()
  const isFiltered = filters.isActive || Boolean(type)
  const query = { ...filters.query, posId, type }
  const typeOptions = [
    { value: undefined, label: t('common:all') },
    ...DOCUMENT_TYPES.map((value) => ({ value, label: t(`plurals.${value}`) })),
  ]

  function clearFilters() {
    filters.clearAll()
    setType(undefined)
  }

  const header = (
    <Header title={t('common:tabs.operations')} navigation="none" actions={<PosFilter />}>
      <DocumentSearchField filters={filters} />
    </Header>
  )
  const firstUseState = (
    <EmptyState
      icon="receipt-outline"
      title={t('operations.emptyTitle')}
      message={t('operations.emptyMessage')}
      action={{ label: t('operations.newSale'), onPress: () => router.push('/sale') }}
      secondaryAction={{ label: t('operations.otherType'), onPress: chooser.open }}
    />
  )
  return (
    <Screen header={header}>
      <ChipBar options={typeOptions} value={type} onChange={setType} />
      <DocumentList
        // The key resets the scroll position when a filter changes.
        key={JSON.stringify(query)}
        filters={query}
        isPersisted={!isFiltered}
        header={filters.hasSelection && <ActiveFilters filters={filters} />}
        emptyState={isFiltered ? <NoMatchesState onClear={clearFilters} /> : firstUseState}
      />
      <FloatingButton label={t('chooser.title')} isLabelHidden onPress={chooser.open} />
      {chooser.isOpen && <TypeChooser onClose={chooser.close} />}
    </Screen>
  )
}
