import { useTranslation } from 'react-i18next'
import { Animated, View } from 'react-native'
import { Icon, Text, Touchable } from '@/src/components/common'
import { fonts, MIN_TOUCH_SIZE, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { CELL_PADDING, getNextSort, isNumericColumn } from './tableLayout'

/** One cell per column. The first moves by `scrollX`, so it stays fixed over the others. */
function Cells({ columns, scrollX, isTinted, renderCell }) {
  const styles = useStyles()
  return columns.map((column, index) => {
    const style = [styles.cell, isTinted && styles.tinted, { width: column.width }]
    return index === 0 ? (
      <Animated.View
        key={column.key}
        style={[style, styles.pinned, { transform: [{ translateX: scrollX }] }]}
      >
        {renderCell(column, index)}
      </Animated.View>
    ) : (
      <View key={column.key} style={style}>
        {renderCell(column, index)}
      </View>
    )
  })
}

function Heading({ column, sort, onSort }) {
  const { t } = useTranslation('reports')
  const styles = useStyles()
  const isSorted = sort?.key === column.key
  const color = isSorted ? 'primary' : 'textMuted'
  const style = [styles.heading, isNumericColumn(column) && styles.numericHeading]
  const label = (
    <Text
      variant="label"
      color={color}
      align={isNumericColumn(column) ? 'right' : 'left'}
      numberOfLines={2}
      style={styles.label}
    >
      {column.label}
    </Text>
  )
  if (!onSort) return <View style={style}>{label}</View>
  return (
    <Touchable
      aria-label={t('sortBy', { label: column.label })}
      aria-selected={isSorted}
      onPress={() => onSort(getNextSort(sort, column))}
      style={style}
    >
      {label}
      {isSorted && (
        <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={13} color={color} />
      )}
    </Touchable>
  )
}

export function TableHeader({ columns, scrollX, sort, onSort }) {
  return (
    <View style={useStyles().row}>
      <Cells
        columns={columns}
        scrollX={scrollX}
        isTinted
        renderCell={(column) => <Heading column={column} sort={sort} onSort={onSort} />}
      />
    </View>
  )
}

/** Shows that more columns follow, until the table is scrolled to `maxScrollX`. */
export function ScrollHint({ scrollX, maxScrollX }) {
  const opacity = scrollX.interpolate({
    inputRange: [maxScrollX - spacing.xl, maxScrollX],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  })
  return (
    <Animated.View style={[useStyles().scrollHint, { opacity }]}>
      <Icon name="chevron-forward" size={14} color="primary" />
    </Animated.View>
  )
}

/** `texts` holds the formatted value of each column. */
export function TableRow({ columns, texts, scrollX, isStrong, onPress, style }) {
  const styles = useStyles()
  const Container = onPress ? Touchable : View
  const description = texts.map((text, index) =>
    index > 0 && text ? `${columns[index].label} ${text}` : text,
  )

  function getTextColor(column, index) {
    if (index === 0) return onPress ? 'primary' : 'text'
    return isNumericColumn(column) && !/[1-9]/.test(texts[index]) ? 'textMuted' : 'text'
  }

  return (
    <Container
      accessible
      aria-label={description.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <Cells
        columns={columns}
        scrollX={scrollX}
        isTinted={isStrong}
        renderCell={(column, index) => (
          <Text
            variant={isNumericColumn(column) ? 'figure' : 'detail'}
            color={getTextColor(column, index)}
            align={isNumericColumn(column) ? 'right' : 'left'}
            numberOfLines={3}
            style={[styles.text, (isStrong || (onPress && index === 0)) && styles.strong]}
          >
            {texts[index]}
          </Text>
        )}
      />
    </Container>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  cell: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', backgroundColor: colors.card },
  tinted: { backgroundColor: colors.field },
  pinned: { zIndex: 1, borderRightWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: CELL_PADDING, marginVertical: spacing.sm },
  strong: { fontFamily: fonts.semibold },
  heading: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: CELL_PADDING,
  },
  numericHeading: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
  scrollHint: {
    position: 'absolute',
    right: 0,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.primarySoft,
  },
}))
