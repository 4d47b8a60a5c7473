import { registerRootComponent } from 'expo'
import { AppRoot } from '@/src/AppRoot'
import { browserServices } from './browserServices'

registerRootComponent(() => <AppRoot services={browserServices} />)
