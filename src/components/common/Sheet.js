import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, Easing, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { IconButton } from './Button'
import { FeedbackHost } from './FeedbackHost'
import { Row } from './Layout'
import { Overlay } from './Overlay'
import { Text } from './Text'

const ENTRANCE = {
  toValue: 1,
  duration: 220,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
}

/**
 * A bottom sheet, open for as long as it is mounted. Its content scrolls. With `isFullHeight` it
 * fills the screen and leaves margins and scrolling to its content, such as a list. Content that
 * shares a file or text needs `opensShareSheet`.
 */
export function Sheet({ title, onClose, footer, isFullHeight, opensShareSheet, children }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [progress] = useState(() => new Animated.Value(0))
  useEffect(() => Animated.timing(progress, ENTRANCE).start(), [progress])
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [360, 0] })
  const position = { paddingBottom: insets.bottom, transform: [{ translateY }] }

  return (
    <Overlay opensShareSheet={opensShareSheet} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: progress }]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.flexible}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={[!isFullHeight && styles.growing, { minHeight: insets.top + 40 }]}
        />
        <Animated.View style={[styles.sheet, isFullHeight && styles.flexible, position]}>
          <View style={styles.handle} />
          <Row style={styles.titleRow}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.flexible}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <FeedbackHost />
    </Overlay>
  )
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  flexible: { flex: 1 },
  growing: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  titleRow: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}))
