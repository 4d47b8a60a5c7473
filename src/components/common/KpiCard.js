import { StyleSheet } from 'react-native'
import { Card } from './Card'
import { Figure } from './Figure'
import { Text } from './Text'

/** Place two or three in a `<Row align="stretch">`. */
export function KpiCard({
  label,
  value,
  valueColor,
  caption,
  captionColor = 'textMuted',
  children,
}) {
  return (
    <Card gap="xs" accessible style={styles.card}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Figure color={valueColor}>{value}</Figure>
      {caption ? (
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      ) : null}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { flex: 1 } })
