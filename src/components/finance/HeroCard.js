import { Card, Column, Figure, Text } from '@/src/components/common'

/** A screen's main figure under its `label`, above an optional `caption` and `children`. */
export function HeroCard({ label, value, valueColor, caption, children }) {
  return (
    <Card gap="md">
      <Column accessible>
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
      {children}
    </Card>
  )
}
