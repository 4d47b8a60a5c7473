const indexesByRecords = new WeakMap()

/** Looks a record up through an index that is built once per array. */
export function findById(records, id) {
  if (!indexesByRecords.has(records)) {
    indexesByRecords.set(records, new Map(records.map((record) => [record.id, record])))
  }
  return indexesByRecords.get(records).get(id)
}
