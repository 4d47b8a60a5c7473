const { defineConfig } = require('@playwright/test')
const { defineWebServers } = require('../../e2e/support/webServers')
const endToEndConfig = require('../../playwright.config')

const NARROW_VIEWPORT = { width: 360, height: 780 }

module.exports = defineConfig({
  ...endToEndConfig,
  testDir: '.',
  testMatch: 'capture.js',
  webServer: defineWebServers({ databaseOptions: '--recreate --seed' }),
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark', viewport: NARROW_VIEWPORT } },
    ...['empty', 'loading', 'error', 'offline'].map((name) => ({ name })),
  ],
})
