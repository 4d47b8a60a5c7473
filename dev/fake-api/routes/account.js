import { addDays } from 'date-fns'
import members from '../fixtures/members.json'
import session from '../fixtures/session.json'
import { buildPage, defineResource, getRecord } from '../resources'

export const initialState = { ...session.reply, members: members.reply.items, invites: [] }

const describeSession = ({ state: { member, business, posUnits } }) => ({
  member,
  business,
  posUnits,
})
const logIn = (request) => ({ ...describeSession(request), token: 'fake-token' })
const { 'POST /members': _, ...memberHandlers } = defineResource('/members', 'members', {})

const issueCode = (invite) => ({
  ...invite,
  code: 'K7QM-2XWD-9RTB',
  isMailQueued: invite.email !== null,
})

function createInvite({ state, body }) {
  const now = new Date()
  const times = { createdAt: now.toISOString(), expiresAt: addDays(now, 7).toISOString() }
  const invite = { email: null, ...times, ...body }
  state.invites.unshift(invite)
  return issueCode(invite)
}

export const handlers = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/register': logIn,
  'POST /auth/login': logIn,
  'POST /auth/logout'() {},
  'GET /auth/session': describeSession,
  'PATCH /auth/account': ({ state, body }) => Object.assign(state.member, body),
  'POST /auth/account/delete'() {},
  'POST /auth/password'() {},
  'POST /auth/password-reset': () => ({ isMailConfigured: true }),
  'POST /auth/password-reset/confirm': logIn,
  'POST /auth/invite/preview': ({ state }) => ({
    businessName: state.business.name,
    issuerName: state.member.displayName,
    role: 'manager',
    posNames: [state.posUnits[0].name],
    email: 'sam@example.com',
  }),
  'POST /auth/invite/accept': logIn,
  'GET /invites': ({ state }) => buildPage(state.invites),
  'POST /invites': createInvite,
  'GET /invites/{id}': ({ state, path }) => getRecord(state.invites, path.id),
  'POST /invites/{id}/renew': ({ state, path }) => issueCode(getRecord(state.invites, path.id)),
  'DELETE /invites/{id}'({ state, path }) {
    state.invites = state.invites.filter(({ id }) => id !== path.id)
  },
  'GET /business': ({ state }) => state.business,
  'PATCH /business': ({ state, body }) => Object.assign(state.business, body),
  'GET /pos/destinations': ({ state }) =>
    buildPage(state.posUnits.map(({ id, name }) => ({ id, name }))),
  ...memberHandlers,
}
