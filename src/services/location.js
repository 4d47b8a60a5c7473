import * as Location from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { Linking, PermissionsAndroid, Platform } from 'react-native'

const TASK_NAME = 'shift-location'
const ANDROID_13_API_LEVEL = 33

// Android needs both intervals to pass, and iOS ignores `timeInterval`. Neither can express
// "5 minutes or 200 m", so the task receives frequent fixes and selects its pings from them.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 15_000,
  distanceInterval: 0,
  deferredUpdatesInterval: 30_000,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
}

function toPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted'
  return canAskAgain ? 'prompt' : 'denied'
}

function toFix({ timestamp, coords: { latitude, longitude, accuracy } }) {
  return { recordedAt: new Date(timestamp).toISOString(), latitude, longitude, accuracy }
}

// iOS marks invalid coordinates with a negative accuracy. Android may report no accuracy.
const isValidFix = ({ accuracy }) => (accuracy ?? 0) >= 0

/**
 * A permission state is 'granted', 'prompt' or 'denied'. "While using the app" is sufficient,
 * because updates start in the foreground and keep the system's indicator or notification visible.
 */
export const location = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),

  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync()
    if (response.granted && Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
      // Without this permission, Android hides the foreground service's notification.
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)
    }
    return toPermissionState(response)
  },

  openSettings: () => Linking.openSettings(),

  /** Resolves to null without permission, or when the phone cannot find its position. */
  getCurrentFix: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).then(
      toFix,
      () => null,
    ),

  /** Must run at module scope: the system may start the app for this task alone, without React. */
  defineTask(handleFixes) {
    TaskManager.defineTask(TASK_NAME, ({ data }) =>
      handleFixes((data?.locations ?? []).map(toFix).filter(isValidFix)),
    )
  },

  /**
   * Starts or restarts the task, and resolves to whether it runs. It does not run while location
   * is switched off, and Android refuses to start it from the background.
   */
  async startUpdates({ title, body, color }) {
    if (!(await Location.hasServicesEnabledAsync())) return false
    const foregroundService = {
      notificationTitle: title,
      notificationBody: body,
      notificationColor: color,
    }
    try {
      await Location.startLocationUpdatesAsync(TASK_NAME, { ...UPDATE_OPTIONS, foregroundService })
      return true
    } catch {
      return false
    }
  },

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME)
    }
  },
}
