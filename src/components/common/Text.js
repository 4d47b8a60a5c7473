import { Text as NativeText } from 'react-native'
import { typography } from '@/src/config/theme'
import { useColors } from '@/src/hooks/useTheme'

export const MAX_FONT_SCALE = 1.6

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const colors = useColors()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  )
}
