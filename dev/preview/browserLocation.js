// A browser reports only changes of position, but a phone also reports while it stands still.
const REPEAT_INTERVAL_MS = 15_000

let handleFixes
let stopWatching

function toFix({ coords: { latitude, longitude, accuracy } }) {
  return { recordedAt: new Date().toISOString(), latitude, longitude, accuracy }
}

async function getPermission() {
  return (await navigator.permissions.query({ name: 'geolocation' })).state
}

function getCurrentFix() {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      () => resolve(null),
      { maximumAge: REPEAT_INTERVAL_MS, timeout: REPEAT_INTERVAL_MS },
    ),
  )
}

/** Returns the function that stops watching. */
function watchPosition() {
  let lastPosition
  const reportPosition = () => lastPosition && handleFixes([toFix(lastPosition)])
  const watchId = navigator.geolocation.watchPosition((position) => {
    lastPosition = position
    reportPosition()
  })
  const intervalId = setInterval(reportPosition, REPEAT_INTERVAL_MS)
  return () => {
    navigator.geolocation.clearWatch(watchId)
    clearInterval(intervalId)
  }
}

/** Runs the location task on the browser's geolocation, for as long as the page is open. */
export const browserLocation = {
  getPermission,
  requestPermission: () => getCurrentFix().then(getPermission),
  openSettings: async () => window.alert('Allow location in this site’s browser settings.'),
  getCurrentFix,
  defineTask(handler) {
    handleFixes = handler
  },
  async startUpdates() {
    stopWatching ??= watchPosition()
    return true
  },
  async stopUpdates() {
    stopWatching?.()
    stopWatching = undefined
  },
}
