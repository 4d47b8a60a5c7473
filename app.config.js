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
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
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
