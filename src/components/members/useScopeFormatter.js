import { useTranslation } from 'react-i18next'
import { useSession } from '@/src/context/SessionContext'

const MAX_NAMED_POS_COUNT = 2

/** Returns a function that formats the POS units of a member or an invite. */
export function useScopeFormatter() {
  const { t } = useTranslation('members')
  const { posUnits } = useSession()
  return function formatScope({ role, posIds }) {
    if (role === 'admin') return t('common:allStores')
    if (posIds.length > MAX_NAMED_POS_COUNT) return t('storeCount', { count: posIds.length })
    const assignedPosUnits = posUnits.filter((pos) => posIds.includes(pos.id))
    return assignedPosUnits.map((pos) => pos.name).join(', ')
  }
}
