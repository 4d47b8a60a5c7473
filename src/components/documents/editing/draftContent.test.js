import { buildDuplicateContent, findPostingErrors, readDraftContent } from './draftContent'

const LINE = {
  productId: 'tea',
  quantity: '2.500',
  unitPrice: '4.00',
  priceSource: 'cost',
  discountPercent: '0.00',
  taxRateId: 'food',
}

function buildDocument(fields) {
  return {
    type: 'purchase',
    date: '2027-03-01',
    note: 'Invoice 17',
    fixedDiscount: '0.00',
    lines: [LINE],
    tenders: [{ method: 'cash', amount: '10.00' }],
    ...fields,
  }
}

describe('readDraftContent', () => {
  test('leaves the date to the day of posting unless the user chose one', () => {
    expect(readDraftContent(buildDocument({ isDateManual: false })).date).toBeNull()
  })

  test('omits a tax rate that came from the product', () => {
    expect(readDraftContent(buildDocument()).lines[0]).not.toHaveProperty('taxRateId')
  })

  test('keeps a choice of no tax', () => {
    const lines = [{ ...LINE, taxRateId: null, isTaxManual: true }]

    expect(readDraftContent(buildDocument({ lines })).lines[0].taxRateId).toBeNull()
  })

  test('omits the cost that posting gave a transfer line', () => {
    expect(readDraftContent(buildDocument({ type: 'transfer' })).lines[0].unitPrice).toBeNull()
  })
})

describe('buildDuplicateContent', () => {
  test('omits the date, note and payment of a purchase', () => {
    const content = buildDuplicateContent(buildDocument({ isDateManual: true }))

    expect(content).toMatchObject({ date: null, note: null, tenders: [] })
  })

  test('keeps the amount of a cash adjustment', () => {
    const content = buildDuplicateContent(buildDocument({ type: 'cash_adjustment', lines: [] }))

    expect(content.tenders).toEqual([{ method: 'cash', amount: '10.00' }])
  })
})

describe('findPostingErrors', () => {
  const tenders = [{ method: 'cash', amount: '10' }]

  test('reports every missing field at once', () => {
    const content = { type: 'cash_adjustment', reason: 'expense', tenders: [] }

    expect(findPostingErrors(content)).toEqual({
      accountId: 'field_required',
      tenders: 'field_required',
    })
  })

  test('requires an output for manufacturing', () => {
    const content = { type: 'manufacturing', lines: [{ direction: 'out' }] }

    expect(findPostingErrors(content)).toEqual({ lines: 'input_and_output_required' })
  })

  test.each([
    [{ total: '9.99' }, { tenders: 'tenders_exceed_total' }],
    [{ total: '10.01', requiresFullPayment: true }, { tenders: 'payment_incomplete' }],
    [{ total: '10.01' }, {}],
  ])('for a tender of 10 and %j returns %j', (settlement, expectedErrors) => {
    const content = { type: 'sale_return', lines: [LINE], tenders }

    expect(findPostingErrors(content, settlement)).toEqual(expectedErrors)
  })
})
