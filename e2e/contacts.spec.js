import { createCustomer, createMember, createStockedProduct, postDocument } from './support/api'
import { expect, test } from './support/fixtures'

test('a customer that an agent adds becomes theirs', async ({ admin, app }) => {
  const agent = await createMember(admin, 'agent')
  await app.openAs(agent, '/contacts')

  await expect(app.getText('No customers yet')).toBeVisible()
  await app.pressButton('New customer')
  await app.typeText('Name', 'Café Lumen')
  await app.pressButton('Save')

  await expect(app.getText('All settled')).toBeVisible()
  const { items } = await admin.get('/contacts')
  expect(items).toMatchObject([{ name: 'Café Lumen', agentId: agent.login.member.id }])
})

test('a recorded payment lowers the running balance of the statement', async ({ admin, app }) => {
  const product = await createStockedProduct(admin)
  const customer = await createCustomer(admin)
  const lines = [{ productId: product.id, quantity: '10' }]
  await postDocument(admin, { type: 'sale', contactId: customer.id, lines })
  await app.openAs(admin, '/contacts')
  await app.getText('Café Lumen').click()

  await app.pressButton('Record payment')
  await app.typeText('Amount', '40')
  await app.pressButton(/^Post/)
  await app.pressButton('Back')

  await expect(app.getText('Bal. $100.00')).toBeVisible()
  await expect(app.getText('Bal. $60.00')).toBeVisible()
})
