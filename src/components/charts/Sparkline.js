import { scaleLinear } from 'd3-scale'
import { Svg } from 'react-native-svg'
import { AreaCurve } from './AreaCurve'

const WIDTH = 132
const HEIGHT = 48
const MARGIN = 2

/** The shape of `values` over time, without axes. It draws nothing when all of them are zero. */
export function Sparkline({ values }) {
  const numbers = values.map(Number)
  if (numbers.every((number) => number === 0)) return null
  const getX = scaleLinear([0, values.length - 1], [MARGIN, WIDTH - MARGIN])
  const getY = scaleLinear(
    [Math.min(0, ...numbers), Math.max(0, ...numbers)],
    [HEIGHT - MARGIN, MARGIN],
  )
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <AreaCurve values={values} getX={getX} getY={getY} baseY={getY(0)} width={1.5} />
    </Svg>
  )
}
