/** `pickFile` resolves to `pickedFile`, which a test may replace. Null means "cancelled". */
export function createFakeFiles() {
  return {
    pickedFile: { name: 'customers.xlsx', size: 6000, formPart: 'workbook' },
    contentsByUri: new Map(),
    async pickFile() {
      return this.pickedFile
    },
    saveTemporaryFile({ name, content }) {
      const uri = `file:///cache/${name}`
      this.contentsByUri.set(uri, content)
      return uri
    },
  }
}
