const { existsSync } = require('node:fs')
const path = require('node:path')

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
}

/** Playwright's options for the Chromium at CHROMIUM_PATH, or else on PATH. */
function getLaunchOptions() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] }
}

module.exports = { PHONE_CONTEXT, getLaunchOptions }
