import { useState } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Line, Svg } from 'react-native-svg'
import { CARD_PADDING } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'
import { ChartLabel } from './ChartLabel'
import {
  AXIS_LINE_HEIGHT,
  createIndexScale,
  createValueScale,
  estimateLabelWidth,
  layOutAxisLabels,
} from './chartLayout'
import { ChartTooltip } from './ChartTooltip'
import { usePointSelection } from './usePointSelection'
import { useShortFormat } from './useShortFormat'

export const CHART_HEIGHT = 164

const CARD_INSET = 2 * (spacing.lg + CARD_PADDING + 1)
const TOP_MARGIN = 8
const RIGHT_MARGIN = 6
const AXIS_GAP = 8
// Label widths are estimates, so each label's box is wider than its estimate.
const LABEL_PADDING = 16

/**
 * The axes, grid, touch handling and tooltip of a chart of `points`, each `{ label, title? }`.
 *
 * - `panes` share the x axis. Each is `{ values, type, span?, includesZero? }`,
 *   where `span` is its `[top, bottom]` as fractions of the plot's height.
 * - `layout` is 'continuous' for lines, 'bands' for bars, or 'categories' for a few bars that are
 *   all labelled.
 * - `describePoint(point)` returns the tooltip's `{ value, detail? }`.
 * - `renderMarks(plot)` draws in SVG, and `renderLabels(plot)` over it. `plot` is
 *   `{ getX, step, scales, bottom, selectedIndex }`, with one y scale for each pane.
 */
export function CartesianChart({
  label,
  points,
  panes,
  layout = 'bands',
  height = CHART_HEIGHT,
  hasValueAxis = true,
  describePoint,
  renderMarks,
  renderLabels,
  onPress,
}) {
  const colors = useColors()
  const { formatValue } = useFormat()
  const formatShort = useShortFormat()
  // Until it is measured, the chart assumes a full-width card, so its first frame is not blank.
  const [width, setWidth] = useState(useWindowDimensions().width - CARD_INSET)
  const bottom = height - AXIS_LINE_HEIGHT - AXIS_GAP

  function createAxis({ values, type, span = [0, 1], includesZero }) {
    const [top, base] = span.map((fraction) => TOP_MARGIN + fraction * (bottom - TOP_MARGIN))
    const { scale, ticks } = createValueScale(values, [base, top], {
      includesZero,
      hasRoundEnds: hasValueAxis,
    })
    // Close ticks, such as 1,001,000 and 1,002,000, abbreviate to the same text.
    const areDistinct = new Set(ticks.map((tick) => formatShort(tick, type))).size === ticks.length
    const formatTick = areDistinct ? formatShort : formatValue
    const gridLines = ticks.map((tick) => ({ tick, y: scale(tick), text: formatTick(tick, type) }))
    return { scale, gridLines }
  }

  const axes = panes.map(createAxis)
  const gridLines = axes.flatMap((axis) => axis.gridLines)
  const valueLabels = hasValueAxis ? gridLines : []
  const left = hasValueAxis ? estimateLabelWidth(gridLines.map(({ text }) => text)) + AXIS_GAP : 0
  const isBanded = layout !== 'continuous'
  const right = isBanded ? width : width - RIGHT_MARGIN
  const { getX, getIndex, step } = createIndexScale(points.length, [left, right], { isBanded })
  const { selectedIndex, containerProps, pressableProps } = usePointSelection(getIndex, onPress)
  const selectedPoint = points[selectedIndex]
  const plot = { getX, step, scales: axes.map(({ scale }) => scale), bottom, selectedIndex }
  const pointLabels =
    layout === 'categories'
      ? points.map((_, index) => ({ index, left: getX(index) - step / 2, width: step }))
      : layOutAxisLabels(
          points.map((point) => point.label),
          { getX, step },
          [Math.max(left - AXIS_GAP, 0), width],
        )

  return (
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
      {...containerProps}
    >
      <Pressable
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        style={({ pressed }) => pressed && onPress && !selectedPoint && styles.pressed}
        {...pressableProps}
      >
        <View style={[styles.content, { height }]}>
          <Svg width={width} height={height}>
            {gridLines
              .filter(({ tick }) => hasValueAxis || tick === 0)
              .map(({ tick, y }) => (
                <Line
                  key={y}
                  x1={left}
                  x2={right}
                  y1={y}
                  y2={y}
                  stroke={tick === 0 ? colors.borderStrong : colors.border}
                />
              ))}
            {selectedPoint && (
              <Line
                x1={getX(selectedIndex)}
                x2={getX(selectedIndex)}
                y1={0}
                y2={bottom}
                stroke={colors.borderStrong}
              />
            )}
            {renderMarks(plot)}
          </Svg>
          {valueLabels.map(({ y, text }) => (
            <ChartLabel
              key={y}
              align="left"
              left={0}
              top={y - AXIS_LINE_HEIGHT / 2}
              width={left + LABEL_PADDING}
            >
              {text}
            </ChartLabel>
          ))}
          {pointLabels.map((pointLabel) => (
            <ChartLabel
              key={pointLabel.index}
              left={pointLabel.left - LABEL_PADDING / 2}
              top={bottom + AXIS_GAP}
              width={pointLabel.width + LABEL_PADDING}
            >
              {points[pointLabel.index].label}
            </ChartLabel>
          ))}
          {renderLabels?.(plot)}
          {selectedPoint && (
            <ChartTooltip
              x={getX(selectedIndex)}
              chartWidth={width}
              title={selectedPoint.title ?? selectedPoint.label}
              {...describePoint(selectedPoint)}
            />
          )}
        </View>
      </Pressable>
    </View>
  )
}

const styles = StyleSheet.create({
  // The pressable must be the touch target, since locationX is relative to the target.
  content: { pointerEvents: 'none', userSelect: 'none' },
  pressed: { opacity: 0.75 },
})
