// CommonJS, because the screenshot scenes load it in plain Node.
const { readFileSync } = require('node:fs')

/** Answers the file picker that `trigger` opens with a file of `content`. */
async function chooseFile(page, trigger, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()])
  const mimeType = 'application/octet-stream'
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) })
}

/** Resolves to the file that `trigger` shares, which the preview downloads. */
async function captureSharedFile(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()])
  return { name: download.suggestedFilename(), content: readFileSync(await download.path()) }
}

module.exports = { captureSharedFile, chooseFile }
