const { defineConfig } = require('@playwright/test')
const { PHONE_CONTEXT, getLaunchOptions } = require('./dev/chromium')
const { API_URL, PREVIEW_URL, usesDevelopmentServers } = require('./e2e/support/addresses')

const SERVER_START_TIMEOUT_MS = 600_000

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL: PREVIEW_URL,
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: usesDevelopmentServers
    ? []
    : [
        {
          command: `node e2e/support/startApi.mjs ${API_URL} ${PREVIEW_URL}`,
          url: `${API_URL}/health`,
          timeout: SERVER_START_TIMEOUT_MS,
        },
        {
          command: `expo export dev/preview --platform web --clear && sirv dev/preview/dist --single --quiet --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`,
          env: { EXPO_PUBLIC_API_PORT: new URL(API_URL).port, EXPO_NO_TELEMETRY: '1' },
          url: PREVIEW_URL,
          timeout: SERVER_START_TIMEOUT_MS,
        },
      ],
})
