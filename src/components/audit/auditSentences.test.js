import { describeAction, getActorName } from './auditSentences'

const names = { 'member-1': 'Nora', 'member-2': 'Sam', 'product-1': 'Rye', 'record-1': 'Loan' }
const OPEN_SHIFT = { memberId: 'member-2', clockOut: null, flags: [], correctionReason: null }

const describeEvent = (event) =>
  describeAction({ entityId: 'record-1', memberId: 'member-1', names, ...event })

test.each([
  ['document', 'create', { type: 'adjustment' }, 'drafted a stock adjustment'],
  ['document', 'post', { type: 'sale' }, 'posted a sale'],
  ['document', 'cancel', { type: 'purchase_return' }, 'cancelled a purchase return'],
  ['journal_entry', 'create', {}, 'posted the entry “Loan”'],
  ['journal_entry', 'reverse', {}, 'reversed the entry “Loan”'],
  ['contact', 'create', { type: 'supplier', name: 'Highland' }, 'added the supplier Highland'],
  ['price_override', 'create', { productId: 'product-1' }, 'added a special price for Rye'],
  ['price_override', 'create', { productId: 'x' }, 'added a special price for a deleted product'],
  ['member', 'create', {}, 'joined the business'],
  ['member', 'change_password', null, 'changed their password'],
  ['invite', 'accept', null, 'accepted an invite'],
  ['import_run', 'create', { fileName: 'stock.xlsx' }, 'imported the file stock.xlsx'],
  ['attendance_record', 'create', OPEN_SHIFT, 'clocked in'],
  [
    'compensation_entry',
    'create',
    { type: 'advance', memberId: 'member-2' },
    'recorded an advance to Sam',
  ],
  ['newer_entity', 'newer_action', {}, 'changed a record'],
])('describes %s %s', (entity, action, after, expectedText) => {
  expect(describeEvent({ entity, action, before: null, after })).toBe(expectedText)
})

test.each([
  ['business', 'financialStartDate', null, '2027-03-01', 'turned financial mode on'],
  ['business', 'financialStartDate', '2027-03-01', null, 'turned financial mode off'],
  ['business', 'lockDate', null, '2027-02-28', 'locked the books up to 28 Feb 2027'],
  ['business', 'lockDate', '2027-02-28', null, 'unlocked the books'],
  ['pos', 'active', true, false, 'deactivated the store Harbor'],
  ['warehouse', 'active', false, true, 'reactivated the warehouse Harbor'],
  ['account', 'code', '10', '20', 'changed the account Harbor'],
])('describes %s.%s changing from %s to %s', (entity, key, oldValue, newValue, expectedText) => {
  const [before, after] = [oldValue, newValue].map((value) => ({ name: 'Harbor', [key]: value }))

  expect(describeEvent({ entity, action: 'update', before, after })).toBe(expectedText)
})

test.each([
  ['clocked out', 'member-2', {}],
  ['corrected a shift of Sam', 'member-1', { correctionReason: 'Forgot to clock out' }],
  ['closed a shift of Sam after 16 hours', null, { flags: ['auto_closed'] }],
])('describes the end of a shift as "%s"', (expectedText, memberId, changes) => {
  const after = { ...OPEN_SHIFT, clockOut: '2027-03-15T17:00:00Z', ...changes }
  const event = { entity: 'attendance_record', action: 'update', before: OPEN_SHIFT, after }

  expect(describeEvent({ ...event, memberId })).toBe(expectedText)
})

test.each(['Rye {{member}}', 'Rye $t(appName)'])('keeps the name "%s" as text', (name) => {
  const event = { entity: 'product', action: 'delete', before: { name }, after: null }

  expect(describeEvent(event)).toBe(`deleted the product ${name}`)
})

test('names the app as the actor of a background job', () => {
  expect(getActorName({ memberId: null, names })).toBe('Tillstead')
})

test.each([
  [null, 'Tillstead'],
  ['member-1', 'Nora'],
])('names the actor of a compensation entry with createdBy=%s', (createdBy, expectedName) => {
  const event = { entity: 'compensation_entry', memberId: 'member-1', after: { createdBy }, names }

  expect(getActorName(event)).toBe(expectedName)
})
