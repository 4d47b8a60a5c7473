import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, Row, Text } from '@/src/components/common'
import { radius, spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Scrubber } from './Scrubber'

/** `playback` is the result of `usePlayback`. */
export function PlaybackBar({ route, playback: { time, isPlaying, seekTime, togglePlayback } }) {
  const { t } = useTranslation('tracking', { keyPrefix: 'route' })
  const styles = useStyles()
  const { formatTime } = useFormat()
  return (
    <Row gap="sm" style={styles.bar}>
      <View style={styles.playButton}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'pause' : 'play')}
          size={20}
          color="onPrimary"
          onPress={togglePlayback}
        />
      </View>
      <Scrubber route={route} time={time} onSeek={seekTime} />
      <Text variant="kpi" align="right" style={styles.time}>
        {formatTime(time)}
      </Text>
    </Row>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  playButton: { borderRadius: radius.pill, backgroundColor: colors.primary },
  time: { minWidth: 62 },
}))
