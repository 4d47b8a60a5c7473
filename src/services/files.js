import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'

export const files = {
  /**
   * Resolves to `{ name, size, formPart }`, or to null if the user cancels. Every file type is
   * offered, because mail and cloud apps often report a workbook under a generic one.
   */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    if (canceled) return null
    // expo/fetch refuses React Native's `{ uri, name, type }` form parts.
    const formPart = new File(assets[0].uri)
    return { name: assets[0].name, size: formPart.size, formPart }
  },

  /** Writes `content`, a string or a Uint8Array, to the cache directory and returns its URI. */
  saveTemporaryFile({ name, content }) {
    const file = new File(Paths.cache, name)
    file.create({ overwrite: true })
    file.write(content)
    return file.uri
  },
}
