import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { useColors } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'

export function Badge({ label, tone = 'primary', icon }) {
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  )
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
})
