const AGENT_POSITION = { latitude: 51.46, longitude: -2.58 }

async function openFlaggedShift({ app }) {
  await app.getText('Auto-closed').click()
}

export const scenes = [
  {
    name: 'agent-home',
    role: 'agent',
    url: '/',
    async act({ app, page }) {
      await app.getButton('Allow').waitFor()
      await page.context().grantPermissions(['geolocation'])
      await page.context().setGeolocation(AGENT_POSITION)
      await app.pressButton('Allow')
      await app.getText('Your location is being shared').waitFor()
    },
  },
  { name: 'employee-home', role: 'employee', url: '/' },
  {
    name: 'location-explanation',
    role: 'agent',
    url: '/',
    // Offline, the clock-out stays in this browser's outbox and leaves the demo unchanged.
    async act({ app, page }) {
      await app.getButton('Clock out').waitFor()
      await page.context().setOffline(true)
      await app.pressButton('Clock out')
      await app.pressButton('Clock in')
      await page.getByText(/Your shift ended/).waitFor({ state: 'hidden' })
    },
  },
  { name: 'me-shifts', role: 'employee', url: '/me' },
  { name: 'me-pay', role: 'employee', url: '/me', act: ({ app }) => app.pressTab('Pay') },
  { name: 'own-hours', role: 'manager', url: '/work' },
  { name: 'people', url: '/people' },
  { name: 'people-empty', role: 'new', url: '/people' },
  { name: 'staff-detail', url: '/staff/{agentId}' },
  {
    name: 'pay-terms',
    url: '/staff/{agentId}',
    async act({ app }) {
      await app.getText('Pay terms').click()
      await app.pressTab('Hourly')
    },
  },
  { name: 'record-pay', url: '/staff/pay?memberId={agentId}' },
  { name: 'settle-up', url: '/staff/settle?memberId={agentId}' },
  { name: 'shifts-to-review', url: '/staff/review' },
  { name: 'flagged-shift', url: '/staff/review', act: openFlaggedShift },
  {
    name: 'correct-shift',
    url: '/staff/review',
    async act({ app }) {
      await openFlaggedShift({ app })
      await app.pressButton('Correct times')
    },
  },
  { name: 'live-map', url: '/staff/map' },
  {
    name: 'route-playback',
    url: '/staff/route?memberId={agentId}',
    async act({ app }) {
      await app.pressButton('Previous day')
      await app.getField('Time of day').click({ position: { x: 80, y: 22 } })
    },
  },
]
