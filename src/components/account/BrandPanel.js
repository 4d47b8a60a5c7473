import { useTranslation } from 'react-i18next'
import { BrandMark, Column, Text } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'

export function BrandPanel({ style }) {
  const { t } = useTranslation('auth')
  const styles = useStyles()
  return (
    <Column align="center" gap="xs" style={[styles.panel, style]}>
      <BrandMark />
      <Text variant="hero" color="onHeader" style={styles.name}>
        {t('common:appName')}
      </Text>
      <Text color="onHeaderMuted" align="center">
        {t('tagline')}
      </Text>
    </Column>
  )
}

const useStyles = createStylesHook((colors) => ({
  panel: { paddingHorizontal: spacing.lg, backgroundColor: colors.header },
  name: { marginTop: spacing.md },
}))
