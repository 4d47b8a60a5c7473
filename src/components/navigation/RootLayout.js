import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { I18nextProvider } from 'react-i18next'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { FeedbackHost } from '@/src/components/common'
import { AuthProvider, useAuth } from '@/src/context/AuthContext'
import { FeedbackProvider } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { useColors } from '@/src/hooks/useTheme'
import { i18n } from '@/src/locales/i18n'

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
}

SplashScreen.preventAutoHideAsync()

export function RootLayout() {
  const { background } = useColors()
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
        <KeyboardProvider>
          <FeedbackProvider>
            <AuthProvider>
              <RootStack />
            </AuthProvider>
            <FeedbackHost />
            <StatusBar style="light" />
          </FeedbackProvider>
        </KeyboardProvider>
      </ThemeProvider>
    </I18nextProvider>
  )
}

function RootStack() {
  const { isLoading, session } = useAuth()
  const { location } = useServices()
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const isReady = !isLoading && (areFontsLoaded || Boolean(fontError))
  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])
  useEffect(() => {
    if (!isLoading && !session) location.stopUpdates()
  }, [isLoading, location, session])

  if (!isReady) return null

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={Boolean(session)}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={!session}>
        <Stack.Screen name="(guest)" />
      </Stack.Protected>
    </Stack>
  )
}
