/** The SVG shapes that charts are drawn from. Colours are values, not theme keys. */
import { curveMonotoneX, line } from 'd3-shape'
import { Circle, Path, Rect } from 'react-native-svg'
import { useColors } from '@/src/hooks/useTheme'
import { hasValue } from './chartLayout'

const MIN_BAR_HEIGHT = 2
const MAX_BAR_WIDTH = 44
const BAR_FRACTION = 0.72
const BAR_RADIUS = 4

export function getBarWidth(step) {
  return Math.min(step * BAR_FRACTION, MAX_BAR_WIDTH)
}

/** A bar centered on `x`, from `startY` to `endY`. Any amount but zero stays visible. */
export function Bar({ x, width, startY, endY, color }) {
  if (startY === endY) return null
  const height = Math.max(Math.abs(endY - startY), MIN_BAR_HEIGHT)
  return (
    <Rect
      x={x - width / 2}
      y={endY < startY ? startY - height : startY}
      width={width}
      height={height}
      rx={Math.min(BAR_RADIUS, width / 3, height / 2)}
      fill={color}
    />
  )
}

export function Dot({ x, y, color, radius = 5 }) {
  return <Circle cx={x} cy={y} r={radius} fill={color} stroke={useColors().card} strokeWidth={2} />
}

/** A line through `values`, with a gap at each null and a dot for a value between two gaps. */
export function Curve({ values, getX, getY, color, width = 2.5, isDashed }) {
  // A monotone curve never overshoots, so it shows no peak that the data doesn't have.
  const buildPath = line((_, index) => getX(index), getY)
    .defined(hasValue)
    .curve(curveMonotoneX)
  const isIsolated = (index) =>
    hasValue(values[index]) && !hasValue(values[index - 1]) && !hasValue(values[index + 1])
  return (
    <>
      <Path
        d={buildPath(values) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '3 4' : undefined}
        opacity={isDashed ? 0.6 : 1}
      />
      {values.map(
        (value, index) =>
          isIsolated(index) && (
            <Dot key={index} x={getX(index)} y={getY(value)} color={color} radius={4} />
          ),
      )}
    </>
  )
}
