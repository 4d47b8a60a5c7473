import { useFormat } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'
import { CartesianChart } from './CartesianChart'
import { Bar, getBarWidth } from './marks'

/** Highlights the selected bar, or else the highest. A negative bar has the danger colour. */
export function TimeBars({ values, plot: { getX, step, scales, selectedIndex } }) {
  const colors = useColors()
  const [getY] = scales
  const numbers = values.map(Number)
  const emphasizedIndex = selectedIndex ?? numbers.indexOf(Math.max(...numbers))

  function getColor(number, index) {
    if (number < 0) return colors.danger
    return index === emphasizedIndex ? colors.primary : colors.primaryMuted
  }

  return numbers.map((number, index) => (
    <Bar
      key={index}
      x={getX(index)}
      width={getBarWidth(step)}
      startY={getY(0)}
      endY={getY(number)}
      color={getColor(number, index)}
    />
  ))
}

/**
 * `points` are `{ label, title?, value }`, and `type` is the server's `ValueType` of the values.
 * Other props, such as `label`, `height`, `hasValueAxis` and `onPress`, go to `CartesianChart`.
 */
export function TimeBarChart({ points, type, ...chartProps }) {
  const { formatValue } = useFormat()
  const values = points.map((point) => point.value)
  return (
    <CartesianChart
      points={points}
      panes={[{ values, type }]}
      describePoint={({ value }) => ({ value: formatValue(value, type) })}
      renderMarks={(plot) => <TimeBars values={values} plot={plot} />}
      {...chartProps}
    />
  )
}
