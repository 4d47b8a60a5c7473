import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { use } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height of the home bar under the screen. Inside the tabs, the tab bar covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets()
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0
}
