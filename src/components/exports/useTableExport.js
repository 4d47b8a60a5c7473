import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { fetchCompleteTable } from '@/src/api/exports'
import { useApi } from '@/src/context/AuthContext'
import { FILE_FORMATS } from '@/src/utils/spreadsheets/fileFormats'
import { buildWorksheet } from '@/src/utils/spreadsheets/worksheet'
import { useShareWorksheet } from './useShareWorksheet'

/**
 * A mutation, with its `progress`, that takes `{ fileName, format }`, shares the table of `request`
 * as a file, and resolves to its row count. An empty table is not shared. Unmounting stops it.
 */
export function useTableExport({ title, ...request }) {
  const api = useApi()
  const shareWorksheet = useShareWorksheet()
  const [progress, setProgress] = useState(null)
  const controllerRef = useRef(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  async function exportTable(file) {
    controllerRef.current = new AbortController()
    setProgress({ loadedCount: 0 })
    const table = await fetchCompleteTable(api, request, {
      maxRowCount: FILE_FORMATS[file.format].maxRowCount,
      onProgress: setProgress,
      signal: controllerRef.current.signal,
    })
    if (table.rows.length > 0) await shareWorksheet(buildWorksheet(title, table), file)
    return table.rows.length
  }

  return { ...useMutation({ mutationFn: exportTable }), progress }
}
