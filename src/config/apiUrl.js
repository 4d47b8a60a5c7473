import Constants from 'expo-constants'

/**
 * A release build takes only an HTTPS `configuredUrl`. In development, `localhost` on a phone is
 * the phone, so the default is the computer that serves the bundle.
 */
export function resolveApiUrl({ configuredUrl, isDevelopment, metroHostUri, developmentPort }) {
  if (isDevelopment && !configuredUrl) {
    return `http://${metroHostUri.split(':')[0]}:${developmentPort}`
  }
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${configuredUrl}`)
  }
  return configuredUrl.replace(/\/$/, '')
}

export function getApiUrl() {
  return resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    isDevelopment: __DEV__,
    metroHostUri: Constants.expoConfig?.hostUri ?? 'localhost',
    developmentPort: process.env.EXPO_PUBLIC_API_PORT ?? '8000',
  })
}
