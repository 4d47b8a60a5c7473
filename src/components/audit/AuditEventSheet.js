import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  Card,
  CARD_PADDING,
  Column,
  DetailRow,
  IconCircle,
  ListCard,
  Row,
  Section,
  Sheet,
  Text,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'
import { listChanges } from './auditChanges'
import { getEventAppearance, getRecordRoute } from './auditEntities'
import { AuditSentence } from './AuditSentence'

export function AuditEventSheet({ event, onClose }) {
  const { t } = useTranslation('audit')
  const formatters = useFormat()
  const changes = listChanges(event, formatters)
  const route = getRecordRoute(event)

  function openRecord() {
    onClose()
    router.push(route)
  }

  return (
    <Sheet
      title={formatters.formatDateTime(event.createdAt)}
      onClose={onClose}
      footer={route && <Button variant="secondary" label={t('openRecord')} onPress={openRecord} />}
    >
      <Row>
        <IconCircle {...getEventAppearance(event)} />
        <Column isFlexible>
          <AuditSentence event={event} />
        </Column>
      </Row>
      {changes.length > 0 && <ChangeList event={event} changes={changes} />}
    </Sheet>
  )
}

function ChangeList({ event, changes }) {
  const { t } = useTranslation('audit')
  if (!event.before || !event.after) {
    const side = event.after ? 'after' : 'before'
    return (
      <Section title={t(`values.${side}`)}>
        <Card gap="sm">
          {changes.map((change) => (
            <DetailRow key={change.key} label={change.label} value={change[side]} />
          ))}
        </Card>
      </Section>
    )
  }
  return (
    <Section title={t('changes')}>
      <ListCard>
        {changes.map(({ key, label, before, after }) => (
          <Column key={key} gap="sm" accessible style={styles.change}>
            <Text variant="captionStrong">{label}</Text>
            <Row gap="sm" align="stretch">
              <ChangedValue label={t('before')} value={before} tone="neutral" />
              <ChangedValue label={t('after')} value={after} tone="primary" />
            </Row>
          </Column>
        ))}
      </ListCard>
    </Section>
  )
}

function ChangedValue({ label, value, tone }) {
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <Column isFlexible style={[styles.value, { backgroundColor }]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
      <Text variant="detail">{value}</Text>
    </Column>
  )
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
  value: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: spacing.sm },
})
