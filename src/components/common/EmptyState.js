import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '@/src/config/theme'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { Button } from './Button'
import { Card } from './Card'
import { Illustration } from './Illustration'
import { Column, Row } from './Layout'
import { Text } from './Text'

/** `action` and `secondaryAction` are `Button` props. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction }) {
  return (
    <Card gap="lg" style={styles.card}>
      <Column align="center">
        <Illustration icon={icon} tone={tone} />
      </Column>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="detail" color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Row gap="sm" align="stretch">
          {secondaryAction && <Button variant="secondary" isFlexible {...secondaryAction} />}
          <Button isFlexible {...action} />
        </Row>
      )}
    </Card>
  )
}

export function NoMatchesState({ onClear }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  )
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadError.title')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: () => onRetry() }}
    />
  )
}

const styles = StyleSheet.create({ card: { padding: 20, paddingTop: spacing.xl + spacing.sm } })
