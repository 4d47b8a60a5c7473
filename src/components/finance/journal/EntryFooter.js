import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Column, Figure, FormFooter, Row, Text } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { calculateEntryTotals } from './manualEntry'

/** The totals of both sides and their difference, as they are typed, above the submit button. */
export function EntryFooter({ submit }) {
  const { t } = useTranslation('finance')
  const { formatMoney } = useFormat()
  const { debit, credit, difference } = calculateEntryTotals(useWatch({ name: 'lines' }))
  const isBalanced = difference.eq(0) && debit.gt(0)
  return (
    <>
      <Row gap="sm">
        <FooterTotal label={t('debits')} value={formatMoney(debit)} />
        <FooterTotal label={t('credits')} value={formatMoney(credit)} align="center" />
        {isBalanced ? (
          <FooterTotal
            label={t('form.difference')}
            value={t('form.balanced')}
            color="success"
            align="right"
          />
        ) : (
          <FooterTotal
            label={t('form.difference')}
            value={formatMoney(difference.abs())}
            color={difference.eq(0) ? 'text' : 'danger'}
            align="right"
          />
        )}
      </Row>
      <FormFooter label={t('form.post')} submit={submit} />
    </>
  )
}

function FooterTotal({ label, value, color, align }) {
  return (
    <Column isFlexible accessible aria-label={`${label}: ${value}`}>
      <Text variant="label" color="textMuted" align={align}>
        {label}
      </Text>
      <Figure variant="amount" color={color} align={align}>
        {value}
      </Figure>
    </Column>
  )
}
