import { useRowLabel } from '@/src/components/reports/useRowLabel'

/** Returns the rows as the `items` of a ranked or donut chart of `key`. */
export function useChartItems(rows, key) {
  const formatRowLabel = useRowLabel()
  return rows.map((row) => ({ key: `${row.id}`, label: formatRowLabel(row), value: row[key], row }))
}
