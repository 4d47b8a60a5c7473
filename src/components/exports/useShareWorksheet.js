import { ApiError } from '@/src/api/ApiError'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { FILE_FORMATS } from '@/src/utils/spreadsheets/fileFormats'

/** Returns a function that writes a worksheet to a file and opens the share sheet with it. */
export function useShareWorksheet() {
  const { files, sharing } = useServices()
  const { toLocalTime } = useFormat()

  return async function shareWorksheet(worksheet, { fileName: name, format }) {
    const { mimeType, writeContent } = FILE_FORMATS[format]
    // Writing blocks the JavaScript thread, so the progress must render first.
    await new Promise((resolve) => setTimeout(resolve))
    try {
      const content = await writeContent(worksheet, { toLocalTime })
      await sharing.shareFile({ uri: files.saveTemporaryFile({ name, content }), name, mimeType })
    } catch (error) {
      throw new ApiError({ code: 'file_not_shared', message: `${name} failed: ${error.message}` })
    }
  }
}
