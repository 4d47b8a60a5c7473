import { useLayoutEffect } from 'react'
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

/**
 * Covers the window for as long as it is mounted. Overlays may nest, and any number of them may
 * open and close in one render.
 *
 * A `Modal` cannot do that on iOS, where it is a view controller: UIKit drops a presentation or a
 * dismissal that overlaps another, which leaves an invisible modal that blocks every touch. But
 * `FullWindowOverlay` would cover the system's share sheet, so `opensShareSheet` selects a `Modal`.
 */
export function Overlay({ opensShareSheet, onClose, children }) {
  if (Platform.OS === 'ios' && !opensShareSheet) {
    return <IosOverlay onClose={onClose}>{children}</IosOverlay>
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  )
}

function IosOverlay({ onClose, children }) {
  // A field under the overlay would otherwise keep the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss()
  }, [])
  return (
    <FullWindowOverlay>
      {/* As the responder, it keeps a touch from bubbling to the screen's pressables. */}
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  )
}
