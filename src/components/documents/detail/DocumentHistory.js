import { useTranslation } from 'react-i18next'
import { Card, DetailRow, Section } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'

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
