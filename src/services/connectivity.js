import NetInfo from '@react-native-community/netinfo'

// The reachability probe would call a third-party host, and a server on the LAN needs no internet.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const connectivity = {
  /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
}
