import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import {
  Avatar,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  Section,
} from '@/src/components/common'
import { canOpenRoute } from '@/src/config/permissions'
import { useSession } from '@/src/context/SessionContext'

const LINKS_BY_SECTION = {
  trade: [
    { route: 'pos', icon: 'storefront-outline', tone: 'primary' },
    { route: 'catalog', icon: 'pricetags-outline', tone: 'primary' },
    { route: 'stock', icon: 'cube-outline', tone: 'info' },
    { route: 'contacts', icon: 'people-outline', tone: 'accent' },
  ],
  business: [
    { route: 'import', icon: 'download-outline', tone: 'success' },
    { route: 'export', icon: 'share-outline', tone: 'success' },
    { route: 'settings', icon: 'settings-outline', tone: 'neutral' },
  ],
}

export function MoreScreen() {
  const { t } = useTranslation()
  const { business, member } = useSession()
  return (
    <Screen header={<Header title={t('tabs.more')} subtitle={business.name} navigation="none" />}>
      <ScreenContent>
        <ListCard>
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={`${t(`codes:${member.role}`)} · ${member.email}`}
            onPress={() => router.push('/account')}
          />
          <MoreLink route="work" icon="time-outline" tone="warning" />
        </ListCard>
        {Object.entries(LINKS_BY_SECTION).map(([section, links]) => (
          <Section key={section} title={t(`moreSections.${section}`)}>
            <ListCard>
              {links
                .filter(({ route }) => canOpenRoute(member.role, route))
                .map((link) => (
                  <MoreLink key={link.route} {...link} />
                ))}
            </ListCard>
          </Section>
        ))}
      </ScreenContent>
    </Screen>
  )
}

function MoreLink({ route, ...row }) {
  const { t } = useTranslation()
  return (
    <ListRow
      title={t(`moreLinks.${route}.title`)}
      subtitle={t(`moreLinks.${route}.subtitle`)}
      onPress={() => router.push(`/${route}`)}
      {...row}
    />
  )
}
