import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { useAgents } from '@/src/api/members'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useSaleLocation } from '../state/useSaleLocation'

/** Maps the cart's header fields to the `ListRow` props that show them. */
export function useFieldRows(cart) {
  const { t } = useTranslation('sales')
  const { formatDay, formatMoney, getToday } = useFormat()
  const { can, member } = useSession()
  const { pos, warehouse } = useSaleLocation()
  const agents = useAgents({ enabled: can('manage') }).data ?? [member]
  const agentName = agents.find(({ id }) => id === cart.agentId)?.displayName
  const discount = formatMoney(Big(cart.fixedDiscount ?? 0).neg())

  const rows = [
    ['location', 'storefront-outline', 'primary', `${pos.name} · ${warehouse.name}`],
    ['agentId', 'ribbon-outline', 'accent', cart.agentId ? agentName : t('fields.noAgent')],
    ['date', 'calendar-outline', 'info', formatDay(cart.date ?? getToday())],
    ['fixedDiscount', 'pricetag-outline', 'success', discount],
    ['note', 'create-outline', 'neutral', cart.note],
  ]
  return Object.fromEntries(
    rows.map(([name, icon, tone, subtitle]) => [
      name,
      { icon, tone, title: t(`fields.${name}`), subtitle },
    ]),
  )
}
