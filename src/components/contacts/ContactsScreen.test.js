import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { findByName, getContactId } from '@/dev/testing/catalogRecords'
import { pressButton, renderApp, setIsOnline, typeText } from '@/dev/testing/renderApp'

const LUMEN_ID = getContactId('Café Lumen')
const LUMEN_URL = `/contacts/${LUMEN_ID}`

/** Café Lumen owes 600.00 in two stores, after a sale of 250.00. */
function arrangeDebt({ api: { state } }) {
  const [firstPos, secondPos] = state.posUnits
  Object.assign(findByName(state.contacts, 'Café Lumen'), {
    balance: '600.00',
    posBalances: [
      { posId: firstPos.id, balance: '450.00' },
      { posId: secondPos.id, balance: '150.00' },
    ],
  })
  state.statementLines.push({
    sequence: 1,
    date: '2027-03-01',
    posId: firstPos.id,
    documentType: 'sale',
    reason: null,
    direction: null,
    documentId: state.documents[0].id,
    documentNumber: 'OT-S-000007',
    documentTotal: '250.00',
    amount: '250.00',
    isCancelled: false,
    runningBalance: '600.00',
  })
}

describe('contact list', () => {
  test.each([
    ['customer', 'Anchor Inn', '12.00', /\$12\.00Owes you/],
    ['customer', 'Anchor Inn', '-12.00', /\d\$12\.00You owe/],
    ['supplier', 'Terra Imports', '12.00', /\$12\.00You owe/],
  ])('formats the balance of the %s %s at %s', async (type, name, balance, expectedText) => {
    const arrange = ({ api }) => Object.assign(findByName(api.state.contacts, name), { balance })

    await renderApp(`/contacts?type=${type}`, { arrange })

    expect(await screen.findByRole('button', { name })).toHaveTextContent(expectedText)
  })

  test('filters to the contacts with a balance', async () => {
    await renderApp('/contacts', { arrange: arrangeDebt })

    await pressButton('With a balance')

    expect(await screen.findByText('Café Lumen')).toBeOnTheScreen()
    expect(screen.queryByText('Anchor Inn')).toBeNull()
  })

  test('offers an agent no suppliers', async () => {
    await renderApp('/contacts?type=supplier', { role: 'agent' })

    expect(await screen.findByText('Café Lumen')).toBeOnTheScreen()
    expect(screen.queryByText('Suppliers')).toBeNull()
  })

  test('searches only the own stored customers of an agent who is offline', async () => {
    const { services } = await renderApp('/contacts', { role: 'agent' })
    await setIsOnline(services, false)

    await typeText('Name, phone or email', 'mar')

    expect(screen.getByText('Bistro Marigold')).toBeOnTheScreen()
    expect(screen.queryByText('Omar Haddad')).toBeNull()
  })
})

describe('contact detail', () => {
  test('shows the balance of each store', async () => {
    await renderApp(LUMEN_URL, { arrange: arrangeDebt })

    expect(await screen.findByText('$450.00')).toBeOnTheScreen()
    expect(screen.getByText('$150.00')).toBeOnTheScreen()
  })

  test('opens the document of a statement line', async () => {
    const { api, getPathname } = await renderApp(LUMEN_URL, { arrange: arrangeDebt })

    await pressButton('Bal. $600.00')

    expect(getPathname()).toBe(`/documents/${api.state.documents[0].id}`)
  })

  test('shares the statement as a PDF', async () => {
    const { services } = await renderApp(LUMEN_URL, { arrange: arrangeDebt })

    await pressButton('Share as PDF')

    expect(services.sharing.sharedItems).toMatchObject([{ name: 'Statement 2027-03-15.pdf' }])
  })

  test('calls the phone number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce()
    await renderApp(LUMEN_URL)

    await pressButton('Call')

    expect(openUrl).toHaveBeenLastCalledWith('tel:5550102')
  })

  test('explains that the phone has no mail app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'))
    await renderApp(LUMEN_URL)

    await pressButton('Email')

    expect(screen.getByText('This phone has no app for that.')).toBeOnTheScreen()
  })

  test('offers an agent neither a balance adjustment nor the price list', async () => {
    await renderApp(LUMEN_URL, { role: 'agent' })

    await pressButton('More actions')

    expect(screen.queryByText(/Adjust balance|Prices/)).toBeNull()
  })

  test('returns to a list without the deleted contact', async () => {
    const { getPathname } = await renderApp('/contacts')
    await pressButton('Anchor Inn')
    await pressButton('More actions')
    await pressButton('Delete')

    await pressButton('Delete')

    expect(getPathname()).toBe('/contacts')
    expect(screen.queryByText('Anchor Inn')).toBeNull()
  })
})

describe('contact form', () => {
  test('opens a new supplier after saving it', async () => {
    const { api, getPathname } = await renderApp('/contacts/edit?type=supplier')
    await typeText('Name', 'Dune Dairy')

    await pressButton('Save')

    const { id, type } = findByName(api.state.contacts, 'Dune Dairy')
    expect([type, getPathname()]).toEqual(['supplier', `/contacts/${id}`])
  })

  test('lists a customer that an agent adds offline', async () => {
    const { services } = await renderApp('/contacts', { role: 'agent' })
    await setIsOnline(services, false)
    await pressButton('New customer')
    await typeText('Name', 'Quay Kiosk')

    await pressButton('Save')
    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Quay Kiosk' })).toBeOnTheScreen()
  })

  test('reassigns a customer to another agent', async () => {
    await renderApp(LUMEN_URL)
    await pressButton('Details', 'tab')
    await pressButton('Edit')
    await pressButton('Agent: Jonas Berg')
    await pressButton('Amara Okafor')

    await pressButton('Save')

    expect(await screen.findByText('Contact saved')).toBeOnTheScreen()
    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen()
  })

  test('shows an invalid email beside its field', async () => {
    await renderApp(`/contacts/edit?id=${LUMEN_ID}`)
    await typeText('Email', 'lumen@')

    await pressButton('Save')

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen()
  })
})
