import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { useBottomInset } from '@/src/hooks/useBottomInset'
import { useRefreshControl } from '@/src/hooks/useRefreshControl'
import { createStylesHook, useColors } from '@/src/hooks/useTheme'
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton'
import { ListCell } from './ListCell'
import { SectionTitle } from './Section'

const getId = (item) => item.id
// By default FlashList keeps the scroll position, which would hide a row added at the top.
const NO_POSITION_MAINTENANCE = { disabled: true }

/**
 * A virtualized list drawn as a card, or as one card per `getSectionTitle(item)`. It returns to the
 * top when `scrollResetKey`, such as a search text, changes.
 */
export function CardList({
  items,
  renderRow,
  getKey = getId,
  getSectionTitle,
  header,
  footer,
  emptyState,
  isLoadingMore,
  onEndReached,
  onRefresh,
  scrollResetKey,
}) {
  const styles = useStyles()
  const colors = useColors()
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE
  const listRef = useRef(null)
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  function renderItem({ item, index }) {
    const title = getSectionTitle?.(item)
    const isOutsideSection = (other) => !other || getSectionTitle?.(other) !== title
    const isFirst = isOutsideSection(items[index - 1])
    const isLast = isOutsideSection(items[index + 1])
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && title ? <SectionTitle title={title} style={styles.sectionTitle} /> : null}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {renderRow(item)}
        </View>
      </View>
    )
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getKey}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={isLoadingMore ? <ActivityIndicator color={colors.primary} /> : footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        paddingBottom,
      }}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionTitle: { paddingBottom: spacing.sm },
  sectionEnd: { paddingBottom: spacing.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  lastRow: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
}))
