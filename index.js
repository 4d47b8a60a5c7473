import { registerRootComponent } from 'expo'
import { AppRoot } from '@/src/AppRoot'
import { deviceServices } from '@/src/services/deviceServices'
import { registerLocationTask } from '@/src/tracking/locationTask'

registerLocationTask(deviceServices)
registerRootComponent(() => <AppRoot services={deviceServices} />)
