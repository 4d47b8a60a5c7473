import { View } from 'react-native'
import { Column, Row, Text } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook, useColors } from '@/src/hooks/useTheme'
import { createLengthScale } from './chartLayout'

// The rest of the width is for the amount at the end of the longest bar.
const MAX_BAR_PERCENT = 72

/**
 * Horizontal bars of money on one scale. `groups` are `{ label, bars: [{ label, value, color }] }`.
 * A negative bar is hollow.
 */
export function GroupedBars({ groups }) {
  const colors = useColors()
  const styles = useStyles()
  const { formatCompactMoney } = useFormat()
  const getFraction = createLengthScale(groups.flatMap(({ bars }) => bars.map((bar) => bar.value)))

  function renderBars(bars) {
    const nonzeroBars = bars.filter((bar) => Number(bar.value) !== 0)
    if (nonzeroBars.length === 0) {
      return (
        <Text variant="caption" color="textMuted" style={styles.zero}>
          {formatCompactMoney(0)}
        </Text>
      )
    }
    return nonzeroBars.map(({ label, value, color }) => {
      const width = `${getFraction(value) * MAX_BAR_PERCENT}%`
      const backgroundColor = Number(value) > 0 ? colors[color] : colors.transparent
      return (
        <Row key={label} gap="sm" accessible aria-label={`${label} ${formatCompactMoney(value)}`}>
          <View style={[styles.bar, { width, backgroundColor, borderColor: colors[color] }]} />
          <Text variant="captionStrong">{formatCompactMoney(value)}</Text>
        </Row>
      )
    })
  }

  return (
    <View>
      {groups.map(({ label, bars }) => (
        <Row key={label} gap="sm">
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Column isFlexible style={styles.bars}>
            {renderBars(bars)}
          </Column>
        </Row>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  label: { width: 78 },
  zero: { paddingLeft: 8 },
  bars: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 36,
    paddingVertical: 6,
    borderLeftWidth: 1,
    borderColor: colors.borderStrong,
  },
  bar: {
    flexShrink: 1,
    height: 16,
    borderWidth: 1.5,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
}))
