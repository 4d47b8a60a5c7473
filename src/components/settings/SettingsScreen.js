import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { AppInfoSection } from '@/src/components/account/AppInfoSection'
import {
  Avatar,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  Section,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { formatMonthName } from '@/src/utils/dateFormat'

const LINKS_BY_SECTION = {
  operations: [
    { name: 'stores', route: '/settings/stores', icon: 'storefront-outline', tone: 'primary' },
    { name: 'taxRates', route: '/settings/tax-rates', icon: 'receipt-outline', tone: 'warning' },
    { name: 'members', route: '/settings/members', icon: 'people-outline', tone: 'accent' },
  ],
  books: [
    { name: 'financial', route: '/books/edit/settings', icon: 'wallet-outline', tone: 'success' },
    { name: 'audit', route: '/audit', icon: 'document-lock-outline', tone: 'info' },
  ],
}

export function SettingsScreen() {
  const { t } = useTranslation('settings')
  const { business, activePosUnits } = useSession()
  const subtitleOptions = {
    stores: { count: activePosUnits.length },
    taxRates: { context: business.pricesIncludeTax ? 'inclusive' : 'exclusive' },
    financial: { context: business.financialMode ? 'on' : 'off' },
  }
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScreenContent>
        <ListCard>
          <ListRow
            leading={<Avatar name={business.name} size={56} />}
            title={business.name}
            subtitle={t('business.summary', {
              currency: business.currency,
              month: formatMonthName(business.fiscalStartMonth),
            })}
            onPress={() => router.push('/settings/business')}
          />
        </ListCard>
        {Object.entries(LINKS_BY_SECTION).map(([section, links]) => (
          <Section key={section} title={t(`sections.${section}`)}>
            <ListCard>
              {links.map(({ name, route, ...row }) => (
                <ListRow
                  key={name}
                  title={t(`links.${name}.title`)}
                  subtitle={t(`links.${name}.subtitle`, subtitleOptions[name])}
                  onPress={() => router.push(route)}
                  {...row}
                />
              ))}
            </ListCard>
          </Section>
        ))}
        <AppInfoSection />
      </ScreenContent>
    </Screen>
  )
}
