const path = require('node:path')
const { API_URL, PREVIEW_URL, usesDevelopmentServers } = require('./addresses')

const SERVER_OPTIONS = { cwd: path.resolve(__dirname, '../..'), timeout: 600_000 }

/** Playwright's `webServer` entries: the API on a new database, and the exported preview. */
function defineWebServers({ seedsDemo }) {
  if (usesDevelopmentServers) return []
  const exportCommand = 'expo export --clear --platform web dev/preview'
  const serveOptions = `--single --quiet --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`
  return [
    {
      ...SERVER_OPTIONS,
      command: `node e2e/support/startApi.mjs ${API_URL} ${PREVIEW_URL} ${seedsDemo ? '--seed' : ''}`,
      url: `${API_URL}/health`,
    },
    {
      ...SERVER_OPTIONS,
      command: `${exportCommand} && sirv dev/preview/dist ${serveOptions}`,
      env: { EXPO_PUBLIC_API_PORT: new URL(API_URL).port, EXPO_NO_TELEMETRY: '1' },
      url: PREVIEW_URL,
    },
  ]
}

module.exports = { defineWebServers }
