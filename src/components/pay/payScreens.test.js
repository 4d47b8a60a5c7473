import { screen } from '@testing-library/react-native'
import { pressButton, typeText } from '@/dev/testing/renderApp'
import { AGENT, findMember, MANAGER, renderWithStaff } from '@/dev/testing/staff'

test('records an advance with its method', async () => {
  const { api } = await renderWithStaff(`/staff/pay?memberId=${AGENT.id}`)
  await pressButton('Advance', 'tab')
  await typeText('Amount', '40')

  await pressButton('Record advance')

  expect(api.listBodies('POST /compensation')).toMatchObject([
    { type: 'advance', amount: '40', method: 'cash', date: '2027-03-15' },
  ])
})

test('records a bonus without a method', async () => {
  const { api } = await renderWithStaff(`/staff/pay?memberId=${AGENT.id}`)
  await pressButton('Bonus', 'tab')
  await typeText('Amount', '25')

  await pressButton('Add bonus')

  expect(api.state.compensationEntries[0]).toMatchObject({ amount: '25', method: null })
})

test('lists flagged shifts before a settlement', async () => {
  await renderWithStaff(`/staff/settle?memberId=${AGENT.id}`)

  expect(await screen.findByText('Auto-closed')).toBeOnTheScreen()
})

test('repeats a settlement with the same id after a lost reply', async () => {
  const { api } = await renderWithStaff(`/staff/settle?memberId=${AGENT.id}`)
  api.disconnectRoute('POST /compensation')
  await pressButton('Pay $120.00')

  await pressButton('Pay $120.00')

  const [firstBody, secondBody] = api.listBodies('POST /compensation')
  expect(secondBody).toMatchObject({ id: firstBody.id, type: 'paid', amount: '120.00' })
})

test('reverses a bonus after a confirmation', async () => {
  await renderWithStaff(`/staff/${AGENT.id}`)
  await pressButton('Pay', 'tab')
  await pressButton(/Bonus/)
  await pressButton('Reverse this entry')

  await pressButton('Reverse')

  expect(await screen.findByText('Bonus reversed')).toBeOnTheScreen()
})

test('starts a new type of pay today', async () => {
  const { api } = await renderWithStaff(`/staff/${findMember('employee').id}`)
  await pressButton(/an hour/)
  await pressButton('Monthly', 'tab')
  await typeText('Salary per month', '2100')

  await pressButton('Save')

  expect(api.listBodies('PATCH /members/{id}')).toEqual([
    { payType: 'monthly', payRate: '2100', payStartDate: '2027-03-15', commissionPercent: '0' },
  ])
})

test('offers managers no way to pay themselves', async () => {
  await renderWithStaff(`/staff/${MANAGER.id}`, { role: 'manager' })

  await screen.findByText('My balance')

  expect(screen.queryByText('Record pay')).toBeNull()
})
