import { useEffect, useState } from 'react'

const UPDATE_INTERVAL_MS = 10_000

/** The current time in milliseconds, for durations that are shown to the minute. */
export function useNow() {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [])
  return now
}
