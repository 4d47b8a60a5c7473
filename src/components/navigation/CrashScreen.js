import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'

export function CrashScreen({ retry }) {
  const { t } = useTranslation()
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: retry }}
      />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}))
