import { StyleSheet, View } from 'react-native'
import { Circle, Svg } from 'react-native-svg'
import { useColors } from '@/src/hooks/useTheme'

const SIZE = 184
const STROKE_WIDTH = 12
const CENTER = SIZE / 2
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' }

/** A ring around `children`, filled clockwise from the top. A `fraction` above 1 fills it. */
export function ProgressRing({ fraction, color, children }) {
  const colors = useColors()
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} aria-hidden style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.primarySoft} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[Math.min(fraction, 1) * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: STROKE_WIDTH + 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
