import { StyleSheet } from 'react-native'
import { Row } from './Layout'
import { Text } from './Text'

/** A label with its value on the right, as on a receipt. `isTotal` sets both in large type. */
export function DetailRow({ label, labelColor = 'textMuted', value, valueColor, isTotal }) {
  return (
    <Row align="flex-start" justify="space-between" accessible>
      <Text
        variant={isTotal ? 'title' : 'detail'}
        color={isTotal ? 'text' : labelColor}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'kpi' : 'figure'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { maxWidth: '75%' } })
