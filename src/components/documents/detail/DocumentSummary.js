import { useTranslation } from 'react-i18next'
import {
  Badge,
  Banner,
  Card,
  Column,
  DetailRow,
  Divider,
  Figure,
  Row,
  Text,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { isStockType, TONES_BY_STATUS } from '../documentTypes'
import { getAmountLabel, listDocumentFacts } from './documentFacts'

/** The status, the main figure and the header fields. */
export function DocumentSummary({ document }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const { type, status, total, lines, cancellationNote } = document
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
    </>
  )
}
