import { View } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook, useColors } from '@/src/hooks/useTheme'
import { Icon } from './Icon'

const BAR_HEIGHTS = [14, 24, 19]

/** A small card over a tinted disc. It shows `icon` beside two lines, or else a bar chart. */
export function Illustration({ icon, tone = 'primary' }) {
  const styles = useStyles()
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor }]}>
      {icon ? (
        <View style={styles.card}>
          <Icon name={icon} size={30} color={tone} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.accentLine]} />
          </View>
        </View>
      ) : (
        <View style={[styles.card, styles.chart]}>
          {BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height }]} />
          ))}
          <View style={[styles.bar, styles.accentBar]} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: 106,
    height: 64,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lines: { gap: 7 },
  line: { width: 36, height: 7, borderRadius: radius.pill, backgroundColor: colors.border },
  accentLine: { width: 22, backgroundColor: colors.brandAccent },
  chart: { alignItems: 'flex-end', paddingBottom: spacing.md },
  bar: { width: 12, borderRadius: 3, backgroundColor: colors.primaryMuted },
  accentBar: { height: 38, backgroundColor: colors.brandAccent },
}))
