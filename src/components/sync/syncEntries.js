/**
 * Lists outbox items for display, the refused ones first. An entry is its first item plus `items`.
 * Location pings with the same outcome share one entry, since an offline shift queues hundreds.
 */
export function listSyncEntries(outboxItems) {
  const entriesByKey = new Map()
  for (const item of outboxItems) {
    const key = item.kind === 'pings' ? `pings:${item.error?.code}` : item.id
    if (!entriesByKey.has(key)) entriesByKey.set(key, { ...item, items: [] })
    entriesByKey.get(key).items.push(item)
  }
  const entries = [...entriesByKey.values()]
  return [...entries.filter((entry) => entry.error), ...entries.filter((entry) => !entry.error)]
}
