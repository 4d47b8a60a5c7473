import { useState } from 'react'
import { useServices } from '@/src/context/ServicesContext'

/** One id for the life of a form, so that submitting it again cannot create a second record. */
export function useGeneratedId() {
  const { generateId } = useServices()
  const [id] = useState(() => generateId())
  return id
}
