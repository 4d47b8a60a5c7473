import { View } from 'react-native'
import { radius } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Row } from './Layout'

/** A `Header` child that fills `stepNumber` of `stepCount` segments. */
export function StepBar({ stepNumber, stepCount }) {
  const styles = useStyles()
  return (
    <Row gap="sm" aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index >= stepNumber && styles.upcoming]} />
      ))}
    </Row>
  )
}

const useStyles = createStylesHook((colors) => ({
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.onHeader },
  upcoming: { opacity: 0.3 },
}))
