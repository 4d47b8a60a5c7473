import { StyleSheet, View } from 'react-native'
import { Column, ProgressBar, Row, Text, Touchable } from '@/src/components/common'
import { MIN_TOUCH_SIZE, spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createLengthScale } from './chartLayout'

/**
 * `items` are `{ key, label, value, leading?, caption?, onPress? }`, where `leading` is an element
 * such as an avatar. A negative bar has the danger colour.
 */
export function RankedBars({ items, type }) {
  const { formatValue } = useFormat()
  const getFraction = createLengthScale(items.map((item) => item.value))
  return (
    <View>
      {items.map(({ key, label, value, leading, caption, onPress }) => {
        const Container = onPress ? Touchable : View
        return (
          <Container key={key} onPress={onPress} style={styles.item}>
            {leading}
            <Column gap="xs" isFlexible>
              <Row gap="sm" isWrapping style={styles.figures}>
                <Text variant="detail" numberOfLines={2} style={styles.label}>
                  {label}
                </Text>
                <Text variant="amount">{formatValue(value, type)}</Text>
              </Row>
              <ProgressBar
                fraction={getFraction(value)}
                color={Number(value) < 0 ? 'danger' : 'primary'}
              />
              {caption ? (
                <Text variant="caption" color="textMuted">
                  {caption}
                </Text>
              ) : null}
            </Column>
          </Container>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
  figures: { rowGap: 0 },
  // A long amount wraps to a line of its own before it squeezes the name any further.
  label: { flex: 1, minWidth: '50%' },
})
