import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MIN_TOUCH_SIZE, radius } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { PING_INTERVAL_MS } from '@/src/tracking/pings'

const THUMB_SIZE = 22
const STEPS_BY_ACTION = { increment: PING_INTERVAL_MS, decrement: -PING_INTERVAL_MS }
const ACCESSIBILITY_ACTIONS = Object.keys(STEPS_BY_ACTION).map((name) => ({ name }))

/** A slider over the route's time, whose track shows the moves, stops and gaps. */
export function Scrubber({ route, time, onSeek }) {
  const { t } = useTranslation('tracking')
  const styles = useStyles()
  const { formatTime } = useFormat()
  const [width, setWidth] = useState(1)
  const trackLeft = useRef(0)
  const durationMs = route.endTime - route.startTime
  const thumbLeft = `${((time - route.startTime) / durationMs) * 100}%`

  function moveThumb({ nativeEvent }) {
    onSeek(route.startTime + ((nativeEvent.pageX - trackLeft.current) / width) * durationMs)
  }

  // On Android, `locationX` is relative to whichever view is under the finger by then.
  function startDrag(event) {
    trackLeft.current = event.nativeEvent.pageX - event.nativeEvent.locationX
    moveThumb(event)
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('route.scrubber')}
      aria-valuetext={formatTime(time)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) =>
        onSeek(time + STEPS_BY_ACTION[event.nativeEvent.actionName])
      }
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={moveThumb}
      hitSlop={THUMB_SIZE / 2}
      style={styles.touchArea}
    >
      <View style={styles.track}>
        {route.segments.map(({ kind, startTime, endTime }) => (
          <View key={startTime} style={[styles[kind], { flex: endTime - startTime }]} />
        ))}
      </View>
      <View style={[styles.thumb, { left: thumbLeft }]} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  touchArea: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  track: { flexDirection: 'row', height: 8, overflow: 'hidden', borderRadius: radius.pill },
  move: { backgroundColor: colors.primary },
  stop: { backgroundColor: colors.primaryMuted },
  gap: { backgroundColor: colors.brandAccent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
}))
