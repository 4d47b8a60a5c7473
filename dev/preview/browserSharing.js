export const browserSharing = {
  shareText: (message) => navigator.clipboard.writeText(message),
  /** Downloads the file, in place of the share sheet. */
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click()
  },
}
