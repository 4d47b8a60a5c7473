import { Card } from './Card'
import { LabeledFigure } from './Figure'

/** A card with a `LabeledFigure` above its `children`. */
export function FigureCard({ children, ...figureProps }) {
  return (
    <Card gap="md">
      <LabeledFigure {...figureProps} />
      {children}
    </Card>
  )
}
