import { arc, pie } from 'd3-shape'
import { StyleSheet, View } from 'react-native'
import { Circle, Path, Svg } from 'react-native-svg'
import { Column, Row, Text } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'
import { sumDecimals } from '@/src/utils/money'
import { mergeTrailingItems } from './chartData'
import { LegendMark } from './ChartLegend'

const SIZE = 128
const RADIUS = SIZE / 2
const THICKNESS = 18

const buildArcPath = arc()
  .innerRadius(RADIUS - THICKNESS)
  .outerRadius(RADIUS)
  .cornerRadius(4)
  .padAngle(0.03)
// A negative amount has no slice and no share, but stays in the legend.
const layOutSlices = pie()
  .sort(null)
  .value((item) => Math.max(Number(item.value), 0))

/** `items` are `{ key, label, value }` of money, largest first. The center shows their sum. */
export function DonutChart({ items, caption, otherLabel }) {
  const { series, border } = useColors()
  const { formatCompactMoney, formatMoney, formatPercent } = useFormat()
  const slices = layOutSlices(mergeTrailingItems(items, series.length, otherLabel))
  const visibleSlices = slices.filter((slice) => slice.value > 0)
  const getPercent = (slice) => ((slice.endAngle - slice.startAngle) / (2 * Math.PI)) * 100

  return (
    <Row gap="lg" style={styles.chart}>
      <View style={styles.donut}>
        <Svg
          width={SIZE}
          height={SIZE}
          viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          {visibleSlices.length === 0 && (
            <Circle
              r={RADIUS - THICKNESS / 2}
              fill="none"
              stroke={border}
              strokeWidth={THICKNESS}
            />
          )}
          {visibleSlices.map((slice) => (
            <Path key={slice.data.key} d={buildArcPath(slice)} fill={series[slice.index]} />
          ))}
        </Svg>
        <Text variant="title" allowFontScaling={false}>
          {formatCompactMoney(sumDecimals(items.map((item) => item.value)))}
        </Text>
        <Text variant="caption" color="textMuted" allowFontScaling={false}>
          {caption}
        </Text>
      </View>
      <Column gap="sm" isFlexible>
        {slices.map((slice) => (
          <View key={slice.data.key}>
            <Row gap="xs">
              <LegendMark color={series[slice.index]} />
              <Text variant="captionStrong" numberOfLines={2} style={styles.name}>
                {slice.data.label}
              </Text>
              {slice.value > 0 && (
                <Text variant="caption" color="textMuted">
                  {formatPercent(getPercent(slice), 0)}
                </Text>
              )}
            </Row>
            <Text variant="caption" color="textMuted" style={styles.amount}>
              {formatMoney(slice.data.value)}
            </Text>
          </View>
        ))}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  chart: { paddingVertical: 6 },
  donut: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1 },
  amount: { paddingLeft: 16 },
})
