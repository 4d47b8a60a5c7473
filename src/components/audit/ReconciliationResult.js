import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Banner,
  CARD_PADDING,
  Column,
  DetailRow,
  Icon,
  ListCard,
  Row,
  Section,
  Text,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'

export function ReconciliationResult({ table: { rows }, startedAt }) {
  const { t } = useTranslation('audit')
  const { formatDateTime } = useFormat()
  const failedRows = rows.filter((row) => !row.isPassed)
  const passedRows = rows.filter((row) => row.isPassed)
  return (
    <>
      {failedRows.length > 0 ? (
        <Banner
          title={t('reconciliation.failedTitle', { count: failedRows.length })}
          message={t('reconciliation.failedMessage')}
        />
      ) : (
        <Banner
          tone="success"
          title={t('reconciliation.passedTitle', { checkCount: rows.length })}
          message={t('reconciliation.passedMessage', { time: formatDateTime(startedAt) })}
        />
      )}
      <CheckList title={t('reconciliation.failed')} rows={failedRows} />
      <CheckList title={t('reconciliation.passed')} rows={passedRows} />
    </>
  )
}

function CheckList({ title, rows }) {
  if (rows.length === 0) return null
  return (
    <Section title={title} detail={String(rows.length)}>
      <ListCard>
        {rows.map((row) => (
          <CheckRow key={row.check} row={row} />
        ))}
      </ListCard>
    </Section>
  )
}

function CheckRow({ row }) {
  const { t } = useTranslation('audit')
  const { formatValue } = useFormat()
  return (
    <Row align="flex-start" gap="sm" style={styles.row}>
      <Icon
        name={row.isPassed ? 'checkmark-circle' : 'alert-circle'}
        color={row.isPassed ? 'success' : 'danger'}
      />
      <Column gap="xs" isFlexible>
        <Text variant="strong">{t(`codes:${row.check}`)}</Text>
        {['expected', 'actual'].map((side) => (
          <DetailRow
            key={side}
            label={t([`figures.${row.check}.${side}`, `figures.default.${side}`])}
            value={formatValue(row[side], row.figureType)}
            valueColor={row.isPassed ? 'text' : 'danger'}
          />
        ))}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
})
