import { useTranslation } from 'react-i18next'
import { useAgents } from '@/src/api/members'
import { useSession } from '@/src/context/SessionContext'

/** The choices for a contact's agent. There are none for a supplier, or when an agent asks. */
export function useAgentOptions({ type, agentId }) {
  const { t } = useTranslation('contacts')
  const canAssign = useSession().can('manage') && type === 'customer'
  const agents = useAgents({ enabled: canAssign }).data
  if (!canAssign || !agents) return []

  const options = agents.map((agent) => ({ value: agent.id, label: agent.displayName }))
  // The current agent may be inactive, or work in a POS outside the member's scope.
  if (agentId && !options.some(({ value }) => value === agentId))
    options.push({ value: agentId, label: t('form.otherAgent') })
  return options.length > 0 ? [{ value: null, label: t('form.noAgent') }, ...options] : []
}
