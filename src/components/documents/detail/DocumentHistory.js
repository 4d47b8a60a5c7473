import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card, DetailRow, ListCard, ListRow, Section, Text } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { getSignedTotal } from '../documentLabels'
import { APPEARANCE_BY_TYPE } from '../documentTypes'

export function DocumentNote({ document: { note } }) {
  const { t } = useTranslation('documents')
  if (!note) return null
  return (
    <Section title={t('fields.note')}>
      <Card>
        <Text selectable>{note}</Text>
      </Card>
    </Section>
  )
}

/** A return's original, or an original's returns. */
export function RelatedDocuments({ document: { originalDocument, returns } }) {
  const { t } = useTranslation('documents')
  const { formatDay, formatMoney } = useFormat()
  const references = originalDocument ? [originalDocument] : returns
  if (references.length === 0) return null
  return (
    <Section title={t(originalDocument ? 'detail.original' : 'detail.returns')}>
      <ListCard>
        {references.map((reference) => (
          <ListRow
            key={reference.id}
            {...APPEARANCE_BY_TYPE[reference.type]}
            title={reference.number}
            subtitle={formatDay(reference.date)}
            value={formatMoney(getSignedTotal(reference))}
            onPress={() => router.push(`/documents/${reference.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  )
}

export function DocumentHistory({ document }) {
  const { t } = useTranslation('documents', { keyPrefix: 'detail' })
  const { formatDateTime } = useFormat()
  const { createdByName, recordedAt, postedByName, postedAt, cancelledByName, cancelledAt } =
    document
  return (
    <Section title={t('history')}>
      <Card gap="sm">
        {createdByName !== postedByName && (
          <DetailRow
            label={t('createdBy', { name: createdByName })}
            value={postedAt ? null : formatDateTime(recordedAt)}
          />
        )}
        {postedAt && (
          <DetailRow
            label={t('postedBy', { name: postedByName })}
            value={formatDateTime(postedAt)}
          />
        )}
        {cancelledAt && (
          <DetailRow
            label={t('cancelledBy', { name: cancelledByName })}
            value={formatDateTime(cancelledAt)}
          />
        )}
      </Card>
    </Section>
  )
}
