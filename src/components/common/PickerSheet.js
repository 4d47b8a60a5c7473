import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/src/config/theme'
import { filterBySearch, normalizeSearchText } from '@/src/utils/search'
import { ListCard } from './Card'
import { CardList } from './CardList'
import { NoMatchesState } from './EmptyState'
import { Icon } from './Icon'
import { Column } from './Layout'
import { ListRow } from './ListRow'
import { SearchField } from './SearchField'
import { Sheet } from './Sheet'

const MAX_UNSEARCHED_OPTION_COUNT = 12

/** `option` holds `label` and any other `ListRow` props. */
export function OptionRow({
  option: { value, label, keywords, searchText, ...row },
  isSelected,
  onPress,
}) {
  const checkmark = isSelected ? <Icon name="checkmark-circle" size={22} color="primary" /> : null
  return (
    <ListRow
      title={label}
      aria-selected={isSelected}
      trailing={checkmark}
      onPress={onPress}
      {...row}
    />
  )
}

/**
 * A single choice among `options`, each `{ value, label }`. A long list is searchable by `label`,
 * `subtitle` and `keywords`.
 */
export function PickerSheet({ title, options, value, onSelect, onClose, footer }) {
  const records = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        searchText: normalizeSearchText([option.label, option.subtitle, option.keywords].join(' ')),
      })),
    [options],
  )

  function renderRow(option) {
    function selectOption() {
      onClose()
      onSelect(option.value)
    }
    return (
      <OptionRow
        key={String(option.value)}
        option={option}
        isSelected={option.value === value}
        onPress={selectOption}
      />
    )
  }

  const sheetProps = { title, onClose, footer }
  if (options.length > MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <SearchSheet
        records={records}
        renderRow={renderRow}
        getKey={(option) => String(option.value)}
        {...sheetProps}
      />
    )
  }
  return (
    <Sheet {...sheetProps}>
      <ListCard>{options.map(renderRow)}</ListCard>
    </Sheet>
  )
}

/** A full-height, searchable list of `records`, which need a normalized `searchText`. */
export function SearchSheet({
  records,
  renderRow,
  getKey,
  placeholder,
  searchAction,
  renderHeader,
  emptyState,
  children,
  ...sheetProps
}) {
  const [search, setSearch] = useState('')
  const matches = useMemo(() => filterBySearch(records, search), [records, search])
  return (
    <Sheet isFullHeight {...sheetProps}>
      <Column style={styles.search}>
        <SearchField
          value={search}
          onChange={setSearch}
          placeholder={placeholder}
          action={searchAction}
        />
      </Column>
      <CardList
        items={matches}
        renderRow={renderRow}
        getKey={getKey}
        header={renderHeader?.(search)}
        emptyState={search ? <NoMatchesState onClear={() => setSearch('')} /> : emptyState}
      />
      {children}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
})
