export const scenes = [
  { name: 'sign-in', role: null, url: '/sign-in' },
  { name: 'create-business', role: null, url: '/create-business' },
  {
    name: 'currency-picker',
    role: null,
    url: '/create-business',
    act: ({ app }) => app.pressButton('Currency: US Dollar'),
  },
  { name: 'join', role: null, url: '/join' },
  { name: 'reset-password', role: null, url: '/reset-password' },
  {
    name: 'reset-password-code',
    role: null,
    url: '/reset-password?email=admin@example.com',
    async act({ app, page }) {
      // The demo server has no SMTP settings, so it would not offer this step.
      const json = { isMailConfigured: true }
      await page.route('**/auth/password-reset', (route) => route.fulfill({ json }))
      await app.pressButton('Send code')
    },
  },
  { name: 'settings', url: '/settings' },
  { name: 'business-settings', url: '/settings/business' },
  { name: 'members', url: '/settings/members' },
  { name: 'member-editor', url: '/settings/members/{agentId}' },
  { name: 'invite', url: '/settings/invite' },
  {
    name: 'invite-code',
    role: 'new',
    url: '/settings/invite',
    act: ({ app }) => app.pressButton('Create invite'),
  },
  {
    name: 'pending-invite',
    role: 'new',
    url: '/settings/members',
    async act({ app }) {
      for (const name of ['Invite', 'Create invite', 'Done']) await app.pressButton(name)
      await app.getText('Shared code').click()
    },
  },
  { name: 'account', url: '/account' },
  { name: 'change-name', url: '/account', act: ({ app }) => app.pressButton('Change name') },
  { name: 'change-password', url: '/account/password' },
  { name: 'delete-account', role: 'agent', url: '/account/delete' },
  { name: 'privacy', url: '/account/privacy' },
  { name: 'about', url: '/account/about' },
]
