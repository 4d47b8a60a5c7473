import { screen } from '@testing-library/react-native'
import { advanceTime, pressButton, renderApp, setSwitch, typeText } from '@/dev/testing/renderApp'

const MODE_ROUTE = 'PUT /business/financial-mode'

function arrangeModeOff({ api: { state } }) {
  Object.assign(state.business, { financialMode: false, financialStartDate: null })
  Object.assign(state.openingFigures, { cash: '50.00', inventory: '400.00' })
  state.posUnits = state.posUnits.slice(0, 1)
}

const renderOpeningForm = () => renderApp('/books/edit/opening', { arrange: arrangeModeOff })

test('shows the statements once an admin has turned the mode on', async () => {
  await renderApp('/finance', { arrange: arrangeModeOff })

  await pressButton('Turn on financial mode')
  await pressButton('Confirm and turn on')

  expect(await screen.findByRole('button', { name: 'Balance sheet' })).toBeOnTheScreen()
})

test('tells a manager that only an admin turns the mode on', async () => {
  await renderApp('/finance', { role: 'manager', arrange: arrangeModeOff })

  expect(await screen.findByText('Only an admin can turn financial mode on.')).toBeOnTheScreen()
})

test('updates the opening entry as cash is typed', async () => {
  await renderOpeningForm()

  await typeText('Cash on hand', '120')

  expect(screen.getByLabelText('Opening balance equity, Credit 520.00')).toBeOnTheScreen()
})

test('sends an overdraft that was entered with the sign button', async () => {
  const { api } = await renderOpeningForm()
  await typeText('Money in the bank', '250')

  await pressButton('Change the sign of Money in the bank')
  await pressButton('Confirm and turn on')

  expect(api.listRequests(MODE_ROUTE)[0].body.openingBalances).toEqual([
    { posId: api.state.posUnits[0].id, bank: '-250' },
  ])
})

test('refreshes the unchanged figures and keeps the typed ones', async () => {
  const { api } = await renderOpeningForm()
  await typeText('Money in the bank', '250')
  api.state.openingFigures.cash = '75.00'
  api.disconnectRoute(MODE_ROUTE)

  await pressButton('Confirm and turn on')
  await advanceTime(100)

  expect(screen.getByLabelText('Cash on hand')).toHaveDisplayValue('75.00')
  expect(screen.getByLabelText('Money in the bank')).toHaveDisplayValue('250')
})

test('keeps a refusal visible when the figures refresh', async () => {
  const { api } = await renderOpeningForm()
  await screen.findByLabelText('Cash on hand')
  api.state.openingFigures.cash = '75.00'
  const details = { field: 'startDate', earliestDate: '2027-03-15' }
  api.refuseRoute(MODE_ROUTE, 409, 'start_date_too_early', details)

  await pressButton('Confirm and turn on')
  await advanceTime(100)

  expect(screen.getByText('The books can start on 15 Mar 2027 at the earliest.')).toBeOnTheScreen()
})

test.each([
  ['Turn off', false],
  ['Cancel', true],
])('answering "%s" to the confirmation leaves financialMode=%s', async (answer, expectedMode) => {
  const { api } = await renderApp('/books/edit/settings')

  await setSwitch('Financial mode', false)
  await pressButton(answer)

  expect(api.state.business.financialMode).toBe(expectedMode)
})

test('locks the books up to the end of last month', async () => {
  const { api } = await renderApp('/books/edit/settings')

  await pressButton(/Lock last month/)
  await pressButton('Lock')

  expect(api.state.business.lockDate).toBe('2027-02-28')
})

test('removes the lock date', async () => {
  const { api } = await renderApp('/books/edit/settings', {
    arrange: ({ api }) => Object.assign(api.state.business, { lockDate: '2027-02-28' }),
  })

  await pressButton('Remove the lock')
  await pressButton('Unlock')

  expect(api.state.business.lockDate).toBeNull()
})

test('warns above a statement while the mode is off', async () => {
  await renderApp('/books/statements/balance-sheet', { arrange: arrangeModeOff })

  expect(await screen.findByText('Financial mode is off')).toBeOnTheScreen()
})
