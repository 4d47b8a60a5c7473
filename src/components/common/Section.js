import { StyleSheet } from 'react-native'
import { spacing } from '@/src/config/theme'
import { Column, Row } from './Layout'
import { Text } from './Text'

export function SectionTitle({ title, detail, style }) {
  return (
    <Row justify="space-between" style={[styles.title, style]}>
      <Text variant="label" color="textMuted" role="heading" style={styles.text}>
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Row>
  )
}

export function Section({ title, detail, children }) {
  return (
    <Column gap="sm">
      <SectionTitle title={title} detail={detail} />
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 2, paddingTop: spacing.xs },
  text: { flexShrink: 1 },
})
