import { Big } from 'big.js'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Avatar, getInactiveBadge, ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { getBalanceStatus } from './balances'

/** A stored contact has no `balance`. */
export function ContactRow({ contact: { id, type, name, phone, email, active, balance } }) {
  const { t } = useTranslation('contacts')
  const { formatMoney } = useFormat()
  const status = balance && getBalanceStatus({ type, balance })
  const balanceProps = status && {
    value: status === 'settled' ? null : formatMoney(Big(balance).abs()),
    caption: t(`balance.${status}`),
  }
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={phone ?? email}
      badge={getInactiveBadge({ active })}
      onPress={() => router.push(`/contacts/${id}`)}
      {...balanceProps}
    />
  )
}
