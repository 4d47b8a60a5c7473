import { scaleLinear } from 'd3-scale'

export const AXIS_FONT_SIZE = 11
export const AXIS_LINE_HEIGHT = 14

// The average width of a character of an axis label.
const CHARACTER_WIDTH = 6.6
const MIN_LABEL_GAP = 12
const MIN_TICK_DISTANCE = 20
const TICK_COUNT = 3
const MIN_BAR_FRACTION = 0.015

export function hasValue(value) {
  return value !== null && value !== undefined
}

export function estimateLabelWidth(labels) {
  return Math.ceil(Math.max(0, ...labels.map((label) => label.length)) * CHARACTER_WIDTH)
}

/**
 * Returns a scale onto `range` that covers `values`, and its round `ticks`. With `hasRoundEnds`,
 * the domain grows to the nearest ticks.
 */
export function createValueScale(values, range, { includesZero = true, hasRoundEnds = true } = {}) {
  const numbers = values.filter(hasValue).map(Number)
  const isFlat = numbers.every((number) => number === numbers[0])
  if (includesZero || isFlat) numbers.push(0)
  const [min, max] = [Math.min(...numbers), Math.max(...numbers)]
  const scale = scaleLinear([min, max === min ? TICK_COUNT : max], range)
  if (hasRoundEnds) scale.nice(TICK_COUNT)
  const ticks = scale.ticks(TICK_COUNT)
  const areTicksTooClose = Math.abs(scale(ticks[1]) - scale(ticks[0])) < MIN_TICK_DISTANCE
  return { scale, ticks: areTicksTooClose ? [ticks[0], ticks.at(-1)] : ticks }
}

/**
 * Returns `{ index, left, width }` for evenly spaced `labels` that don't overlap, between `minX`
 * and `maxX`. `getX(index)` is the position of a label's point.
 */
export function layOutAxisLabels(labels, { getX, step }, [minX, maxX]) {
  const width = estimateLabelWidth(labels)
  const getLeft = (index) => Math.min(Math.max(getX(index) - width / 2, minX), maxX - width)
  const firstLabelShift = getLeft(0) - (getX(0) - width / 2)
  const stride = Math.ceil((width + MIN_LABEL_GAP + firstLabelShift) / step)
  const layouts = []
  for (let index = 0; index < labels.length; index += stride) {
    const isOverlapping = index > 0 && getLeft(index) < layouts.at(-1).left + width
    if (!isOverlapping) layouts.push({ index, left: getLeft(index), width })
  }
  return layouts
}

/** Maps point indexes to x and back. With `isBanded`, each point is centered in its `step`. */
export function createIndexScale(pointCount, [left, right], { isBanded }) {
  const hasBands = isBanded || pointCount === 1
  const step = (right - left) / (hasBands ? pointCount : pointCount - 1)
  const firstX = left + (hasBands ? step / 2 : 0)
  return {
    step,
    getX: (index) => firstX + index * step,
    getIndex: (x) => Math.min(Math.max(Math.round((x - firstX) / step), 0), pointCount - 1),
  }
}

/** Returns a function from a value to its bar's length, as a fraction of the longest of `values`. */
export function createLengthScale(values) {
  const maxSize = Math.max(...values.map((value) => Math.abs(value)))
  return (value) =>
    Number(value) === 0 ? 0 : Math.max(Math.abs(value) / maxSize, MIN_BAR_FRACTION)
}
