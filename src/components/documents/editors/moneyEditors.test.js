import { screen } from '@testing-library/react-native'
import { getContactId } from '@/dev/testing/catalogRecords'
import { getSavedContent, renderEditor, RIVERSIDE, setBalance } from '@/dev/testing/documents'
import { pressButton, typeText } from '@/dev/testing/renderApp'

describe('a payment', () => {
  async function renderPayment(contactName) {
    const arrange = ({ api }) => setBalance(api, contactName, '80.00', RIVERSIDE)
    const view = await renderEditor(
      { type: 'payment', contactId: getContactId(contactName) },
      { arrange },
    )
    await screen.findByText('Post $80.00')
    return view
  }

  test('starts on the POS with the debt, for the whole debt', async () => {
    const { api } = await renderPayment('Café Lumen')

    await pressButton('Post $80.00')

    expect(getSavedContent(api)).toMatchObject({
      posId: RIVERSIDE.id,
      direction: 'in',
      tenders: [{ method: 'cash', amount: '80' }],
    })
  })

  test('to a supplier is money out', async () => {
    const { api } = await renderPayment('Highland Roasters')

    await pressButton('Post $80.00')

    expect(getSavedContent(api).direction).toBe('out')
  })

  test('shows the balance that a part payment leaves', async () => {
    await renderPayment('Café Lumen')

    await typeText('Amount', '30')

    expect(screen.getByText('Owes $50.00')).toBeOnTheScreen()
  })

  test('drops the suggested amount when another contact is chosen', async () => {
    await renderPayment('Café Lumen')
    await pressButton(/Café Lumen/)

    await pressButton(/Anchor Inn/)

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('')
  })

  test('keeps its amount when a post without a reply has settled the debt', async () => {
    const { api } = await renderPayment('Café Lumen')
    api.disconnectRoute('POST /documents/{id}/post')
    setBalance(api, 'Café Lumen', '0.00', RIVERSIDE)

    await pressButton('Post $80.00')
    await screen.findByText('Nothing owed')

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('80.00')
  })

  test('closes without a confirmation when it holds only suggested values', async () => {
    const { getPathname } = await renderPayment('Café Lumen')

    await pressButton('Close')

    expect(getPathname()).toBe('/')
  })

  test('offers an agent only their own customers', async () => {
    await renderEditor({ type: 'payment' }, { role: 'agent' })

    await pressButton('Choose a contact')

    expect(screen.getByText('Café Lumen')).toBeOnTheScreen()
    expect(screen.queryByText('Grace Holloway')).not.toBeOnTheScreen()
  })
})

test.each([
  ['Opening balance', '40.00'],
  ['Write-off', '-40.00'],
])('a balance adjustment of 40 as "%s" has the amount %s', async (reasonLabel, expectedAmount) => {
  const contactId = getContactId('Café Lumen')
  const { api } = await renderEditor({ type: 'balance_adjustment', contactId })
  await pressButton(reasonLabel, 'tab')
  await typeText('Amount', '40')

  await pressButton(/^Post/)

  expect(getSavedContent(api).amount).toBe(expectedAmount)
})

describe('a cash adjustment', () => {
  async function renderCashAdjustment(reason) {
    const view = await renderEditor({ type: 'cash_adjustment', reason })
    await typeText('Amount', '200')
    return view
  }

  test('asks for the category of an expense', async () => {
    await renderCashAdjustment('expense')

    await pressButton('Post $200.00')

    expect(screen.getByText('Choose a category.')).toBeOnTheScreen()
  })

  test('omits the category once the reason is no longer an expense', async () => {
    const { api } = await renderCashAdjustment('expense')
    await pressButton('Category: Choose')
    await pressButton('Rent')
    await pressButton('Owner', 'tab')

    await pressButton('Post $200.00')

    expect(getSavedContent(api)).not.toHaveProperty('accountId')
  })

  test.each([
    ['Cash drawer', 'cash', 'bank_transfer'],
    ['Bank', 'bank_transfer', 'cash'],
  ])('moves money from "%s" as %s to %s', async (sourceLabel, method, destinationMethod) => {
    const { api } = await renderCashAdjustment('transfer')
    await pressButton(sourceLabel, 'tab')

    await pressButton('Post $200.00')

    expect(getSavedContent(api)).toMatchObject({ destinationMethod, tenders: [{ method }] })
  })

  test('moves money to another POS', async () => {
    const { api } = await renderCashAdjustment('transfer')
    await pressButton('To: Bank')
    await pressButton('Riverside')

    await pressButton('Post $200.00')

    expect(getSavedContent(api)).toMatchObject({ direction: 'out', destinationPosId: RIVERSIDE.id })
  })
})
