/** `params` may hold `book`, `from` and `to`, which the screen starts on. */

export function buildStatementRoute(name, params) {
  return { pathname: `/books/statements/${name}`, params }
}

export function buildLedgerRoute(accountId, params) {
  return { pathname: `/books/accounts/${accountId}`, params }
}

export function buildJournalRoute(params) {
  return { pathname: '/books/journal', params }
}
