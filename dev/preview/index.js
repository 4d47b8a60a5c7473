import { registerRootComponent } from 'expo'
import { AppRoot } from '@/src/AppRoot'
import { registerLocationTask } from '@/src/tracking/locationTask'
import { browserServices } from './browserServices'
import './coveredScreens.css'

registerLocationTask(browserServices)
registerRootComponent(() => <AppRoot services={browserServices} />)
