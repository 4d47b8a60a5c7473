import { createMember, generateEmail, PASSWORD } from './support/api'
import { expect, test } from './support/fixtures'

const WRONG_CREDENTIALS = 'That email and password don’t match.'

async function submitCredentials(app, client, password) {
  await app.typeText('Email', client.login.member.email)
  await app.typeText('Password', password)
  await app.pressButton('Sign in')
}

async function fillNewAccount(app, name) {
  await app.typeText('Your name', name)
  await app.typeText('Email', generateEmail())
  await app.typeText('Password', PASSWORD)
}

test('Acceptance 1: Empty start', async ({ page, app }) => {
  await page.goto('/')
  await app.pressButton('Create a business')
  await app.typeText('Business name', 'Quay Stores')
  await fillNewAccount(app, 'Nora Whitfield')

  await app.pressButton('Create business')

  await expect(app.getText('No transactions yet')).toBeVisible()
})

test('signs in with the right password', async ({ page, app, admin }) => {
  await page.goto('/')

  await submitCredentials(app, admin, PASSWORD)

  await expect(app.getButton('Operations', 'tab')).toBeVisible()
})

test('explains a wrong password and keeps the email', async ({ page, app, admin }) => {
  await page.goto('/')

  await submitCredentials(app, admin, 'wrong password')

  await expect(app.getText(WRONG_CREDENTIALS)).toBeVisible()
  await expect(app.getField('Email')).toHaveValue(admin.login.member.email)
})

test('an invited agent joins with the code', async ({ page, app, admin }) => {
  await app.openAs(admin, '/settings/members')
  await app.pressButton('Invite')
  await app.getButton('Agent', 'radio').click()
  await app.pressButton('Create invite')
  const code = await app.getText(/^\w{4}-\w{4}-\w{4}$/).textContent()
  await page.goto('/account')
  await app.pressButton('Sign out')

  await app.pressButton('Join with an invite code')
  await app.typeText('Invite code', code)
  await app.pressButton('Continue')
  await fillNewAccount(app, 'Jonas Berg')
  await app.pressButton('Join the team')

  await expect(app.getButton('Sell', 'tab')).toBeVisible()
})

test('a changed password signs in', async ({ app, admin }) => {
  await app.openAs(admin, '/account')
  await app.pressButton('Change password')
  await app.typeText('Current password', PASSWORD)
  await app.typeText('New password', 'correct horse')
  await app.pressButton('Save password')
  await app.pressButton('Sign out')

  await submitCredentials(app, admin, 'correct horse')

  await expect(app.getButton('Operations', 'tab')).toBeVisible()
})

test('a deleted account cannot sign in', async ({ app, admin }) => {
  const employee = await createMember(admin, 'employee')
  await app.openAs(employee, '/account')
  await app.pressButton('Delete account')
  await app.typeText('Password', PASSWORD)
  await app.pressButton('Delete my account')
  await app.pressButton('Delete for good')

  await submitCredentials(app, employee, PASSWORD)

  await expect(app.getText(WRONG_CREDENTIALS)).toBeVisible()
})

test('an open app follows a change of role', async ({ app, admin }) => {
  const manager = await createMember(admin, 'manager')
  await app.openAs(manager)
  await expect(app.getButton('Finance', 'tab')).toBeVisible()

  await admin.patch(`/members/${manager.login.member.id}`, { role: 'employee' })

  await expect(app.getButton('Me', 'tab')).toBeVisible()
})

test('an open app returns to sign-in when its member is deactivated', async ({ app, admin }) => {
  const manager = await createMember(admin, 'manager')
  await app.openAs(manager, '/account/password')
  await app.typeText('Current password', 'an unsaved change')

  await admin.patch(`/members/${manager.login.member.id}`, { active: false })

  await expect(app.getText('Your session has ended. Sign in again.')).toBeVisible()
})
