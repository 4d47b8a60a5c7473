import { mergeTrailingItems, stackSteps } from './chartData'

test('a waterfall passes below zero when returns exceed sales', () => {
  const steps = [
    { value: '100.00', isTotal: true },
    { value: '-10.00' },
    { value: '-120.00' },
    { value: '-30.00', isTotal: true },
  ]

  const spans = stackSteps(steps).map(({ start, end }) => `${start} to ${end}`)

  expect(spans).toEqual(['0 to 100', '100 to 90', '90 to -30', '0 to -30'])
})

test('items beyond the limit are summed into the last', () => {
  const items = ['5.00', '0.20', '0.10'].map((value) => ({ value }))

  expect(mergeTrailingItems(items, 2, 'All others')).toEqual([
    { value: '5.00' },
    { key: 'merged', label: 'All others', value: '0.30' },
  ])
})
