import { test as base, expect } from '@playwright/test'
import { buildLoginEntries } from '../../dev/services/storedLogin'
import { registerBusiness } from './api'

/** Locators for what is on screen. An open sheet comes last, so it wins over the screen under it. */
export function createAppDriver(page) {
  const findVisible = (locator) => locator.filter({ visible: true }).last()
  const getButton = (name, role = 'button') =>
    findVisible(page.getByRole(role, { name, exact: true }))
  const getField = (label) => findVisible(page.getByLabel(label, { exact: true }))
  return {
    getButton,
    getField,
    getText: (text) => findVisible(page.getByText(text, { exact: true })),
    pressButton: (name) => getButton(name).click(),
    pressTab: (name) => getButton(name, 'tab').click(),
    typeText: (label, text) => getField(label).fill(text),

    /** Opens `url` signed in as the member of `client`. */
    async openAs(client, url = '/') {
      await page.addInitScript((entries) => {
        if (localStorage.length === 0)
          entries.forEach(({ name, value }) => localStorage.setItem(name, value))
      }, buildLoginEntries(client.login))
      await page.goto(url)
    },
  }
}

/** `admin` is the API client of a new business. A test fails on any uncaught error in the page. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  admin: async ({}, provide) => provide(await registerBusiness()),
  app: async ({ page }, provide) => {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.message))
    await provide(createAppDriver(page))
    expect(errors).toEqual([])
  },
})

export { expect }
