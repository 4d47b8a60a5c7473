import { screen } from '@testing-library/react-native'
import { pressButton, renderApp, setSwitch, typeText } from '@/dev/testing/renderApp'

test.each([
  ['Stores and warehouses', '/settings/stores'],
  ['Tax rates', '/settings/tax-rates'],
  ['Members', '/settings/members'],
  ['Accounting settings', '/books/edit/settings'],
  ['Audit log', '/audit'],
  ['Privacy', '/account/privacy'],
  ['About Tillstead', '/account/about'],
])('the link %p opens %s', async (title, expectedPathname) => {
  const { getPathname } = await renderApp('/settings')

  await pressButton(new RegExp(title))

  expect(getPathname()).toBe(expectedPathname)
})

test('shows the saved business on returning to Settings', async () => {
  await renderApp('/settings')
  await pressButton(/Harbor Provisions/)
  await typeText('Business name', 'Quay Stores')
  await pressButton('Fiscal year starts in: January')
  await pressButton('April')

  await pressButton('Save')

  expect(await screen.findByText('Quay Stores')).toBeOnTheScreen()
  expect(screen.getByText('USD · Fiscal year from April')).toBeOnTheScreen()
})

test.each([
  [false, '$2.40'],
  [true, '$2.00'],
])('with pricesIncludeTax=%p, the example has %s of tax', async (value, expectedTax) => {
  await renderApp('/settings/business')

  await setSwitch('Prices include tax', value)

  expect(await screen.findByText(expectedTax)).toBeOnTheScreen()
})

test('keeps the input when saving the business fails', async () => {
  const { api } = await renderApp('/settings/business')
  api.refuseRoute('PATCH /business', 503, 'database_unavailable')
  await typeText('Business name', 'Quay Stores')

  await pressButton('Save')

  expect(screen.getByText(/The server is briefly unavailable/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Quay Stores')
})
