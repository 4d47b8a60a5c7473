import { useCallback, useEffect, useState } from 'react'

const PLAYBACK_DURATION_MS = 24_000
const FRAME_INTERVAL_MS = 60

/** Plays `time` through a route. It starts at the end, and follows the end as new pings arrive. */
export function usePlayback({ startTime, endTime }) {
  const [{ selectedTime, isPlaying }, setState] = useState({ selectedTime: Infinity })
  const time = Math.min(Math.max(selectedTime, startTime), endTime)

  useEffect(() => {
    if (!isPlaying) return
    const stepMs = ((endTime - startTime) * FRAME_INTERVAL_MS) / PLAYBACK_DURATION_MS
    function advanceFrame(state) {
      const nextTime = state.selectedTime + stepMs
      return nextTime < endTime ? { ...state, selectedTime: nextTime } : { selectedTime: Infinity }
    }
    const intervalId = setInterval(() => setState(advanceFrame), FRAME_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [endTime, isPlaying, startTime])

  const seekTime = useCallback((newTime) => setState({ selectedTime: newTime }), [])
  const togglePlayback = () =>
    setState({ selectedTime: time < endTime ? time : startTime, isPlaying: !isPlaying })

  return { time, isPlaying, seekTime, togglePlayback }
}
