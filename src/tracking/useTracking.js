import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { lightColors } from '@/src/config/theme'
import { useServices } from '@/src/context/ServicesContext'
import { i18n } from '@/src/locales/i18n'

async function startTracking(location) {
  const permission = await location.getPermission()
  if (permission !== 'granted') return permission
  const isRunning = await location.startUpdates({
    title: i18n.t('tracking:notice.title'),
    body: i18n.t('tracking:notice.message'),
    color: lightColors.brand,
  })
  return isRunning ? 'sharing' : 'unavailable'
}

async function stopTracking(location) {
  await location.stopUpdates()
  return 'off'
}

/**
 * Runs the location task while `isRequired`. `trackingStatus` is 'off', 'sharing', 'unavailable',
 * or the missing permission's state: 'prompt' or 'denied'.
 *
 * Unmounting does not stop the task: Android unmounts the app when it is swiped away mid-shift.
 */
export function useTracking(isRequired) {
  const { location } = useServices()
  const [status, setStatus] = useState('off')
  const refreshTracking = useCallback(
    () => (isRequired ? startTracking(location) : stopTracking(location)).then(setStatus),
    [isRequired, location],
  )

  useEffect(() => {
    refreshTracking()
    // While the app was away, the permission may have changed or the system ended the task.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshTracking()
    })
    return () => subscription.remove()
  }, [refreshTracking])

  return { trackingStatus: isRequired ? status : 'off', refreshTracking }
}
