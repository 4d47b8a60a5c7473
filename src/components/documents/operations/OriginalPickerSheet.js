import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Column, EmptyState, NoMatchesState, SearchField, Sheet } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { DocumentList } from '../DocumentList'
import { APPEARANCE_BY_TYPE } from '../documentTypes'

/** Picks the posted sale or purchase that a return refers to. */
export function OriginalPickerSheet({ type, onSelect, onClose }) {
  const { t } = useTranslation('documents')
  const { posId } = usePosFilter()
  const [search, setSearch] = useState('')
  const debouncedSearch = useDebouncedValue(search.trim())
  const emptyState = debouncedSearch ? (
    <NoMatchesState onClear={() => setSearch('')} />
  ) : (
    <EmptyState
      icon={APPEARANCE_BY_TYPE[type].icon}
      title={t('originalPicker.emptyTitle')}
      message={t('originalPicker.emptyMessage', { context: type })}
    />
  )
  return (
    <Sheet title={t('originalPicker.title', { context: type })} isFullHeight onClose={onClose}>
      <Column style={styles.search}>
        <SearchField value={search} onChange={setSearch} placeholder={t('filters.search')} />
      </Column>
      <DocumentList
        filters={{ type, posId, status: 'posted', search: debouncedSearch }}
        emptyState={emptyState}
        onSelect={onSelect}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } })
