import { useDocumentSummaries } from '@/src/components/documents/useDocumentSummaries'

export function useDraftSales(posId) {
  return useDocumentSummaries({ type: 'sale', status: 'draft', posId }, { isPersisted: true })
}
