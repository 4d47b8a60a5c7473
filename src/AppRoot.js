import { ExpoRoot } from 'expo-router'
import { ColorsProvider } from '@/src/context/ColorsContext'
import { ServicesContext } from '@/src/context/ServicesContext'

/** The whole app. An entry point passes `services`, the adapters for the device. */
export function AppRoot({ services }) {
  return (
    <ServicesContext value={services}>
      <ColorsProvider>
        <ExpoRoot context={require.context('../app')} />
      </ColorsProvider>
    </ServicesContext>
  )
}
