import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useSession } from '@/src/context/SessionContext'

/** Warns below the header that the ledger is incomplete. Renders nothing in financial mode. */
export function ModeOffBanner() {
  const { t } = useTranslation('finance')
  if (useSession().business.financialMode) return null
  return (
    <View style={styles.container}>
      <Banner tone="warning" title={t('modeOff.title')} message={t('modeOff.message')} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
