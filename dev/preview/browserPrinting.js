export const browserPrinting = {
  async printHtml(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true })
    frame.addEventListener('load', () => {
      frame.contentWindow.addEventListener('afterprint', () => frame.remove())
      frame.contentWindow.print()
    })
    document.body.append(frame)
  },

  /** A page cannot write a PDF, so the preview shares the HTML that a phone would convert. */
  async createPdf({ html, title }) {
    const mimeType = 'text/html'
    const uri = URL.createObjectURL(new Blob([html], { type: mimeType }))
    return { uri, name: `${title}.html`, mimeType }
  },
}
