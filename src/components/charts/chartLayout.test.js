import {
  createIndexScale,
  createLengthScale,
  createValueScale,
  layOutAxisLabels,
} from './chartLayout'

const PLOT_RANGE = [140, 0]

test.each([
  ['positive values', ['1084.37', '2716.94'], [0, 1000, 2000, 3000]],
  ['a negative value', ['-45.00', '180.00'], [-100, 0, 100, 200]],
  ['only zeros', ['0.00', '0.00'], [0, 1, 2, 3]],
  ['only nulls', [null], [0, 1, 2, 3]],
  ['billions', ['1234567890.12'], [0, 5e8, 1e9, 1.5e9]],
])('the value axis has round ticks for %s', (_, values, expectedTicks) => {
  expect(createValueScale(values, PLOT_RANGE).ticks).toEqual(expectedTicks)
})

test('the value axis of a balance may exclude zero', () => {
  const { ticks } = createValueScale(['63500', '79200'], PLOT_RANGE, { includesZero: false })

  expect(ticks).toEqual([60000, 65000, 70000, 75000, 80000])
})

test('a short pane keeps only its first and last tick', () => {
  expect(createValueScale(['42', '48'], [40, 0], { includesZero: false }).ticks).toEqual([42, 48])
})

test.each([1, 2, 7, 30, 62, 366])('the labels of %i days fit without overlapping', (dayCount) => {
  const indexScale = createIndexScale(dayCount, [30, 292], { isBanded: false })

  const labels = layOutAxisLabels(Array(dayCount).fill('28 Feb'), indexScale, [24, 298])

  const edges = [24, ...labels.flatMap(({ left, width }) => [left, left + width]), 298]
  expect(labels.length).toBeGreaterThanOrEqual(Math.min(dayCount, 4))
  expect(edges).toEqual([...edges].sort((left, right) => left - right))
})

test('a single point is centered', () => {
  expect(createIndexScale(1, [20, 300], { isBanded: false }).getX(0)).toBe(160)
})

test('a position outside the plot selects the nearest end', () => {
  const { getIndex } = createIndexScale(10, [0, 100], { isBanded: true })

  expect([-40, 52, 900].map(getIndex)).toEqual([0, 5, 9])
})

test('bar lengths are fractions of the largest absolute value', () => {
  const values = ['100.00', '-200.00', '0.00']

  expect(values.map(createLengthScale(values))).toEqual([0.5, 1, 0])
})

test('the bar of a nonzero value has a minimum length', () => {
  expect(createLengthScale(['200.00', '0.01'])('0.01')).toBe(0.015)
})
