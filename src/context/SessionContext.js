import { createContext, use, useEffect, useMemo } from 'react'
import { useSessionQuery } from '@/src/api/business'
import { hasPermission } from '@/src/config/permissions'
import { createFormatters } from '@/src/utils/formatters'
import { useAuth } from './AuthContext'
import { useServices } from './ServicesContext'

const SessionContext = createContext(null)
const FormatContext = createContext(null)

export function SessionProvider({ session, children }) {
  const { locale } = useServices()
  const { updateSession } = useAuth()
  const { data: currentSession } = useSessionQuery()
  useEffect(() => {
    if (currentSession) updateSession(currentSession)
  }, [currentSession, updateSession])

  const value = useMemo(
    () => ({
      ...session,
      activePosUnits: session.posUnits.filter((pos) => pos.active),
      can: (permission) => hasPermission(session.member.role, permission),
    }),
    [session],
  )
  const { currency, timeZone } = session.business
  const formatters = useMemo(
    () => createFormatters({ ...locale, currency, timeZone }),
    [currency, locale, timeZone],
  )
  return (
    <SessionContext value={value}>
      <FormatContext value={formatters}>{children}</FormatContext>
    </SessionContext>
  )
}

/**
 * @returns {import('@/src/api/types').Schemas['SessionResponse'] & {
 *   activePosUnits: import('@/src/api/types').Schemas['PosResponse'][],
 *   can: (permission: 'administer' | 'manage' | 'sell') => boolean }}
 */
export function useSession() {
  return use(SessionContext)
}

/** @returns {ReturnType<typeof createFormatters>} */
export function useFormat() {
  return use(FormatContext)
}
