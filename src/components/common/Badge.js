import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { useColors } from '@/src/hooks/useTheme'
import { i18n } from '@/src/locales/i18n'
import { Icon } from './Icon'
import { Text } from './Text'

export function Badge({ label, tone = 'primary', icon }) {
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

/** The `Badge` props for an inactive record, or null for an active one. */
export function getInactiveBadge({ active }) {
  return active ? null : { label: i18n.t('inactive'), tone: 'neutral' }
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
})
