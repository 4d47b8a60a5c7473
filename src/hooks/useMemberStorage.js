import { useServices } from '@/src/context/ServicesContext'
import { useSession } from '@/src/context/SessionContext'
import { getMemberStorage } from '@/src/offline/memberStorage'

export function useMemberStorage() {
  return getMemberStorage(useServices().keyValueStore, useSession().member.id)
}
