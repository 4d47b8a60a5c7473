import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Animated, useWindowDimensions, View } from 'react-native'
import {
  loadNextPage,
  MAX_FONT_SCALE,
  QueryFallback,
  RefreshErrorBanner,
  ScreenContent,
  ListCell,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { useBottomInset } from '@/src/hooks/useBottomInset'
import { useRefreshControl } from '@/src/hooks/useRefreshControl'
import { createStylesHook, useColors } from '@/src/hooks/useTheme'
import { layOutColumns } from './tableLayout'
import { ScrollHint, TableHeader, TableRow } from './TableRow'
import { TableSkeleton } from './TableSkeleton'

// After a change of order, the list must not follow the row that was at the top.
const NO_POSITION_MAINTENANCE = { disabled: true }

/**
 * A `useApiTable` query as a table that fills a `Screen`, with a pinned header, first column and
 * totals. Every prop but `query` is optional:
 *
 * - `onRowPress(row)` applies to the rows for which `isRowPressable(row)`.
 * - `isRowStrong(row)` marks a section heading or a subtotal.
 * - `sort` is `{ key, isDescending }`, and `onSort(sort)` makes the headings pressable.
 * - `formatRowLabel(row)` may return the text of the first column.
 * - `emptyState` replaces a table without rows.
 */
export function TableView({ query, emptyState, ...gridProps }) {
  const styles = useStyles()
  const table = query.data
  if (!table && !query.isError && !query.isPaused) return <TableSkeleton />
  if (!table || (emptyState && table.rows.length === 0)) {
    return (
      <ScreenContent onRefresh={query.refetch}>
        {table ? emptyState : <QueryFallback query={query} />}
      </ScreenContent>
    )
  }
  return (
    <>
      {query.isError && (
        <View style={styles.padded}>
          <RefreshErrorBanner query={query} />
        </View>
      )}
      <TableGrid query={query} {...gridProps} />
    </>
  )
}

function TableGrid({
  query,
  onRowPress,
  isRowPressable = () => Boolean(onRowPress),
  isRowStrong,
  formatRowLabel,
  sort,
  onSort,
}) {
  const { t } = useTranslation()
  const { formatPercent, formatValue } = useFormat()
  const styles = useStyles()
  const colors = useColors()
  const { width: viewportWidth, fontScale } = useWindowDimensions()
  const [scrollX] = useState(() => new Animated.Value(0))
  const [trackScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true }),
  )
  const { rows, totals } = query.data
  const [pinnedColumn, ...scrollingColumns] = query.data.columns

  function formatCell(row, { key, type }) {
    // A percent keeps the server's decimal places, so that the column's digits line up.
    if (type === 'percent' && row[key])
      return formatPercent(row[key], row[key].split('.')[1].length)
    const text = key in row ? formatValue(row[key], type) : ''
    if (key !== pinnedColumn.key) return text
    return row === totals ? t('total') : (formatRowLabel?.(row) ?? text)
  }

  const columns = layOutColumns(
    query.data.columns.map((column) => ({
      ...column,
      label: column.label ?? t(`columns:${column.key}`),
    })),
    {
      listTexts: (column) => [...rows, totals].map((row) => formatCell(row, column)),
      viewportWidth,
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    },
  )
  const width = columns.reduce((sum, column) => sum + column.width, 0)
  const renderRow = (row, props) => (
    <TableRow
      columns={columns}
      texts={columns.map((column) => formatCell(row, column))}
      scrollX={scrollX}
      {...props}
    />
  )

  return (
    <View style={[styles.grid, { paddingBottom: useBottomInset() }]}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        onScroll={trackScroll}
      >
        <View style={{ width }}>
          <TableHeader columns={columns} scrollX={scrollX} sort={sort} onSort={onSort} />
          <View style={[styles.body, query.isPlaceholderData && styles.stale]}>
            <FlashList
              CellRendererComponent={ListCell}
              key={`${sort?.key} ${sort?.isDescending}`}
              data={rows}
              renderItem={({ item }) =>
                renderRow(item, {
                  isStrong: isRowStrong?.(item),
                  onPress: isRowPressable(item) ? () => onRowPress(item) : undefined,
                })
              }
              ListFooterComponent={
                query.isFetchingNextPage ? (
                  <ActivityIndicator color={colors.primary} style={styles.spinner} />
                ) : null
              }
              onEndReached={() => loadNextPage(query)}
              onEndReachedThreshold={1}
              refreshControl={useRefreshControl(query.refetch)}
              maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
              nestedScrollEnabled
            />
          </View>
          {scrollingColumns.some(({ key }) => key in totals) &&
            renderRow(totals, { isStrong: true, style: styles.totals })}
        </View>
      </Animated.ScrollView>
      {width > viewportWidth && <ScrollHint scrollX={scrollX} maxScrollX={width - viewportWidth} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  grid: { flex: 1, backgroundColor: colors.field },
  body: { flex: 1, backgroundColor: colors.card },
  stale: { opacity: 0.5 },
  totals: { borderTopWidth: 1, borderBottomWidth: 0, borderColor: colors.borderStrong },
  padded: { padding: spacing.md },
  spinner: { alignSelf: 'flex-start', margin: spacing.lg },
}))
