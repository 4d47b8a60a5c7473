import { StaffHomeScreen } from '@/src/components/attendance/StaffHomeScreen'
import { useSession } from '@/src/context/SessionContext'
import { DashboardScreen } from './DashboardScreen'

export function HomeScreen() {
  return useSession().can('manage') ? <DashboardScreen /> : <StaffHomeScreen />
}
