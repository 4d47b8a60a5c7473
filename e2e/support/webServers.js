const path = require('node:path')
const { API_URL, PREVIEW_URL, usesDevelopmentServers } = require('./addresses')

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
const START_TIMEOUT_MS = 600_000

/**
 * Playwright's `webServer` entries: the API and the exported preview. `databaseOptions` are those
 * of prepare_database.py.
 */
function defineWebServers({ databaseName = 'tillstead_e2e', databaseOptions = '' }) {
  if (usesDevelopmentServers) return []
  const serveOptions = `--single --quiet --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`
  return [
    {
      cwd: ROOT_DIRECTORY,
      timeout: START_TIMEOUT_MS,
      command: `node e2e/support/startApi.mjs ${API_URL} ${PREVIEW_URL} ${databaseName} ${databaseOptions}`,
      url: `${API_URL}/health`,
    },
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
      timeout: START_TIMEOUT_MS,
      command: `expo export --clear --platform web && sirv dist ${serveOptions}`,
      env: { EXPO_PUBLIC_API_PORT: new URL(API_URL).port, EXPO_NO_TELEMETRY: '1' },
      url: PREVIEW_URL,
    },
  ]
}

module.exports = { defineWebServers }
