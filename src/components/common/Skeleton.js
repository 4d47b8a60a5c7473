import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { spacing } from '@/src/config/theme'
import { useColors } from '@/src/hooks/useTheme'
import { Card, CARD_PADDING, ListCard } from './Card'
import { Column, Row } from './Layout'

/** Pulses its `SkeletonBlock`s, and reads as "Loading" to a screen reader. */
export function Skeleton({ children }) {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity])
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, animatedStyle]}
    >
      {children}
    </Animated.View>
  )
}

export function SkeletonBlock({ width = '100%', height = 12, borderRadius = 6 }) {
  return <View style={{ width, height, borderRadius, backgroundColor: useColors().border }} />
}

function SkeletonRows({ rowCount }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} borderRadius={20} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width={index % 2 ? '55%' : '70%'} />
            <SkeletonBlock width="40%" height={10} />
          </Column>
          <SkeletonBlock width={56} />
        </Row>
      ))}
    </ListCard>
  )
}

export function ListSkeleton({ rowCount = 7 }) {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  )
}

/** A summary card above a short list. `chartHeight` adds a chart to the card. */
export function DetailSkeleton({ chartHeight }) {
  return (
    <Skeleton>
      <Card gap="md">
        <SkeletonBlock width={96} height={10} />
        <SkeletonBlock width="55%" height={30} />
        <SkeletonBlock width="70%" height={10} />
        {chartHeight && <SkeletonBlock height={chartHeight} />}
      </Card>
      <SkeletonRows rowCount={4} />
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
})
