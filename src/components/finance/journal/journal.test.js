import { screen } from '@testing-library/react-native'
import { addJournalEntry } from '@/dev/fake-api/routes/finance'
import { pressButton, renderApp, typeText } from '@/dev/testing/renderApp'

function addLoanEntry(state, fields) {
  const getAccountId = (code) => state.accounts.find((account) => account.code === code).id
  const lines = [
    { accountId: getAccountId('1010'), debit: '500.00', credit: '0.00' },
    { accountId: getAccountId('2500'), debit: '0.00', credit: '500.00' },
  ]
  addJournalEntry(state, { memo: 'Quayside loan', date: '2027-02-10', lines, ...fields })
}

async function openLoanEntry({ role, lockDate = null } = {}) {
  function arrange({ api: { state } }) {
    addLoanEntry(state)
    state.business.lockDate = lockDate
  }
  const view = await renderApp('/books/journal', { role, arrange })
  await pressButton(/Quayside loan/)
  return view
}

async function openDuplicateForm() {
  const view = await openLoanEntry()
  await pressButton('Duplicate')
  return view
}

test('filters the journal by source', async () => {
  function arrange({ api: { state } }) {
    addLoanEntry(state)
    addLoanEntry(state, { memo: 'OT-S-000001', source: 'sale' })
  }
  await renderApp('/books/journal', { arrange })

  await pressButton('Manual')

  expect(await screen.findByText('Quayside loan')).toBeOnTheScreen()
  expect(screen.queryByText('OT-S-000001')).toBeNull()
})

test('shows the difference as amounts are typed', async () => {
  await renderApp('/books/edit/entry')

  await typeText('Debit, line 1', '500')
  await typeText('Credit, line 2', '499,9')

  expect(screen.getByLabelText('Difference: $0.10')).toBeOnTheScreen()
})

test('clears the debit of a line when its credit is typed', async () => {
  await renderApp('/books/edit/entry')
  await typeText('Debit, line 1', '500')

  await typeText('Credit, line 1', '20')

  expect(screen.getByLabelText('Debit, line 1')).toHaveDisplayValue('')
})

test('offers no control account', async () => {
  await renderApp('/books/edit/entry')
  await pressButton('Account 1: Choose an account')

  await typeText('Search', 'payable')

  expect(screen.getByText(/payable$/)).toHaveTextContent('Tax payable')
})

test('duplicates an entry with the date of today', async () => {
  const { api } = await openDuplicateForm()

  await pressButton('Post entry')

  expect(api.listRequests('POST /journals')[0].body).toMatchObject({
    memo: 'Quayside loan',
    date: '2027-03-15',
    posId: null,
    lines: [
      { debit: '500', credit: '0' },
      { debit: '0', credit: '500' },
    ],
  })
})

test('resends the same id after a lost reply', async () => {
  const { api } = await openDuplicateForm()
  api.disconnectRoute('POST /journals')
  await pressButton('Post entry')

  await pressButton('Post entry')

  const [firstRequest, secondRequest] = api.listRequests('POST /journals')
  expect(secondRequest.body.id).toBe(firstRequest.body.id)
})

test('removes the unbalanced message once an amount changes', async () => {
  const message = 'Debits and credits must be equal before you can post.'
  const { api } = await openDuplicateForm()
  api.refuseRoute('POST /journals', 422, 'unbalanced_entry', { field: 'lines' })
  await typeText('Debit, line 1', '50')
  await pressButton('Post entry')
  await screen.findByText(message)

  await typeText('Debit, line 1', '500')

  expect(screen.queryByText(message)).toBeNull()
})

test.each([
  [null, '2027-02-10'],
  ['2027-02-28', '2027-03-01'],
])('with lock date %s, proposes a reversal on %s', async (lockDate, expectedDate) => {
  const { api } = await openLoanEntry({ lockDate })

  await pressButton('Reverse')
  await pressButton('Reverse entry')

  expect(api.listRequests('POST /journals/{id}/reverse')[0].body.date).toBe(expectedDate)
})

test('shows a manager the entry without its actions', async () => {
  await openLoanEntry({ role: 'manager' })

  expect(await screen.findByLabelText('Bank, Debit 500.00')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Reverse' })).toBeNull()
})
