const { defineConfig } = require('@playwright/test')
const { PHONE_CONTEXT, getLaunchOptions } = require('./dev/chromium')
const { PREVIEW_URL } = require('./e2e/support/addresses')
const { defineWebServers } = require('./e2e/support/webServers')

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
  webServer: defineWebServers({ databaseOptions: '--recreate' }),
})
