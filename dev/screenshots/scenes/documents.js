function defineChooserScene(name, choice) {
  async function act({ app }) {
    await app.pressButton('New operation')
    if (choice) await app.pressButton(choice)
  }
  return { name, role: 'manager', url: '/operations', act }
}

/** Opens the latest posted document of `type`, then presses each of `buttonNames`. */
function defineDocumentScene(name, type, buttonNames = []) {
  async function act({ app, page }) {
    await page
      .getByRole('button', { name: /-\d{6}/ })
      .first()
      .click()
    await app.getText('History').waitFor()
    for (const buttonName of buttonNames) await app.pressButton(buttonName)
  }
  return { name, role: 'manager', url: `/documents?type=${type}&status=posted`, act }
}

const DUPLICATE_STEPS = ['More actions', 'Duplicate']

export const scenes = [
  { name: 'operations', role: 'manager', url: '/operations' },
  { name: 'operations-empty', role: 'new', url: '/operations' },
  { name: 'operations-filters', url: '/operations', act: ({ app }) => app.pressButton('Filters') },
  defineChooserScene('operation-chooser'),
  defineChooserScene('return-original-picker', 'Customer return'),
  defineChooserScene('adjustment-editor', 'Damage or adjustment'),
  defineChooserScene('expense-editor', 'Expense'),
  defineChooserScene('money-transfer-editor', 'Deposit or move money'),
  defineDocumentScene('sale-document', 'sale'),
  defineDocumentScene('manufacturing-document', 'manufacturing'),
  defineDocumentScene('payment-document', 'payment'),
  defineDocumentScene('document-cancellation', 'sale', ['More actions', 'Cancel sale']),
  defineDocumentScene('return-editor', 'purchase', ['Return items', 'Return everything']),
  defineDocumentScene('purchase-editor', 'purchase', DUPLICATE_STEPS),
  defineDocumentScene('purchase-line', 'purchase', [...DUPLICATE_STEPS, /^Quantity of/]),
  defineDocumentScene('transfer-editor', 'transfer', DUPLICATE_STEPS),
  defineDocumentScene('manufacturing-editor', 'manufacturing', DUPLICATE_STEPS),
  { name: 'payment-editor', url: '/documents/edit?type=payment&contactId={customerId}' },
  {
    name: 'balance-adjustment-editor',
    url: '/documents/edit?type=balance_adjustment&contactId={customerId}',
  },
]
