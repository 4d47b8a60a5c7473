import { onlineManager } from '@tanstack/react-query'
import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useColors } from './useTheme'

/** Pull to refresh. The spinner shows for the user's own pull, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const colors = useColors()
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!onRefresh) return undefined

  async function refreshData() {
    // An offline refetch is paused, and would keep the spinner until the connection returns.
    if (!onlineManager.isOnline()) return
    setIsRefreshing(true)
    await onRefresh()
    setIsRefreshing(false)
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  )
}
