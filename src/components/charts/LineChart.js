import { useFormat } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'
import { AreaCurve } from './AreaCurve'
import { CartesianChart } from './CartesianChart'
import { hasValue } from './chartLayout'
import { Curve, Dot } from './marks'

/**
 * `points` are `{ label, title, value, previous? }`. Each `previous` is a `{ title, value }` on a
 * dashed line for comparison. A null value, such as an hour still to come, is a gap.
 */
export function LineChart({ points, type, includesZero = true, ...chartProps }) {
  const colors = useColors()
  const { formatValue } = useFormat()
  const values = points.map((point) => point.value)
  const previousValues = points.map((point) => point.previous?.value)
  const lastIndex = values.findLastIndex(hasValue)

  function renderMarks({ getX, scales: [getY], bottom, selectedIndex }) {
    const markedIndex = selectedIndex ?? lastIndex
    const baseY = Math.min(Math.max(getY(0), 0), bottom)
    const axes = { getX, getY }
    return (
      <>
        <Curve values={previousValues} color={colors.textMuted} width={1.5} isDashed {...axes} />
        <AreaCurve values={values} baseY={baseY} {...axes} />
        {hasValue(values[markedIndex]) && (
          <Dot x={getX(markedIndex)} y={getY(values[markedIndex])} color={colors.primary} />
        )}
      </>
    )
  }

  return (
    <CartesianChart
      points={points}
      layout="continuous"
      panes={[{ values: [...values, ...previousValues], type, includesZero }]}
      describePoint={({ value, previous }) => ({
        value: formatValue(value, type),
        detail: previous && `${previous.title} · ${formatValue(previous.value, type)}`,
      })}
      renderMarks={renderMarks}
      {...chartProps}
    />
  )
}
