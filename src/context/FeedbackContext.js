import { createContext, use, useEffect, useId, useMemo, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { useServices } from './ServicesContext'

const TOAST_DURATION_MS = 4000

const ActionsContext = createContext(null)
const StateContext = createContext(null)

export function FeedbackProvider({ children }) {
  const { haptics } = useServices()
  const [toast, setToast] = useState(null)
  const [confirmation, setConfirmation] = useState(null)
  const [hostIds, setHostIds] = useState([])

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [toast])

  const actions = useMemo(
    () => ({
      /** @param {{ label: string, onPress: () => void }} [action] */
      showSuccess(message, action) {
        haptics.signalSuccess()
        setToast({ message, action })
      },
      showError(error) {
        haptics.signalError()
        setToast({ message: getErrorMessage(error), isError: true })
      },
      dismissToast: () => setToast(null),
      /**
       * @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string,
       *   isDestructive?: boolean }} options
       * @returns {Promise<boolean>}
       */
      requestConfirmation: (options) =>
        new Promise((resolve) => {
          function onAnswer(isConfirmed) {
            setConfirmation(null)
            resolve(isConfirmed)
          }
          setConfirmation({ ...options, onAnswer })
        }),
    }),
    [haptics],
  )

  return (
    <ActionsContext value={actions}>
      <StateContext value={{ toast, confirmation, hostIds, setHostIds }}>{children}</StateContext>
    </ActionsContext>
  )
}

export function useFeedback() {
  return use(ActionsContext)
}

export function useIsToastVisible() {
  return Boolean(use(StateContext).toast)
}

/**
 * Returns `{ toast, confirmation }` to the most recently mounted caller only. Each sheet is a
 * host, because it covers every view that is not inside it.
 */
export function useHostedFeedback() {
  const { toast, confirmation, hostIds, setHostIds } = use(StateContext)
  const hostId = useId()
  useEffect(() => {
    setHostIds((ids) => [...ids, hostId])
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId))
  }, [hostId, setHostIds])
  return hostIds.at(-1) === hostId ? { toast, confirmation } : {}
}
