import Constants from 'expo-constants'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useServerHealth } from '@/src/api/health'
import { Header, ListCard, ListRow, Screen, ScreenContent } from '@/src/components/common'
import { radius } from '@/src/config/theme'
import { useServices } from '@/src/context/ServicesContext'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { BrandPanel } from './BrandPanel'

const TONES_BY_STATUS = {
  success: 'success',
  error: 'danger',
  pending: 'neutral',
  offline: 'warning',
}

export function AboutScreen() {
  const { t } = useTranslation('account')
  const { apiUrl } = useServices()
  const health = useServerHealth()
  const status = useIsOnline() ? health.status : 'offline'
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <ScreenContent onRefresh={health.refetch}>
        <BrandPanel style={styles.brand} />
        <ListCard>
          <ListRow
            icon="phone-portrait-outline"
            title={t('about.version')}
            value={Constants.expoConfig?.version}
          />
          <ListRow
            icon="server-outline"
            tone="info"
            title={t('about.server')}
            subtitle={apiUrl.replace(/^https?:\/\//, '')}
            badge={{ label: t(`about.status.${status}`), tone: TONES_BY_STATUS[status] }}
          />
          <ListRow
            icon="shield-checkmark-outline"
            tone="success"
            title={t('privacy.title')}
            subtitle={t('privacy.introTitle')}
            onPress={() => router.push('/account/privacy')}
          />
        </ListCard>
      </ScreenContent>
    </Screen>
  )
}

const styles = StyleSheet.create({ brand: { paddingVertical: 40, borderRadius: radius.control } })
