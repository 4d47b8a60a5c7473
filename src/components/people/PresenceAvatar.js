import { View } from 'react-native'
import { Avatar } from '@/src/components/common'
import { radius } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'

export function PresenceAvatar({ name, isClockedIn }) {
  const styles = useStyles()
  return (
    <View>
      <Avatar name={name} />
      {isClockedIn && <View style={styles.dot} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.success,
  },
}))
