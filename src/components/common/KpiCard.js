import { StyleSheet } from 'react-native'
import { Card } from './Card'
import { Figure } from './Figure'
import { Column } from './Layout'
import { Text } from './Text'

/** Place two or three in a `<Row align="stretch">`. `trailing` sits on the right. */
export function KpiCard({ label, value, valueColor, caption, trailing, children }) {
  return (
    <Card gap="md" accessible style={styles.card}>
      <Column gap="xs" isFlexible>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Figure color={valueColor}>{value}</Figure>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing && <Column style={styles.trailing}>{trailing}</Column>}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row' },
  trailing: { justifyContent: 'center' },
})
