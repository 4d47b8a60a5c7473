import members from '../fixtures/members.json'
import session from '../fixtures/session.json'
import { buildPage, defineResource } from '../resources'

export const initialState = { ...session.reply, members: members.reply.items }

const describeSession = ({ state: { member, business, posUnits } }) => ({
  member,
  business,
  posUnits,
})
const logIn = (request) => ({ ...describeSession(request), token: 'fake-token' })
const { 'POST /members': _, ...memberHandlers } = defineResource('/members', 'members', {})

export const handlers = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/register': logIn,
  'POST /auth/login': logIn,
  'POST /auth/logout'() {},
  'GET /auth/session': describeSession,
  'GET /business': ({ state }) => state.business,
  'PATCH /business': ({ state, body }) => Object.assign(state.business, body),
  'GET /pos/destinations': ({ state }) =>
    buildPage(state.posUnits.map(({ id, name }) => ({ id, name }))),
  ...memberHandlers,
}
