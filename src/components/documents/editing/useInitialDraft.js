import { useState } from 'react'
import { useCatalog } from '@/src/api/catalog'
import { useDocument } from '@/src/api/documents'
import { useOutbox } from '@/src/context/OutboxContext'
import { useSession } from '@/src/context/SessionContext'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { findById } from '@/src/utils/records'
import { buildDuplicateContent, buildNewContent, readDraftContent } from './draftContent'

/**
 * Returns the `draft` that an editor starts from, or else the `pendingQuery` that it waits for.
 *
 * `params` hold a `draftId`, a `duplicateId`, or the parameters of `buildNewContent`. The draft is
 * `{ id, content }`, and an existing one adds `isSaved`, `isPosted`, `version` and `total`. It
 * never changes afterwards, so that a sync or a refetch cannot replace what the user is typing.
 */
export function useInitialDraft(params) {
  const { draftId, duplicateId } = params
  const { activePosUnits } = useSession()
  const workingPos = useWorkingPos().pos
  const newId = useGeneratedId()
  const outbox = useOutbox()
  const [queuedDraft] = useState(() => outbox.findItem(draftId)?.payload)
  const [draft, setDraft] = useState()
  const sourceId = draft || queuedDraft ? undefined : (draftId ?? duplicateId)
  const source = useDocument(sourceId, { staleTime: 0 })
  const catalog = useCatalog()

  if (draft) return { draft }
  if (!catalog.data) return { pendingQuery: catalog }
  if (sourceId && (!source.data || source.isFetching)) return { pendingQuery: source }

  function readDraft() {
    if (queuedDraft) return { ...queuedDraft, isSaved: true }
    if (duplicateId) return { id: newId, content: buildDuplicateContent(source.data) }
    if (!draftId) return { id: newId, content: buildNewContent(params) }
    const { id, version, total, status } = source.data
    const content = readDraftContent(source.data)
    return { id, version, total, content, isSaved: true, isPosted: status !== 'draft' }
  }

  const { content, ...fields } = readDraft()
  const pos = findById(activePosUnits, content.posId) ?? workingPos
  const warehouseId = findById(pos.warehouses, content.warehouseId)?.id ?? pos.warehouseIds[0]
  const initialDraft = { ...fields, content: { ...content, posId: pos.id, warehouseId } }
  setDraft(initialDraft)
  return { draft: initialDraft }
}
