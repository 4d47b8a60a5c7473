import { addHours, subHours } from 'date-fns'
import { createMember } from './support/api'
import { createAppDriver, expect, test } from './support/fixtures'

const START_POSITION = { latitude: 51.454, longitude: -2.595 }
// 222 m further north, which is far enough for a ping and near enough to keep the map still.
const NEXT_POSITION = { latitude: 51.456, longitude: -2.595 }

/** Opens the live map on another phone, and collects the entities of its live events. */
async function openLiveMap(browser, client) {
  const page = await browser.newPage()
  const entities = []
  page.on('websocket', (socket) => {
    if (!socket.url().endsWith('/events')) return
    socket.on('framereceived', ({ payload }) => entities.push(JSON.parse(payload).entity))
  })
  await createAppDriver(page).openAs(client, '/staff/map')
  await expect.poll(() => entities).toContain('ready')
  return { page, entities }
}

test('Acceptance 7: Clock cycle', async ({ page, app, admin }) => {
  const employee = await createMember(admin, 'employee')
  const startTime = subHours(new Date(), 2)
  await page.clock.setFixedTime(startTime)
  await app.openAs(employee)

  await app.pressButton('Clock in')
  await expect(page.getByText(/Your shift started/)).toBeVisible()
  await expect(employee.post('/attendance/clock-in')).rejects.toThrow('already_clocked_in')
  await page.clock.setFixedTime(addHours(startTime, 2))
  await app.pressButton('Clock out')
  await app.pressTab('Me')

  await expect(app.getText('2.00 h')).toBeVisible()
})

test('Acceptance 8: Denied location', async ({ context, app, admin }) => {
  const agent = await createMember(admin, 'agent')
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions([])
  await app.openAs(agent)

  await app.pressButton('Clock in')
  await app.pressTab('Me')

  await expect(app.getText('No location')).toBeVisible()
  expect((await agent.get('/attendance')).items).toMatchObject([{ flags: ['no_location'] }])
})

test('an agent’s ping moves the pin for their manager only', async ({
  browser,
  context,
  app,
  admin,
}) => {
  test.slow(true, 'It loads the app on three phones.')
  const otherPos = await admin.post('/pos', { name: 'Riverside' })
  const agent = await createMember(admin, 'agent')
  const manager = await createMember(admin, 'manager', { displayName: 'Marco Alvarez' })
  const otherManager = await createMember(admin, 'manager', { posIds: [otherPos.id] })
  const map = await openLiveMap(browser, manager)
  const otherMap = await openLiveMap(browser, otherManager)
  await context.grantPermissions(['geolocation'])
  await context.setGeolocation(START_POSITION)
  await app.openAs(agent)
  await app.pressButton('Clock in')
  await expect.poll(() => map.entities).toContain('location')
  const pin = map.page.getByTestId('map').getByRole('button', { name: /Jonas Berg/ })
  const startBox = await pin.boundingBox()

  await context.setGeolocation(NEXT_POSITION)

  await expect.poll(async () => (await pin.boundingBox()).y).toBeLessThan(startBox.y - 50)
  // Events arrive in order, so once this one has arrived, a leaked ping would have too.
  await admin.patch('/business', { name: 'Harbor Foods' })
  await expect.poll(() => otherMap.entities).toContain('business')
  expect(otherMap.entities).not.toContain('location')
  await expect(otherMap.page.getByText('Nobody is in the field')).toBeVisible()
  await Promise.all([map.page.close(), otherMap.page.close()])
})

test('a manager corrects a flagged shift and settles its wages', async ({ page, app, admin }) => {
  const employee = await createMember(admin, 'employee', { displayName: 'Elena Rossi' })
  const memberRoute = `/members/${employee.login.member.id}`
  const date = subHours(new Date(), 24).toISOString().slice(0, 10)
  await admin.patch(memberRoute, { payType: 'hourly', payRate: '15.00', payStartDate: date })
  await employee.post('/attendance/clock-in', { occurredAt: `${date}T08:00:00Z` })
  await employee.post('/attendance/clock-out', { occurredAt: `${date}T20:00:00Z` })
  await app.openAs(await createMember(admin, 'manager'), '/people')

  await app.getText('Elena Rossi').click()
  await app.pressButton('Settle up')
  await expect(app.getButton('Pay $180.00')).toBeVisible()
  await app.getText('Synced late').click()
  await app.pressButton('Correct times')
  await app.pressButton('End time: 20:00')
  await app.typeText('Typed time', '12:30')
  await app.pressButton('Done')
  await app.typeText('Reason', 'Left at lunch')
  await app.pressButton('Save correction')
  await app.pressButton('Pay $67.50')

  await expect(page.getByText('Paid $67.50 to Elena Rossi')).toBeVisible()
  expect((await admin.get(memberRoute)).balance).toBe('0.00')
})
