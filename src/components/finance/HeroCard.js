import { Card, LabeledFigure } from '@/src/components/common'

/** A card with a `LabeledFigure` above its `children`. */
export function HeroCard({ children, ...figureProps }) {
  return (
    <Card gap="md">
      <LabeledFigure {...figureProps} />
      {children}
    </Card>
  )
}
