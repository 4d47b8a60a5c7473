import { useEffect, useImperativeHandle, useRef } from 'react'
import { Platform, TextInput as NativeTextInput } from 'react-native'
import { fonts, MIN_TOUCH_SIZE, spacing } from '@/src/config/theme'
import { createStylesHook, useColors } from '@/src/hooks/useTheme'
import { MAX_FONT_SCALE } from './Text'

// Android applies `autoFocus` before a sheet's window has the focus, and then shows no keyboard.
const ANDROID_FOCUS_DELAY_MS = 250

/** A borderless input in the theme's type. Its container draws the border and the focus. */
export function TextInput({ ref, autoFocus, style, ...props }) {
  const styles = useStyles()
  const colors = useColors()
  const inputRef = useRef(null)
  useImperativeHandle(ref, () => inputRef.current, [])
  const isFocusDelayed = autoFocus && Platform.OS === 'android'
  useEffect(() => {
    if (!isFocusDelayed) return
    const timeoutId = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [isFocusDelayed])

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}))
