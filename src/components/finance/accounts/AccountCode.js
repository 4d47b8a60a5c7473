import { StyleSheet, View } from 'react-native'
import { Text } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useColors } from '@/src/hooks/useTheme'
import { TONES_BY_CLASS } from './accountClasses'

/** An account's code on the tint of its class. */
export function AccountCode({ account: { code, accountClass, active } }) {
  const tone = active ? TONES_BY_CLASS[accountClass] : 'neutral'
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="captionStrong" color={tone} align="center" style={styles.code}>
        {code}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { minWidth: 50, maxWidth: 64, padding: 6, borderRadius: spacing.sm },
  code: { fontVariant: ['tabular-nums'] },
})
