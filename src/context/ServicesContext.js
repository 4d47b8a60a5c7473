import { createContext, use } from 'react'

export const ServicesContext = createContext(null)

/** @returns {typeof import('@/src/services/deviceServices').deviceServices} */
export function useServices() {
  return use(ServicesContext)
}
