import { sumDecimals } from '@/src/utils/money'

/** Gives each step of a waterfall the `start` and `end` of its bar. A total starts at zero. */
export function stackSteps(steps) {
  const bars = []
  for (const step of steps) {
    const start = step.isTotal ? 0 : bars.at(-1).end
    bars.push({ ...step, start, end: start + Number(step.value) })
  }
  return bars
}

/** Keeps the first items, and sums the rest into one, so that there are at most `maxCount`. */
export function mergeTrailingItems(items, maxCount, label) {
  if (items.length <= maxCount) return items
  const value = sumDecimals(items.slice(maxCount - 1).map((item) => item.value)).toFixed(2)
  return [...items.slice(0, maxCount - 1), { key: 'merged', label, value }]
}
