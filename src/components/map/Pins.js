import { View } from 'react-native'
import { Avatar, Text } from '@/src/components/common'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'

const CAPTION_HEIGHT = 20

export function MemberPin({ name, caption, isStale }) {
  const styles = useStyles()
  return (
    <View style={[styles.pin, caption && styles.captionedPin]}>
      <View style={[styles.ring, isStale && styles.staleRing]}>
        <Avatar name={name} size={34} />
      </View>
      {caption && (
        <View style={[styles.caption, isStale && styles.staleCaption]}>
          <Text variant="badge" color={isStale ? 'warning' : 'onPrimary'} allowFontScaling={false}>
            {caption}
          </Text>
        </View>
      )}
    </View>
  )
}

export function StopPin({ stopNumber }) {
  return (
    <View style={useStyles().stop}>
      <Text variant="badge" color="accent" allowFontScaling={false}>
        {stopNumber}
      </Text>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  pin: { alignItems: 'center' },
  // Balances the caption, so that the avatar stays centered on the coordinate.
  captionedPin: { paddingTop: CAPTION_HEIGHT - spacing.xs },
  ring: {
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  staleRing: { borderColor: colors.borderStrong },
  caption: {
    height: CAPTION_HEIGHT,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  staleCaption: { backgroundColor: colors.warningSoft },
  stop: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}))
