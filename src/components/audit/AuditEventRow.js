import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { CARD_PADDING, Column, IconCircle, Text, Touchable } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { listChanges } from './auditChanges'
import { getEventAppearance } from './auditEntities'
import { AuditSentence } from './AuditSentence'

const SUMMARY_KEYS = [
  'number',
  'total',
  'amount',
  'price',
  'basePrice',
  'percent',
  'role',
  'entity',
]

export function AuditEventRow({ event, onPress }) {
  const { t } = useTranslation('audit')
  const formatters = useFormat()
  const summary = summarizeEvent(event, formatters, t)
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconCircle {...getEventAppearance(event)} />
      <Column isFlexible>
        <AuditSentence event={event} />
        {summary ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {summary}
          </Text>
        ) : null}
      </Column>
      <Text variant="caption" color="textMuted">
        {formatters.formatTime(event.createdAt)}
      </Text>
    </Touchable>
  )
}

/** An update is summarized by what it changed, and any other event by its record's main values. */
function summarizeEvent(event, formatters, t) {
  if (event.action !== 'update') {
    const snapshot = event.after ?? event.before
    return listChanges({ ...event, before: null, after: snapshot }, formatters)
      .filter(({ key }) => SUMMARY_KEYS.includes(key))
      .map(({ after }) => after)
      .join(' · ')
  }
  const changes = listChanges(event, formatters)
  if (changes.length === 1) return t('singleChange', changes[0])
  return changes.map(({ label }) => label).join(' · ')
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
})
