import { PASSWORD } from './support/api'
import { expect, test } from './support/fixtures'

async function submitCredentials(app, email, password) {
  await app.typeText('Email', email)
  await app.typeText('Password', password)
  await app.pressButton('Sign in')
}

test('signs in with the right password', async ({ page, app, admin }) => {
  await page.goto('/')

  await submitCredentials(app, admin.login.member.email, PASSWORD)

  await expect(app.getButton('Operations', 'tab')).toBeVisible()
})

test('shows a message and keeps the email when the password is wrong', async ({
  page,
  app,
  admin,
}) => {
  await page.goto('/')

  await submitCredentials(app, admin.login.member.email, 'wrong password')

  await expect(app.getText('That email and password don’t match.')).toBeVisible()
  await expect(app.getField('Email')).toHaveValue(admin.login.member.email)
})
