import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListCard, ListRow, Section } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { getSignedTotal } from '../documentLabels'
import { APPEARANCE_BY_TYPE } from '../documentTypes'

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
