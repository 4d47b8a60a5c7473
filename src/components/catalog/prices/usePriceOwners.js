import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { useAgents } from '@/src/api/members'
import { useSession } from '@/src/context/SessionContext'
import { addSearchText, EMPTY_CATALOG } from '@/src/offline/catalog'
import { findById } from '@/src/utils/records'

/** The agents, customers and POS units that can own a price list, as `{ id, name, active }`. */
export function usePriceOwners() {
  const { t } = useTranslation('catalog')
  const { posUnits } = useSession()
  const { contacts } = useCatalog().data ?? EMPTY_CATALOG
  const agents = useAgents().data
  return useMemo(() => {
    const ownersByScope = {
      agent: (agents ?? []).map((agent) => addSearchText({ ...agent, name: agent.displayName })),
      customer: contacts.filter((contact) => contact.type === 'customer'),
      pos: posUnits.map(addSearchText),
    }

    function getOwnerName({ scope, scopeId }) {
      const owner = findById(ownersByScope[scope], scopeId)
      if (owner) return owner.name
      return scope === 'agent' && agents ? t('priceLists.formerAgent') : t(`codes:${scope}`)
    }

    return { ownersByScope, getOwnerName }
  }, [agents, contacts, posUnits, t])
}
