import { useMemo, useState } from 'react'

/** The open state of a sheet: `{sheet.isOpen && <Sheet onClose={sheet.close} />}`. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false)
  return useMemo(
    () => ({ isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) }),
    [isOpen],
  )
}
