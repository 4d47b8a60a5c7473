import { buildHourPoints } from './hourPoints'

test('fills an hour without sales with zero', () => {
  const points = buildHourPoints([{ hour: 10, amount: '5.00' }])

  expect(points.slice(0, 3).map((point) => point.value)).toEqual(['0.00', '5.00', '0.00'])
})

test('extends to the earliest and the latest sale', () => {
  const points = buildHourPoints([6, 22].map((hour) => ({ hour, amount: '5.00' })))

  expect([points[0].label, points.at(-1).label]).toEqual(['6:00', '22:00'])
})
