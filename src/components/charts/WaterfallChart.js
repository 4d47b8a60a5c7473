import { Fragment } from 'react'
import { Line } from 'react-native-svg'
import { useFormat } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'
import { CartesianChart } from './CartesianChart'
import { stackSteps } from './chartData'
import { ChartLabel } from './ChartLabel'
import { AXIS_LINE_HEIGHT } from './chartLayout'
import { Bar } from './marks'

const BAR_FRACTION = 0.68

/** `steps` are `{ label, value, color, isTotal? }`: totals, and the signed changes between them. */
export function WaterfallChart({ steps, ...chartProps }) {
  const colors = useColors()
  const { formatCompactMoney, formatMoney } = useFormat()
  const bars = stackSteps(steps)

  const renderMarks = ({ getX, step, scales: [getY] }) =>
    bars.map((bar, index) => (
      <Fragment key={bar.label}>
        {index < bars.length - 1 && (
          <Line
            x1={getX(index)}
            x2={getX(index + 1)}
            y1={getY(bar.end)}
            y2={getY(bar.end)}
            stroke={colors.borderStrong}
            strokeDasharray="3 3"
          />
        )}
        <Bar
          x={getX(index)}
          width={step * BAR_FRACTION}
          startY={getY(bar.start)}
          endY={getY(bar.end)}
          color={colors[bar.color]}
        />
      </Fragment>
    ))

  const renderLabels = ({ getX, step, scales: [getY] }) =>
    bars.map((bar, index) => (
      <ChartLabel
        key={bar.label}
        isStrong
        left={getX(index) - step / 2}
        top={getY(Math.max(bar.start, bar.end)) - AXIS_LINE_HEIGHT - 4}
        width={step}
      >
        {formatCompactMoney(bar.value)}
      </ChartLabel>
    ))

  return (
    <CartesianChart
      points={bars}
      layout="categories"
      hasValueAxis={false}
      height={184}
      panes={[{ values: bars.map((bar) => bar.end), type: 'money', span: [0.08, 1] }]}
      describePoint={({ value }) => ({ value: formatMoney(value) })}
      renderMarks={renderMarks}
      renderLabels={renderLabels}
      {...chartProps}
    />
  )
}
