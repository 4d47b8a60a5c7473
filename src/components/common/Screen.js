import { createContext, use, useState } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { spacing } from '@/src/config/theme'
import { useSession } from '@/src/context/SessionContext'
import { useBottomInset } from '@/src/hooks/useBottomInset'
import { useRefreshControl } from '@/src/hooks/useRefreshControl'
import { createStylesHook } from '@/src/hooks/useTheme'
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton'
import { SyncBanner } from './SyncBanner'

// A focused field stays this far above the keyboard and the footer, so that its error shows.
const FIELD_CLEARANCE = 48

const FooterHeightContext = createContext(0)

/** The page: a `Header`, the offline banner, the content, and a `footer` above the keyboard. */
export function Screen({ header, footer, showsSyncBanner = true, children }) {
  const styles = useStyles()
  const bottomInset = useBottomInset()
  const isSignedIn = Boolean(useSession())
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <View style={styles.screen}>
      {header}
      {isSignedIn && showsSyncBanner && <SyncBanner />}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.screen}>{children}</View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

/** Scrolling content with the page margins. `onRefresh` returns a promise. */
export function ScreenContent({ onRefresh, ...props }) {
  const styles = useStyles()
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}))
