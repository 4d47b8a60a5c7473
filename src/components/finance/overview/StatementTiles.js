import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card, IconCircle, Row, Section, Text, Touchable } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useSession } from '@/src/context/SessionContext'
import { buildStatementRoute } from '../bookRoutes'
import { STATEMENTS } from '../statements/statementDefinitions'
import { BOOKS_BY_POS } from '../useBookFilters'

export function StatementTiles() {
  const { t } = useTranslation('statements')
  const { posUnits } = useSession()
  return (
    <Section title={t('title')}>
      <Row gap="sm" align="stretch" isWrapping>
        {Object.entries(STATEMENTS).map(([name, { icon, tone }]) => (
          <Tile
            key={name}
            icon={icon}
            tone={tone}
            title={t(`names.${name}`)}
            route={buildStatementRoute(name)}
          />
        ))}
        {posUnits.length > 1 && (
          <Tile
            icon="albums-outline"
            tone="accent"
            title={t('aggregated')}
            route={buildStatementRoute('income-statement', { book: BOOKS_BY_POS })}
          />
        )}
      </Row>
    </Section>
  )
}

function Tile({ icon, tone, title, route }) {
  return (
    <Touchable onPress={() => router.push(route)} style={styles.tile}>
      <Card style={styles.card}>
        <IconCircle icon={icon} tone={tone} size={36} />
        <Text variant="captionStrong" style={styles.title}>
          {title}
        </Text>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  title: { flex: 1 },
})
