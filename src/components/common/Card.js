import { Children, Fragment } from 'react'
import { View } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'

export const CARD_PADDING = 14

export function Card({ gap, style, ...props }) {
  const styles = useStyles()
  return <View style={[styles.card, styles.padded, { gap: spacing[gap] }, style]} {...props} />
}

/** A card without padding that draws a line between its children, such as `ListRow`s. */
export function ListCard({ children, style }) {
  const styles = useStyles()
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  )
}

export function Divider() {
  return <View style={useStyles().divider} />
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: CARD_PADDING },
  divider: { height: 1, backgroundColor: colors.border },
}))
