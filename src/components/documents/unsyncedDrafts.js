import { findById } from '@/src/utils/records'
import { normalizeSearchText } from '@/src/utils/search'

const ID_FILTER_NAMES = ['posId', 'contactId', 'agentId']

/** Builds a document summary from an outbox item. Its total is null unless the editor gave one. */
function summarizeDraft({ id, createdAt, payload: { content, total = null } }, references) {
  const { posUnits, destinations, contacts, products, today } = references
  const { lines = [] } = content
  const warehouses = posUnits.flatMap((pos) => pos.warehouses)
  const mainLine = lines.find((line) => line.direction === 'in') ?? lines[0]
  return {
    ...content,
    id,
    status: 'draft',
    isUnsynced: true,
    date: content.date ?? today,
    recordedAt: createdAt,
    posName: findById(posUnits, content.posId)?.name,
    warehouseName: findById(warehouses, content.warehouseId)?.name,
    destinationPosName: findById(destinations, content.destinationPosId)?.name,
    destinationWarehouseName: findById(warehouses, content.destinationWarehouseId)?.name,
    contactName: findById(contacts, content.contactId)?.name,
    total,
    lines,
    lineSummary: mainLine && {
      lineCount: lines.length,
      productName: findById(products, mainLine.productId)?.name,
      quantity: mainLine.quantity,
    },
  }
}

function matchesFilters(summary, filters) {
  const { type, status, from, to, productId, search } = filters
  const contactName = normalizeSearchText(summary.contactName ?? '')
  return (
    (!type || [type].flat().includes(summary.type)) &&
    (!status || status === summary.status) &&
    (!from || summary.date >= from) &&
    (!to || summary.date <= to) &&
    (!productId || summary.lines.some((line) => line.productId === productId)) &&
    (!search || contactName.includes(normalizeSearchText(search))) &&
    ID_FILTER_NAMES.every((name) => !filters[name] || filters[name] === summary[name])
  )
}

/** Summarizes the outbox's drafts that match the `filters` of GET /documents, newest first. */
export function listUnsyncedDrafts(outboxItems, filters, references) {
  return outboxItems
    .filter((item) => item.kind === 'draft')
    .map((item) => summarizeDraft(item, references))
    .filter((summary) => matchesFilters(summary, filters))
    .reverse()
}
