import { scaleLinear } from 'd3-scale'

export const AXIS_FONT_SIZE = 11
export const AXIS_LINE_HEIGHT = 14

// The average width of a character of an axis label.
const CHARACTER_WIDTH = 6.6
const MIN_LABEL_GAP = 14
const TICK_COUNT = 3
const MIN_BAR_FRACTION = 0.015

export function hasValue(value) {
  return value !== null && value !== undefined
}

export function estimateLabelWidth(labels) {
  return Math.ceil(Math.max(0, ...labels.map((label) => label.length)) * CHARACTER_WIDTH)
}

/** Returns a scale onto `range` whose domain covers `values` and ends on round `ticks`. */
export function createValueScale(
  values,
  range,
  { includesZero = true, tickCount = TICK_COUNT } = {},
) {
  const numbers = values.filter(hasValue).map(Number)
  const isFlat = numbers.every((number) => number === numbers[0])
  if (includesZero || isFlat) numbers.push(0)
  const [min, max] = [Math.min(...numbers), Math.max(...numbers)]
  const scale = scaleLinear([min, max === min ? tickCount : max], range).nice(tickCount)
  return { scale, ticks: scale.ticks(tickCount) }
}

/**
 * Returns `{ index, left, width }` for evenly spaced `labels` that neither overlap nor leave
 * `chartWidth`. `getX(index)` is the center of a label's point.
 */
export function layOutAxisLabels(labels, getX, chartWidth) {
  const width = estimateLabelWidth(labels)
  const stride = labels.length > 1 ? Math.ceil((width + MIN_LABEL_GAP) / (getX(1) - getX(0))) : 1
  const layouts = []
  for (let index = 0; index < labels.length; index += stride) {
    const left = Math.min(Math.max(getX(index) - width / 2, 0), chartWidth - width)
    const isClear = layouts.length === 0 || left >= layouts.at(-1).left + width + MIN_LABEL_GAP / 4
    if (isClear) layouts.push({ index, left, width })
  }
  return layouts
}

/** Returns the mapping between point indexes and x. A band is the width of one bar's slot. */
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
