import { useRef, useState } from 'react'
import { useServices } from '@/src/context/ServicesContext'

const MIN_DRAG_DISTANCE = 6

/**
 * Selects the point under a finger that rests on a chart or drags sideways across it. Spread
 * `containerProps` on a view and `pressableProps` on a pressable that fills it. A tap calls
 * `onTap`, and a vertical drag still scrolls the page.
 */
export function usePointSelection(getIndex, onTap) {
  const { haptics } = useServices()
  const [selectedIndex, setSelectedIndex] = useState(null)
  const gestureRef = useRef(null)

  function selectPoint({ nativeEvent }) {
    const origin = gestureRef.current
    const index = getIndex(origin.locationX + nativeEvent.pageX - origin.pageX)
    if (index !== selectedIndex) haptics.signalSelection()
    gestureRef.current.hasSelected = true
    setSelectedIndex(index)
  }
  const clearSelection = () => setSelectedIndex(null)

  const containerProps = {
    onStartShouldSetResponderCapture({ nativeEvent: { locationX, pageX, pageY } }) {
      gestureRef.current = { locationX, pageX, pageY }
      return false
    },
    onMoveShouldSetResponder({ nativeEvent: { pageX, pageY } }) {
      const origin = gestureRef.current ?? { pageX, pageY }
      const verticalDistance = Math.abs(pageY - origin.pageY)
      return Math.abs(pageX - origin.pageX) > Math.max(MIN_DRAG_DISTANCE, verticalDistance)
    },
    // On Android, returning true stops the native scroll view from taking the gesture.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove: selectPoint,
    onResponderRelease: clearSelection,
    onResponderTerminate: clearSelection,
  }
  const pressableProps = {
    onPress() {
      if (!gestureRef.current?.hasSelected) onTap?.()
    },
    delayLongPress: 250,
    onLongPress: selectPoint,
    onPressOut: clearSelection,
  }
  return { selectedIndex, containerProps, pressableProps }
}
