import accounts from '../fixtures/accounts.json'
import { buildPage } from '../resources'

export const initialState = { accounts: accounts.reply.items, journalEntries: [] }

export const handlers = {
  'GET /accounts': ({ state, query }) => buildPage(state.accounts, query),
  'GET /journals': ({ state, query }) => buildPage(state.journalEntries, query),
}
