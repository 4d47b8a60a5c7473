import { View } from 'react-native'
import { radius } from '@/src/config/theme'
import { createStylesHook, useColors } from '@/src/hooks/useTheme'
import { Column } from './Layout'
import { Text } from './Text'

/** `fraction` is from 0 to 1. A bar without a `label` is decoration for screen readers. */
export function ProgressBar({ fraction, label, color = 'primary' }) {
  const styles = useStyles()
  const backgroundColor = useColors()[color]
  const percent = Math.min(Math.max(fraction, 0), 1) * 100
  return (
    <View
      role="progressbar"
      accessible
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  )
}

export function CaptionedProgressBar({ fraction, label }) {
  return (
    <Column gap="sm">
      <Text variant="caption" color="textMuted" numberOfLines={1} aria-hidden>
        {label}
      </Text>
      <ProgressBar fraction={fraction} label={label} />
    </Column>
  )
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.pill },
}))
