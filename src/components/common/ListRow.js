import { StyleSheet, View } from 'react-native'
import { spacing } from '@/src/config/theme'
import { IconCircle } from './Avatar'
import { Badge } from './Badge'
import { CARD_PADDING } from './Card'
import { Icon } from './Icon'
import { Column } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

/**
 * A row with a tinted `icon` (or any `leading` element), a title and subtitle, and on the right a
 * `value` above a `caption` or a `badge` (the props of `Badge`). A pressable row with nothing on
 * the right shows a chevron.
 */
export function ListRow({
  icon,
  tone,
  leading = icon && <IconCircle icon={icon} tone={tone} />,
  title,
  titleColor,
  subtitle,
  value,
  valueColor,
  isValueStruck,
  caption,
  badge,
  trailing,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View
  const hasFigures = Boolean(value || caption || badge)
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {leading}
      <Column isFlexible>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {hasFigures && (
        <View style={styles.figures}>
          {value ? (
            <Text
              variant="amount"
              color={isValueStruck ? 'textMuted' : valueColor}
              align="right"
              style={isValueStruck && styles.struck}
            >
              {value}
            </Text>
          ) : null}
          {badge && <Badge {...badge} />}
          {caption && !badge ? (
            <Text variant="caption" color="textMuted" align="right">
              {caption}
            </Text>
          ) : null}
        </View>
      )}
      {trailing}
      {onPress && !hasFigures && trailing === undefined && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  figures: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
  struck: { textDecorationLine: 'line-through' },
})
