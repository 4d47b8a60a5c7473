import { createContext } from 'react'
import { useColorScheme } from 'react-native'
import { darkColors, lightColors } from '@/src/config/theme'

export const ColorsContext = createContext(lightColors)

/** Subscribes to the colour scheme once, so that each text on a screen need not. */
export function ColorsProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors
  return <ColorsContext value={colors}>{children}</ColorsContext>
}
