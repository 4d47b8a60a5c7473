import { ExpoRoot } from 'expo-router'
import { ServicesContext } from '@/src/context/ServicesContext'

/** The whole app. An entry point passes `services`, the adapters for the device. */
export function AppRoot({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesContext>
  )
}
