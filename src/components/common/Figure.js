import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { typography } from '@/src/config/theme'
import { Column } from './Layout'
import { MAX_FONT_SCALE, Text } from './Text'

// The widest average character of a figure in Inter ExtraBold, as a fraction of the font size.
const CHARACTER_WIDTH_EM = 0.66

/** A large number on one line. It takes its parent's width and shrinks to fit it. */
export function Figure({ variant = 'kpi', children, ...textProps }) {
  const { fontScale } = useWindowDimensions()
  const [width, setWidth] = useState(0)
  const widthEm = String(children).length * CHARACTER_WIDTH_EM * Math.min(fontScale, MAX_FONT_SCALE)
  const fontSize = Math.min(typography[variant].fontSize, width ? width / widthEm : Infinity)
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text variant={variant} numberOfLines={1} style={{ fontSize }} {...textProps}>
        {children}
      </Text>
    </View>
  )
}

/** A screen's main figure between its `label` and an optional `caption`. */
export function LabeledFigure({ label, value, valueColor, caption, isFlexible }) {
  return (
    <Column accessible isFlexible={isFlexible}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Figure variant="hero" color={valueColor}>
        {value}
      </Figure>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </Column>
  )
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } })
