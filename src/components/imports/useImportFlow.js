import { useState } from 'react'
import { useCommitImport, usePreviewImport } from '@/src/api/imports'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'

/** The last of them leads to the step 'done'. */
export const NUMBERED_STEPS = ['file', 'mapping', 'review']

/**
 * The state of an import. `request` is what the next preview or the commit sends, and `preview` is
 * the server's latest reading of the file. The server keeps nothing between the steps.
 */
export function useImportFlow(initialEntity) {
  const { files, generateId, haptics } = useServices()
  const { showError } = useFeedback()
  const { pos } = useWorkingPos()
  const previewImport = usePreviewImport()
  const commitImport = useCommitImport()
  const [step, setStep] = useState('file')
  const [request, setRequest] = useState({ entity: initialEntity })
  const [preview, setPreview] = useState(null)

  /** Also discards the reply to a preview that is in flight. */
  function clearStatus() {
    previewImport.reset()
    commitImport.reset()
  }

  function openStep(nextStep) {
    clearStatus()
    setStep(nextStep)
  }

  function updateRequest(changes) {
    clearStatus()
    setRequest({ ...request, ...changes })
  }

  function loadPreview(nextRequest, nextStep) {
    function showPreview(result) {
      const { sheet, headerRow, mapping } = result
      // One id for each preview, so that committing it again after a lost reply adds nothing.
      setRequest({ ...nextRequest, sheet, headerRow, mapping, id: generateId() })
      setPreview(result)
      setStep(result.refusal ? 'mapping' : nextStep)
    }
    commitImport.reset()
    previewImport.mutate(nextRequest, { onSuccess: showPreview })
  }

  async function pickFile() {
    const target = { posId: pos.id, warehouseId: pos.warehouseIds[0] }
    try {
      const file = await files.pickFile()
      if (file) loadPreview({ entity: request.entity, file, ...target }, 'mapping')
    } catch {
      showError({ code: 'file_not_opened' })
    }
  }

  function showResult(result) {
    haptics.signalSuccess()
    // The reply to a repeated commit has the counts but no rows.
    setPreview({ ...result, rows: result.rows.length > 0 ? result.rows : preview.rows })
    setStep('done')
  }

  return {
    step,
    request: previewImport.isPending ? previewImport.variables : request,
    preview,
    error: previewImport.error ?? commitImport.error,
    isPending: previewImport.isPending || commitImport.isPending,
    isCommitting: commitImport.isPending,
    openStep,
    updateRequest,
    pickFile,
    reloadPreview: (changes, nextStep = step) => loadPreview({ ...request, ...changes }, nextStep),
    commitRows: () => commitImport.mutate(request, { onSuccess: showResult }),
  }
}
