import { sumDecimals } from '@/src/utils/money'
import accounts from '../fixtures/accounts.json'
import auditEvents from '../fixtures/auditEvents.json'
import balanceSheet from '../fixtures/balanceSheet.json'
import cashFlow from '../fixtures/cashFlow.json'
import incomeStatement from '../fixtures/incomeStatement.json'
import ledger from '../fixtures/ledger.json'
import reconciliation from '../fixtures/reconciliation.json'
import taxSummary from '../fixtures/taxSummary.json'
import trialBalance from '../fixtures/trialBalance.json'
import { buildPage, defineResource, getRecord } from '../resources'

const ACCOUNT_DEFAULTS = { key: null, isControl: false, active: true, balance: '0.00' }

export const ZERO_FIGURES = {
  cash: '0.00',
  bank: '0.00',
  receivable: '0.00',
  inventory: '0.00',
  payable: '0.00',
  taxPayable: '0.00',
  wagesPayable: '0.00',
}

export const initialState = {
  accounts: accounts.reply.items,
  journalEntries: [],
  auditEvents: auditEvents.reply.items,
  openingFigures: ZERO_FIGURES,
}

/** Stores a manual entry. `fields` holds the body of `POST /journals`, and any field of its reply. */
export function addJournalEntry(state, fields) {
  const lines = fields.lines.map((line) => {
    const { code, name } = getRecord(state.accounts, line.accountId)
    return { ...line, accountCode: code, accountName: name }
  })
  const entry = {
    id: crypto.randomUUID(),
    source: 'manual',
    posId: null,
    posName: state.posUnits.find(({ id }) => id === fields.posId)?.name ?? null,
    sourceDocumentId: null,
    reversedEntryId: null,
    reversalId: null,
    total: sumDecimals(lines.map((line) => line.debit)).toFixed(2),
    createdBy: state.member.id,
    createdByName: state.member.displayName,
    createdAt: new Date().toISOString(),
    ...fields,
    lines,
  }
  state.journalEntries.unshift(entry)
  return entry
}

function reverseEntry({ state, path, body }) {
  const entry = getRecord(state.journalEntries, path.id)
  const lines = entry.lines.map((line) => ({ ...line, debit: line.credit, credit: line.debit }))
  const reversal = addJournalEntry(state, { ...entry, ...body, lines, reversedEntryId: entry.id })
  entry.reversalId = reversal.id
  return reversal
}

function previewOpeningBalances({ state }) {
  const figures = { proposed: state.openingFigures, booked: ZERO_FIGURES }
  return {
    earliestStartDate: '2027-03-01',
    items: state.posUnits.map((pos) => ({ posId: pos.id, posName: pos.name, ...figures })),
  }
}

export const handlers = {
  ...defineResource('/accounts', 'accounts', { defaults: ACCOUNT_DEFAULTS }),
  'GET /accounts/{id}/ledger': () => ({ ...ledger.reply, nextCursor: null }),
  'GET /journals': ({ state, query }) => buildPage(state.journalEntries, query),
  'POST /journals': ({ state, body }) => addJournalEntry(state, body),
  'GET /journals/{id}': ({ state, path }) => getRecord(state.journalEntries, path.id),
  'POST /journals/{id}/reverse': reverseEntry,
  'GET /business/opening-balances': previewOpeningBalances,
  'PUT /business/financial-mode': ({ state, body: { enabled, startDate = null } }) =>
    Object.assign(state.business, { financialMode: enabled, financialStartDate: startDate }),
  'GET /reports/trial-balance': () => trialBalance.reply,
  'GET /reports/balance-sheet': () => balanceSheet.reply,
  'GET /reports/income-statement': () => incomeStatement.reply,
  'GET /reports/cash-flow': () => cashFlow.reply,
  'GET /reports/tax-summary': () => taxSummary.reply,
  'GET /reports/reconciliation': () => reconciliation.reply,
  'GET /audit-events': ({ state, query }) => buildPage(state.auditEvents, query),
  'GET /audit-events/{id}': ({ state, path }) => getRecord(state.auditEvents, path.id),
}
