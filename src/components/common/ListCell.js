import { useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after its row has left
 * the list, and FlashList throws on that index, so such an event is dropped.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const mountedIndex = useRef(null)
  useLayoutEffect(() => {
    mountedIndex.current = index
    return () => {
      mountedIndex.current = null
    }
  }, [index])

  function handleLayout(event) {
    if (mountedIndex.current === index) onLayout(event)
  }

  return <View {...viewProps} onLayout={handleLayout} />
}
