const DEFAULT_FIRST_HOUR = 9
const DEFAULT_LAST_HOUR = 17

/** One chart point per hour, from 9:00 to 17:00 or as far beyond as `hourTotals` reach. */
export function buildHourPoints(hourTotals) {
  const amountsByHour = new Map(hourTotals.map(({ hour, amount }) => [hour, amount]))
  const firstHour = Math.min(DEFAULT_FIRST_HOUR, ...amountsByHour.keys())
  const lastHour = Math.max(DEFAULT_LAST_HOUR, ...amountsByHour.keys())
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => {
    const hour = firstHour + index
    return {
      label: `${hour}:00`,
      title: `${hour}:00 – ${hour + 1}:00`,
      value: amountsByHour.get(hour) ?? '0.00',
    }
  })
}
