import { StyleSheet, View } from 'react-native'
import { ProgressBar, Row, Text, Touchable } from '@/src/components/common'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createLengthScale } from './chartLayout'

/** `items` are `{ key, label, value, onPress? }`. A negative bar has the danger colour. */
export function RankedBars({ items, type }) {
  const { formatValue } = useFormat()
  const getFraction = createLengthScale(items.map((item) => item.value))
  return (
    <View>
      {items.map(({ key, label, value, onPress }) => {
        const Container = onPress ? Touchable : View
        return (
          <Container key={key} onPress={onPress} style={styles.item}>
            <Row>
              <Text variant="detail" numberOfLines={2} style={styles.label}>
                {label}
              </Text>
              <Text variant="amount">{formatValue(value, type)}</Text>
            </Row>
            <ProgressBar
              fraction={getFraction(value)}
              color={Number(value) < 0 ? 'danger' : 'primary'}
            />
          </Container>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  item: { justifyContent: 'center', gap: 5, minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
  label: { flex: 1 },
})
