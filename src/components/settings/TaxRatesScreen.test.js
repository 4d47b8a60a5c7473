import { screen } from '@testing-library/react-native'
import { pressButton, renderApp, typeText } from '@/dev/testing/renderApp'

async function submitNewTaxRate(percent) {
  await pressButton('New tax rate')
  await typeText('Name', 'Reduced')
  await typeText('Rate', percent)
  await pressButton('Save')
}

test('lists a new tax rate that was typed with a decimal comma', async () => {
  await renderApp('/settings/tax-rates')

  await submitNewTaxRate('5,5')

  expect(await screen.findByText('5.5%')).toBeOnTheScreen()
})

test('shows the limit beside a rate above 100', async () => {
  await renderApp('/settings/tax-rates')

  await submitNewTaxRate('120')

  expect(screen.getByText('Enter at most 100.')).toBeOnTheScreen()
})

test('redirects a manager to Home', async () => {
  const { getPathname } = await renderApp('/settings/tax-rates', { role: 'manager' })

  expect(getPathname()).toBe('/')
})
