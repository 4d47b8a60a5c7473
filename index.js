import { registerRootComponent } from 'expo'
import { AppRoot } from '@/src/AppRoot'
import { deviceServices } from '@/src/services/deviceServices'

registerRootComponent(() => <AppRoot services={deviceServices} />)
