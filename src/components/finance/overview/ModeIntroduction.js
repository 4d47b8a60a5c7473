import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useJournalEntries } from '@/src/api/journals'
import {
  Banner,
  Button,
  Card,
  Column,
  IconCircle,
  Illustration,
  Row,
  ScreenContent,
  Text,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { FinanceLinks } from './FinanceLinks'
import { StatementTiles } from './StatementTiles'

const BENEFITS = {
  automatic: { icon: 'flash-outline', tone: 'primary' },
  statements: { icon: 'document-text-outline', tone: 'info' },
  stores: { icon: 'storefront-outline', tone: 'accent' },
}

/** The Finance tab while financial mode is off. Books from an earlier period stay readable. */
export function ModeIntroduction() {
  const { t } = useTranslation('finance')
  const { can } = useSession()
  const hasEntries = useJournalEntries({ limit: 1 }).data?.length > 0
  const context = hasEntries ? 'paused' : undefined

  return (
    <ScreenContent>
      <Card gap="lg" style={styles.card}>
        <Column align="center" gap="sm">
          <Illustration icon="book-outline" />
          <Text role="heading" variant="title" align="center">
            {t('introduction.title', { context })}
          </Text>
          <Text variant="detail" color="textMuted" align="center">
            {t('introduction.message', { context })}
          </Text>
        </Column>
        {!hasEntries && Object.keys(BENEFITS).map((name) => <Benefit key={name} name={name} />)}
        {can('administer') ? (
          <Button label={t('mode.turnOn')} onPress={() => router.push('/books/edit/opening')} />
        ) : (
          <Banner tone="info" message={t('introduction.askAdmin')} />
        )}
      </Card>
      {hasEntries && <StatementTiles />}
      <FinanceLinks
        title={t('sections.books')}
        names={hasEntries ? ['accounts', 'journal'] : ['tax', 'accounts']}
      />
      <FinanceLinks title={t('sections.control')} names={['reconciliation', 'audit', 'settings']} />
    </ScreenContent>
  )
}

function Benefit({ name }) {
  const { t } = useTranslation('finance')
  return (
    <Row>
      <IconCircle {...BENEFITS[name]} />
      <Column isFlexible>
        <Text variant="strong">{t(`introduction.${name}.title`)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`introduction.${name}.message`)}
        </Text>
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({ card: { padding: 20 } })
