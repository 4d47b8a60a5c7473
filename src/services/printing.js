import { File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'

// iOS rejects with this code when the user closes the print dialog.
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE'

export const printing = {
  async printHtml(html) {
    try {
      await printAsync({ html })
    } catch (error) {
      if (error.code !== CANCELLED_CODE) throw error
    }
  },

  /** Resolves to the file `<title>.pdf`, in the shape that `sharing.shareFile` takes. */
  async createPdf({ html, title }) {
    const { uri } = await printToFileAsync({ html })
    // The recipient sees the file's name, and expo-print generates a random one.
    const namedFile = new File(Paths.cache, `${title}.pdf`)
    await new File(uri).move(namedFile, { overwrite: true })
    return { uri: namedFile.uri, name: namedFile.name, mimeType: 'application/pdf' }
  },
}
