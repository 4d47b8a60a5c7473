import { area, curveMonotoneX } from 'd3-shape'
import { useId } from 'react'
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg'
import { useColors } from '@/src/hooks/useTheme'
import { hasValue } from './chartLayout'
import { Curve } from './marks'

/** A `Curve` in the primary colour, over a tint that fades toward `baseY`. */
export function AreaCurve({ values, getX, getY, baseY, width }) {
  const color = useColors().primary
  const gradientId = useId()
  const buildPath = area((_, index) => getX(index), baseY, getY)
    .defined(hasValue)
    .curve(curveMonotoneX)
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.22} />
          <Stop offset="1" stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={buildPath(values) ?? ''} fill={`url(#${gradientId})`} />
      <Curve values={values} getX={getX} getY={getY} color={color} width={width} />
    </>
  )
}
