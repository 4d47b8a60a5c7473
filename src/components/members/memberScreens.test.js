import { screen } from '@testing-library/react-native'
import { findByName } from '@/dev/testing/catalogRecords'
import { advanceTime, pressButton, renderApp, setSwitch, typeText } from '@/dev/testing/renderApp'

const getPosId = (api, name) => findByName(api.state.posUnits, name).id

describe('member list', () => {
  test('filters by role', async () => {
    await renderApp('/settings/members')

    await pressButton('Agents')

    expect(await screen.findByText('Amara Okafor')).toBeOnTheScreen()
    expect(screen.queryByText('Elena Rossi')).toBeNull()
  })

  test('shows a search without results as no matches', async () => {
    await renderApp('/settings/members')

    await typeText('Name or email', 'nobody')

    expect(await screen.findByText('No matches')).toBeOnTheScreen()
  })

  test('redirects a manager to Home', async () => {
    const { getPathname } = await renderApp('/settings/members', { role: 'manager' })

    expect(getPathname()).toBe('/')
  })
})

describe('invites', () => {
  async function openPendingInvite() {
    const view = await renderApp('/settings/members')
    for (const name of ['Invite', 'Create invite', 'Done', /Shared code/]) await pressButton(name)
    return view
  }

  test('sends the chosen role and POS units', async () => {
    const { api } = await renderApp('/settings/invite')
    await pressButton('Manager', 'radio')
    await pressButton('Riverside', 'checkbox')

    await pressButton('Create invite')

    expect(api.listRequests('POST /invites')[0].body).toMatchObject({
      role: 'manager',
      posIds: [getPosId(api, 'Old Town'), getPosId(api, 'Riverside')],
      email: null,
    })
  })

  test.each([
    ['Agent', 'Choose at least one store.'],
    ['Admin', 'The invite is ready'],
  ])('for the role %s without a POS, shows %p', async (role, expectedText) => {
    await renderApp('/settings/invite')
    await pressButton('Old Town', 'checkbox')
    await pressButton(role, 'radio')

    await pressButton('Create invite')

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test('confirms that the code is mailed', async () => {
    await renderApp('/settings/invite')
    await typeText('Their email', 'sam@example.com')

    await pressButton('Create invite')

    expect(screen.getByText('The code is also on its way to sam@example.com.')).toBeOnTheScreen()
  })

  test('shares a message with the code', async () => {
    const { services } = await renderApp('/settings/invite')
    await pressButton('Create invite')

    await pressButton('Share code')

    expect(services.sharing.sharedItems).toEqual([expect.stringContaining('\nK7QM-2XWD-9RTB\n')])
  })

  test('shows a new code for a pending invite', async () => {
    await openPendingInvite()

    await pressButton('Get a new code')

    expect(await screen.findByText('K7QM-2XWD-9RTB')).toBeOnTheScreen()
  })

  test('removes a revoked invite from the list', async () => {
    await openPendingInvite()

    await pressButton('Revoke invite')
    await pressButton('Revoke')

    expect(screen.getByText('Team')).toBeOnTheScreen()
    expect(screen.queryByText('Pending invites')).toBeNull()
  })
})

describe('member editor', () => {
  async function openMember(name, options) {
    const view = await renderApp('/settings/members', options)
    await pressButton(new RegExp(name))
    await advanceTime(50)
    return view
  }

  const listSentChanges = (api) => api.listBodies('PATCH /members/{id}')
  const findAmara = (api) => api.state.members.find(({ email }) => email === 'amara@example.com')

  test('saves a changed right', async () => {
    const { api } = await openMember('Amara Okafor')
    await setSwitch('Can change prices', true)

    await pressButton('Save')

    expect(listSentChanges(api)).toMatchObject([{ role: 'agent', canOverridePrice: true }])
  })

  test('applies the default rights of a new role', async () => {
    const { api } = await openMember('Amara Okafor')
    await pressButton('Manager', 'radio')

    await pressButton('Save')

    expect(listSentChanges(api)).toMatchObject([
      { role: 'manager', canOverridePrice: true, trackLocation: false },
    ])
  })

  test('does not restore a right that was removed since the member was cached', async () => {
    const { api } = await openMember('Amara Okafor')
    await pressButton('Back')
    findAmara(api).trackLocation = false
    await advanceTime(31_000)
    await pressButton(/Amara Okafor/)
    await pressButton('Old Town', 'checkbox')

    await pressButton('Save')

    expect(listSentChanges(api)).toMatchObject([{ trackLocation: false }])
  })

  test('asks before leaving with changes', async () => {
    await openMember('Amara Okafor')
    await pressButton('Old Town', 'checkbox')

    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('deactivates a member after a confirmation', async () => {
    await openMember('Amara Okafor')

    await pressButton('Deactivate member')
    await pressButton('Deactivate')

    expect(await screen.findByText('Reactivate member')).toBeOnTheScreen()
  })

  test('explains why the last admin cannot change role', async () => {
    const { api } = await openMember('Nora Whitfield')
    api.refuseRoute('PATCH /members/{id}', 409, 'last_admin')
    await pressButton('Manager', 'radio')

    await pressButton('Save')
    await pressButton('Change my role')

    expect(screen.getByText('The business needs at least one active admin.')).toBeOnTheScreen()
  })

  test('offers no reactivation for a deleted account', async () => {
    const { api } = await renderApp('/settings/members')
    Object.assign(findAmara(api), { active: false, email: null })

    await pressButton(/Amara Okafor/)

    expect(await screen.findByText(/This member deleted their account/)).toBeOnTheScreen()
    expect(screen.queryByText('Reactivate member')).toBeNull()
  })
})
