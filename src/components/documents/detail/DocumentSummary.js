import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import {
  Avatar,
  Badge,
  Banner,
  Card,
  Column,
  DetailRow,
  Divider,
  Figure,
  ListCard,
  ListRow,
  Row,
  Text,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { describeBalance, useDocumentContact } from '../balances'
import { isStockType, TONES_BY_STATUS } from '../documentTypes'
import { getAmountLabel, listDocumentFacts } from './documentFacts'

/** The status, the main figure, the header fields and the contact. */
export function DocumentSummary({ document }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const { type, status, total, lines, contactId, cancellationNote } = document
  const hasValue = status !== 'draft' || !isStockType(type)
  return (
    <>
      {status === 'draft' && <Banner tone="info" message={t('detail.draftNotice')} />}
      {status === 'cancelled' && (
        <Banner icon="close-circle" title={t('detail.cancelledTitle')} message={cancellationNote} />
      )}
      <Card gap="md">
        <Column gap="xs">
          <Row justify="space-between">
            <Text variant="label" color="textMuted">
              {hasValue ? getAmountLabel(document) : t(`codes:${type}`)}
            </Text>
            <Badge label={t(`codes:${status}`)} tone={TONES_BY_STATUS[status]} />
          </Row>
          <Figure variant="hero" color={status === 'cancelled' ? 'textMuted' : 'text'}>
            {hasValue ? formatters.formatMoney(total) : t('itemCount', { count: lines.length })}
          </Figure>
        </Column>
        <Divider />
        <Column gap="sm">
          {listDocumentFacts(document, formatters).map((fact) => (
            <DetailRow key={fact.label} {...fact} />
          ))}
        </Column>
      </Card>
      {contactId && <ContactCard document={document} />}
    </>
  )
}

function ContactCard({ document: { contactId, contactName } }) {
  const formatters = useFormat()
  const contact = useDocumentContact(contactId).data
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={contactName} />}
        title={contactName}
        subtitle={contact && describeBalance(contact, formatters)}
        onPress={contact && (() => router.push(`/contacts/${contactId}`))}
      />
    </ListCard>
  )
}
