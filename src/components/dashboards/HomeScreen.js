import { MoreScreen } from '@/src/components/navigation/MoreScreen'
import { useSession } from '@/src/context/SessionContext'
import { DashboardScreen } from './DashboardScreen'

export function HomeScreen() {
  return useSession().can('manage') ? <DashboardScreen /> : <MoreScreen />
}
