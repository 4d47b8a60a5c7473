const { lightColors, darkColors } = require('./src/config/theme')
const { version } = require('./package.json')

const APPLICATION_ID = 'app.tillstead.mobile'
const LOCATION_USAGE = 'Tillstead shares your location with your managers while you are clocked in.'
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY

module.exports = {
  name: 'Tillstead',
  slug: 'tillstead',
  scheme: 'tillstead',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: lightColors.card,
    },
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    // Expo's template requests these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    // The app is in English, so a right-to-left phone must not mirror its charts and tables.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-camera',
      {
        cameraPermission: 'Tillstead uses the camera to scan product barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
        // expo-location links Core Motion, for which the App Store requires a usage text.
        motionUsagePermission: 'Tillstead does not read your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: lightColors.header,
        dark: { backgroundColor: darkColors.header },
      },
    ],
  ],
}
