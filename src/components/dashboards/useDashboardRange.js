import { useDateRange } from '@/src/hooks/useDateRange'

export function useDashboardRange() {
  return useDateRange('dashboardRange', 'last30Days')
}
