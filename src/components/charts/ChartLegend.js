import { StyleSheet, View } from 'react-native'
import { Row, Text } from '@/src/components/common'
import { useColors } from '@/src/hooks/useTheme'

/** `shape` is 'square', 'line' or 'dashes'. `color` is a colour value. */
export function LegendMark({ shape = 'square', color }) {
  const style = [styles[shape], { backgroundColor: color }]
  return (
    <View style={styles.mark}>
      <View style={style} />
      {shape === 'dashes' && <View style={style} />}
    </View>
  )
}

/** `items` are `{ label, shape, color }`, where `color` is a key of the theme's colours. */
export function ChartLegend({ items }) {
  const colors = useColors()
  return (
    <Row aria-hidden justify="center" gap="lg" isWrapping style={styles.legend}>
      {items.map(({ label, shape, color }) => (
        <Row key={label} gap="xs">
          <LegendMark shape={shape} color={colors[color]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
  mark: { flexDirection: 'row', gap: 3, marginRight: 2 },
  square: { width: 10, height: 10, borderRadius: 3 },
  line: { width: 14, height: 3, borderRadius: 2 },
  dashes: { width: 5, height: 2, borderRadius: 1 },
})
