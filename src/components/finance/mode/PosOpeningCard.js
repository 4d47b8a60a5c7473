import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  CARD_PADDING,
  Column,
  Icon,
  ListCard,
  ListRow,
  MoneyField,
  Section,
  Text,
  useFieldBinding,
} from '@/src/components/common'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { sumDecimals } from '@/src/utils/money'
import { DebitCreditTable } from '../DebitCreditTable'
import { buildOpeningLines, CONFIRMED_KEYS } from './openingEntry'

/** One POS's figures to confirm, above the opening entry that they produce. */
export function PosOpeningCard({ item, isExpanded, onToggle }) {
  const { t } = useTranslation('finance')
  const { formatMoney } = useFormat()
  const name = `balancesByPosId.${item.posId}`
  const values = useWatch({ name })
  const { errors, dirtyFields } = useFormState()
  const isOpen = isExpanded || Boolean(errors.balancesByPosId?.[item.posId])
  const lines = buildOpeningLines(item.booked, { ...item.proposed, ...values }).map((line) => ({
    ...line,
    name: t(`opening.accounts.${line.key}`),
  }))
  const total = formatMoney(sumDecimals(lines.map((line) => line.debit)))
  const getHint = (key) =>
    dirtyFields.balancesByPosId?.[item.posId]?.[key]
      ? t('opening.recorded', { amount: formatMoney(item.proposed[key]) })
      : undefined

  return (
    <ListCard>
      <ListRow
        icon="storefront-outline"
        title={item.posName}
        subtitle={lines.length > 0 ? t('opening.entryTotal', { total }) : t('opening.noEntry')}
        trailing={
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
        aria-expanded={isOpen}
        onPress={onToggle}
      />
      {isOpen && (
        <Column gap="md" style={styles.content}>
          {CONFIRMED_KEYS.map((key) => (
            <SignedMoneyField
              key={key}
              name={`${name}.${key}`}
              label={t(`opening.fields.${key}`)}
              hint={getHint(key)}
            />
          ))}
          <Section title={t('opening.entry')}>
            {lines.length > 0 ? (
              <DebitCreditTable lines={lines} />
            ) : (
              <Text variant="detail" color="textMuted">
                {t('opening.noEntryMessage')}
              </Text>
            )}
          </Section>
        </Column>
      )}
    </ListCard>
  )
}

/** The decimal keypad of iOS has no minus key, so a button changes the sign. */
function SignedMoneyField({ name, label, hint }) {
  const { t } = useTranslation('finance')
  const { value, onChange } = useFieldBinding(name)
  const signButton = (
    <Button
      variant="link"
      label="+/−"
      aria-label={t('opening.changeSign', { label })}
      onPress={() => onChange(value.startsWith('-') ? value.slice(1) : `-${value}`)}
      style={styles.signButton}
    />
  )
  return <MoneyField name={name} label={label} hint={hint} trailing={signButton} />
}

const styles = StyleSheet.create({
  content: { padding: CARD_PADDING },
  signButton: { minWidth: MIN_TOUCH_SIZE + 8 },
})
