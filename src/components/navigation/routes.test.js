import { readdirSync } from 'node:fs'
import path from 'node:path'
import { screen } from '@testing-library/react-native'
import accounts from '@/dev/fake-api/fixtures/accounts.json'
import members from '@/dev/fake-api/fixtures/members.json'
import { addJournalEntry } from '@/dev/fake-api/routes/finance'
import { addAttendanceRecord } from '@/dev/fake-api/routes/staff'
import { getContactId, getProductId } from '@/dev/testing/catalogRecords'
import {
  addPostedDocument,
  buildLine,
  DOCUMENT_ID,
  OLD_TOWN,
  SHOP_FLOOR_ID,
} from '@/dev/testing/documents'
import { advanceTime, renderApp } from '@/dev/testing/renderApp'
import { CrashScreen } from './CrashScreen'

const AGENT = members.reply.items.find((member) => member.role === 'agent')
const [DEBIT_ACCOUNT, CREDIT_ACCOUNT] = accounts.reply.items
const ENTRY_ID = '00000000-0000-4000-8000-000000000002'
const SHIFT_ID = '00000000-0000-4000-8000-000000000003'
const PRODUCT_NAME = 'Aged cheddar'

/** The routes that take parameters. Any other opens at its own path. */
const URLS_BY_ROUTE = {
  '/books/accounts/[id]': `/books/accounts/${DEBIT_ACCOUNT.id}`,
  '/books/journal/[id]': `/books/journal/${ENTRY_ID}`,
  '/books/statements/[name]': '/books/statements/balance-sheet',
  '/catalog/price-list': `/catalog/price-list?scope=pos&scopeId=${OLD_TOWN.id}`,
  '/catalog/products/[id]': `/catalog/products/${getProductId(PRODUCT_NAME)}`,
  '/contacts/[id]': `/contacts/${getContactId('Café Lumen')}`,
  '/documents/[id]': `/documents/${DOCUMENT_ID}`,
  '/documents/edit': '/documents/edit?type=purchase',
  '/pos/[id]': `/pos/${OLD_TOWN.id}`,
  '/reports/[name]': '/reports/top-customers',
  '/sale/receipt': `/sale/receipt?id=${DOCUMENT_ID}`,
  '/settings/members/[id]': `/settings/members/${AGENT.id}`,
  '/staff/[id]': `/staff/${AGENT.id}`,
  '/staff/correct': `/staff/correct?id=${SHIFT_ID}`,
  '/staff/pay': `/staff/pay?memberId=${AGENT.id}`,
  '/staff/route': `/staff/route?memberId=${AGENT.id}`,
  '/staff/settle': `/staff/settle?memberId=${AGENT.id}`,
  '/stock/count-review': `/stock/count-review?warehouseId=${SHOP_FLOOR_ID}`,
  '/stock/movements': `/stock/movements?productId=${getProductId(PRODUCT_NAME)}`,
}
const AGENT_ROUTES = ['/me', '/sell']

const routeFiles = readdirSync('app', { recursive: true })
  .filter((file) => /^[^_+].*\.js$/.test(path.basename(file)))
  .map((file) => file.replaceAll(path.sep, '/'))

/** Converts "(member)/pos/index.js" to "/pos". */
function toRoute(file) {
  const segments = file.replace(/\.js$/, '').split('/')
  return `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`
}

function selectRole(file) {
  if (file.startsWith('(guest)')) return null
  return AGENT_ROUTES.includes(toRoute(file)) ? 'agent' : 'admin'
}

function addRecords({ api }) {
  const lines = [
    { accountId: DEBIT_ACCOUNT.id, debit: '500.00', credit: '0.00' },
    { accountId: CREDIT_ACCOUNT.id, debit: '0.00', credit: '500.00' },
  ]
  addJournalEntry(api.state, { id: ENTRY_ID, memo: 'Float', date: '2027-03-10', lines })
  addAttendanceRecord(api.state, AGENT, { id: SHIFT_ID, clockIn: '2027-03-15T09:00:00Z' })
  addPostedDocument(api, { type: 'sale', lines: [buildLine(PRODUCT_NAME, '1')] })
}

/** A browser draws a string that is not inside a `Text`. React Native reports an error. */
function listUnwrappedStrings(node) {
  if (typeof node === 'string') return [node]
  return node.type === 'Text' ? [] : node.children.flatMap(listUnwrappedStrings)
}

test.each(routeFiles)('%s renders', async (file) => {
  const url = URLS_BY_ROUTE[toRoute(file)] ?? toRoute(file)

  const { getPathname } = await renderApp(url, { role: selectRole(file), arrange: addRecords })
  await advanceTime(500)

  expect(screen.UNSAFE_queryAllByType(CrashScreen)).toHaveLength(0)
  expect(getPathname()).toBe(url.split('?')[0])
  expect(listUnwrappedStrings(screen.UNSAFE_root)).toEqual([])
})
