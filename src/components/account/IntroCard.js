import { StyleSheet } from 'react-native'
import { Card, Column, IconCircle, Row, Text } from '@/src/components/common'
import { spacing } from '@/src/config/theme'

export const INTRO_PICTURE_SIZE = 64

/** A screen's opening card: a centred `icon` or `picture`, a title, a message and `badges`. */
export function IntroCard({
  icon,
  tone,
  picture = <IconCircle icon={icon} tone={tone} size={INTRO_PICTURE_SIZE} />,
  title,
  message,
  badges,
  children,
}) {
  return (
    <Card gap="lg" style={styles.card}>
      <Column align="center" gap="md">
        {picture}
        <Column gap="xs" style={styles.text}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text variant="detail" color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        {badges && (
          <Row gap="sm" justify="center" isWrapping>
            {badges}
          </Row>
        )}
      </Column>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 20 },
  text: { alignSelf: 'stretch' },
})
