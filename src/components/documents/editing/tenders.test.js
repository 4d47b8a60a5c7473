import { buildTenderContents, createTender, fillRemainder, readSettlementTenders } from './tenders'

const CASH_TENDER = { method: 'cash', amount: '30.00' }

test('fillRemainder gives the automatic tender what the typed ones leave', () => {
  expect(fillRemainder([CASH_TENDER, createTender('card')], '100.10')[1].amount).toBe('70.10')
})

test('fillRemainder empties the automatic tender when the typed ones exceed the total', () => {
  expect(fillRemainder([CASH_TENDER, createTender('card')], '20.00')[1].amount).toBe('')
})

test.each([
  ['30.00', true],
  ['45.00', false],
])('a saved tender of 30.00 for a total of %s has isAutomatic=%s', (total, expected) => {
  const [tender] = readSettlementTenders({ content: { tenders: [CASH_TENDER] }, total })

  expect(tender.isAutomatic).toBe(expected)
})

test('buildTenderContents omits a tender without an amount', () => {
  expect(buildTenderContents([CASH_TENDER, createTender('card')])).toEqual([CASH_TENDER])
})
