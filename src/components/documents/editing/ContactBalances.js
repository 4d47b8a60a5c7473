import { Big } from 'big.js'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DetailRow, ListCard, OptionRow, Section, useFieldBinding } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { describeBalance, getPosBalance } from '../balances'

/** The contact's balance in each POS that has one, as a choice of the document's POS. */
export function PosBalances({ contact }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const { activePosUnits } = useSession()
  const { value: posId, onChange } = useFieldBinding('posId')
  const posUnits = activePosUnits.filter((pos) => !getPosBalance(contact, pos.id).eq(0))
  if (activePosUnits.length === 1 || posUnits.length === 0) return null
  return (
    <Section title={t('payment.balances')}>
      <ListCard>
        {posUnits.map(({ id, name }) => (
          <OptionRow
            key={id}
            option={{
              label: name,
              icon: 'storefront-outline',
              subtitle: describeBalance(
                { ...contact, balance: getPosBalance(contact, id) },
                formatters,
              ),
            }}
            isSelected={id === posId}
            onPress={() => onChange(id)}
          />
        ))}
      </ListCard>
    </Section>
  )
}

/** The contact's balance in the document's POS once `change` is added to it. */
export function ResultingBalance({ contact, change }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const pos = findById(useSession().posUnits, useWatch({ name: 'posId' }))
  if (!contact || Big(change).eq(0)) return null
  const balance = getPosBalance(contact, pos.id).plus(change)
  return (
    <DetailRow
      label={t('payment.balanceAfter', { store: pos.name })}
      value={describeBalance({ ...contact, balance }, formatters)}
    />
  )
}
