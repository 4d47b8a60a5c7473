import { View } from 'react-native'
import {
  CARD_PADDING,
  ListCard,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '@/src/components/common'
import { MIN_TOUCH_SIZE, spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'

const SKELETON_NAME_WIDTHS = [
  ['35%', '30%', '55%', '40%'],
  ['50%', '35%', '45%'],
  ['45%', '55%'],
]

/** A card with a section's `title` and total `amount` above its `StatementLine`s. */
export function StatementSection({ title, amount, children }) {
  return (
    <ListCard>
      <StatementTotal title={title} amount={amount} style={useStyles().tinted} />
      {children}
    </ListCard>
  )
}

export function StatementTotal({ title, amount, style }) {
  const styles = useStyles()
  const text = useFormat().formatMoney(amount)
  return (
    <View accessible aria-label={`${title}, ${text}`} style={[styles.row, style]}>
      <Text variant="amount" style={styles.name}>
        {title}
      </Text>
      <Text variant="amount">{text}</Text>
    </View>
  )
}

export function StatementLine({ code, name, amount, onPress }) {
  const styles = useStyles()
  const text = useFormat().formatAmount(amount)
  const Container = onPress ? Touchable : View
  return (
    <Container accessible aria-label={`${name}, ${text}`} onPress={onPress} style={styles.row}>
      {code !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.code}>
          {code}
        </Text>
      )}
      <Text variant="detail" style={styles.name}>
        {name}
      </Text>
      <Text variant="figure">{text}</Text>
    </Container>
  )
}

export function StatementSkeleton() {
  const styles = useStyles()
  return (
    <Skeleton>
      {SKELETON_NAME_WIDTHS.map((widths, sectionIndex) => (
        <ListCard key={sectionIndex}>
          <View style={[styles.row, styles.tinted]}>
            <SkeletonBlock width={90} height={14} />
            <SkeletonBlock width={90} height={14} />
          </View>
          {widths.map((width) => (
            <View key={width} style={styles.row}>
              <SkeletonBlock width={width} />
              <SkeletonBlock width={64} />
            </View>
          ))}
        </ListCard>
      ))}
    </Skeleton>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  tinted: { backgroundColor: colors.field },
  code: { minWidth: 34, maxWidth: 72, fontVariant: ['tabular-nums'] },
  name: { flex: 1 },
}))
