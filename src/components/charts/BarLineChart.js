import { useFormat } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'
import { CartesianChart } from './CartesianChart'
import { hasValue } from './chartLayout'
import { Curve, Dot } from './marks'
import { TimeBars } from './TimeBarChart'

/**
 * Bars of money under a line of percents. `points` are `{ label, title, value, percent }`. Each
 * unit has its own pane, because two scales on one plot cross at places that mean nothing.
 */
export function BarLineChart({ points, percentLabel, ...chartProps }) {
  const color = useColors().brandAccent
  const { formatValue } = useFormat()
  const values = points.map((point) => point.value)
  const percents = points.map((point) => point.percent)

  function renderMarks(plot) {
    const { getX, selectedIndex } = plot
    const getY = plot.scales[1]
    return (
      <>
        <TimeBars values={values} plot={plot} />
        <Curve values={percents} getX={getX} getY={getY} color={color} width={2} />
        {hasValue(percents[selectedIndex]) && (
          <Dot x={getX(selectedIndex)} y={getY(percents[selectedIndex])} color={color} />
        )}
      </>
    )
  }

  return (
    <CartesianChart
      points={points}
      height={200}
      panes={[
        { values, type: 'money', span: [0.39, 1] },
        { values: percents, type: 'percent', span: [0, 0.22], includesZero: false },
      ]}
      describePoint={({ value, percent }) => ({
        value: formatValue(value, 'money'),
        detail: `${percentLabel} ${formatValue(percent, 'percent')}`,
      })}
      renderMarks={renderMarks}
      {...chartProps}
    />
  )
}
