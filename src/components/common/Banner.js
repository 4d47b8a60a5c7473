import { StyleSheet } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { useColors } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

const ICONS_BY_TONE = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  info: 'information-circle',
}

/** `action` is `{ label, onPress }`. */
export function Banner({ tone = 'danger', icon = ICONS_BY_TONE[tone], title, message, action }) {
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      gap="sm"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Column isFlexible>
        {title ? (
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable hitSlop={13} onPress={action.onPress}>
          <Text variant="captionStrong" color={tone} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radius.control },
  action: { textDecorationLine: 'underline' },
})
