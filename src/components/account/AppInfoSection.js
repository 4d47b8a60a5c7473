import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListCard, ListRow, Section } from '@/src/components/common'

/** The links to Privacy and About, after any rows in `children`. */
export function AppInfoSection({ children }) {
  const { t } = useTranslation('account')
  return (
    <Section title={t('appSection')}>
      <ListCard>
        {children}
        <ListRow
          icon="shield-checkmark-outline"
          tone="neutral"
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle')}
          onPress={() => router.push('/account/privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          tone="neutral"
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          onPress={() => router.push('/account/about')}
        />
      </ListCard>
    </Section>
  )
}
