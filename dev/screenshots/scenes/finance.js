const STATEMENT_NAMES = [
  'income-statement',
  'balance-sheet',
  'cash-flow',
  'trial-balance',
  'tax-summary',
]

// From before the demo's first day, so that the journal lists all its manual entries.
const MANUAL_ENTRIES_URL = '/books/journal?source=manual&from=1970-01-01&to={to}'

const openLoanRepayment = ({ app }) => app.getText('Loan repayment').click()

export const scenes = [
  { name: 'finance', url: '/finance' },
  { name: 'finance-off', role: 'new', url: '/finance' },
  {
    name: 'opening-balances',
    role: 'new',
    url: '/books/edit/opening',
    async act({ app }) {
      await app.typeText('Cash on hand', '350')
      await app.typeText('Money in the bank', '8200')
    },
  },
  { name: 'accounting-settings', url: '/books/edit/settings' },
  ...STATEMENT_NAMES.map((name) => ({ name, url: `/books/statements/${name}` })),
  { name: 'stores-side-by-side', url: '/books/statements/income-statement?book=byPos' },
  { name: 'accounts', url: '/books/accounts' },
  { name: 'new-account', url: '/books/accounts', act: ({ app }) => app.pressButton('New account') },
  { name: 'ledger', url: '/books/accounts/{accountId}?from={from}&to={to}' },
  { name: 'journal', url: '/books/journal' },
  { name: 'journal-entry', url: MANUAL_ENTRIES_URL, act: openLoanRepayment },
  {
    name: 'manual-entry',
    url: MANUAL_ENTRIES_URL,
    async act({ app }) {
      await openLoanRepayment({ app })
      await app.pressButton('Duplicate')
    },
  },
  {
    name: 'entry-reversal',
    url: MANUAL_ENTRIES_URL,
    async act({ app }) {
      await openLoanRepayment({ app })
      await app.pressButton('Reverse')
    },
  },
  {
    name: 'reconciliation',
    url: '/books/reconciliation',
    async act({ app }) {
      await app.pressButton('Run the checks')
      await app.getButton('Run again').waitFor()
    },
  },
  { name: 'audit-log', url: '/audit' },
  {
    name: 'audit-event',
    url: '/audit',
    act: ({ page }) => page.getByText('posted a sale').first().click(),
  },
]
