export function createFakePrinting() {
  const printedPages = []
  return {
    printedPages,
    async printHtml(html) {
      printedPages.push(html)
    },
    createPdf: async ({ title }) => ({
      uri: `file:///cache/${title}.pdf`,
      name: `${title}.pdf`,
      mimeType: 'application/pdf',
    }),
  }
}
