import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListCard, ListRow, Section } from '@/src/components/common'
import { canOpenRoute } from '@/src/config/permissions'
import { useSession } from '@/src/context/SessionContext'

const LINKS = {
  accounts: { route: 'books/accounts', icon: 'list-outline', tone: 'info' },
  journal: { route: 'books/journal', icon: 'book-outline', tone: 'primary' },
  tax: { route: 'books/statements/tax-summary', icon: 'receipt-outline', tone: 'warning' },
  reconciliation: {
    route: 'books/reconciliation',
    icon: 'shield-checkmark-outline',
    tone: 'success',
  },
  audit: { route: 'audit', icon: 'time-outline', tone: 'accent' },
  settings: { route: 'books/edit/settings', icon: 'lock-closed-outline', tone: 'neutral' },
}

/** A section with those of the links in `names` that the member may open. */
export function FinanceLinks({ title, names }) {
  const { t } = useTranslation('finance')
  const { member, business } = useSession()
  const { lockDate } = business
  const subtitleOptions = { lockDate, context: lockDate ? 'locked' : undefined }
  return (
    <Section title={title}>
      <ListCard>
        {names
          .filter((name) => canOpenRoute(member.role, LINKS[name].route))
          .map((name) => (
            <ListRow
              key={name}
              icon={LINKS[name].icon}
              tone={LINKS[name].tone}
              title={t(`links.${name}.title`)}
              subtitle={t(`links.${name}.subtitle`, subtitleOptions)}
              onPress={() => router.push(`/${LINKS[name].route}`)}
            />
          ))}
      </ListCard>
    </Section>
  )
}
