import { View } from 'react-native'
import { Column, Row, Text } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook, useColors } from '@/src/hooks/useTheme'
import { createLengthScale } from './chartLayout'

// The rest of the width is for the amount at the end of the longest bar.
const MAX_BAR_PERCENT = 72

/** Horizontal bars of money on one scale. `groups` are `{ label, bars: [{ value, color }] }`. */
export function GroupedBars({ groups }) {
  const colors = useColors()
  const styles = useStyles()
  const { formatCompactMoney } = useFormat()
  const getFraction = createLengthScale(groups.flatMap(({ bars }) => bars.map((bar) => bar.value)))

  function renderBar({ value, color }) {
    const fraction = getFraction(value)
    const size = { width: `${fraction * MAX_BAR_PERCENT}%`, backgroundColor: colors[color] }
    return (
      <Row key={color} gap="sm">
        <View style={[styles.bar, size]} />
        <Text
          variant={fraction ? 'captionStrong' : 'caption'}
          color={fraction ? 'text' : 'textMuted'}
        >
          {formatCompactMoney(value)}
        </Text>
      </Row>
    )
  }

  return (
    <View>
      {groups.map(({ label, bars }) => (
        <Row key={label} gap="sm">
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Column isFlexible style={styles.bars}>
            {bars.map(renderBar)}
          </Column>
        </Row>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  label: { width: 78 },
  bars: { paddingVertical: 6, borderLeftWidth: 1, borderColor: colors.borderStrong },
  bar: { flexShrink: 1, height: 14, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
}))
