import {
  applyKey,
  createPayment,
  restorePayment,
  selectSplitMethod,
  settlePayment,
  suggestCashAmounts,
} from './payment'

function settleTotalOf60(fields) {
  const { tenders, change, unpaid } = settlePayment(createPayment(fields), '60.00')
  return { tenders, change: change.toFixed(2), unpaid: unpaid.toFixed(2) }
}

describe('settlePayment', () => {
  test('takes exact cash by default', () => {
    expect(settleTotalOf60().tenders).toEqual([{ method: 'cash', amount: '60.00' }])
  })

  test('keeps only the total when more cash is received', () => {
    expect(settleTotalOf60({ amounts: { cash: '100' } })).toEqual({
      tenders: [{ method: 'cash', amount: '60.00', receivedAmount: '100.00' }],
      change: '40.00',
      unpaid: '0.00',
    })
  })

  test('leaves the rest unpaid when less cash is received', () => {
    expect(settleTotalOf60({ amounts: { cash: '25.5' } }).unpaid).toBe('34.50')
  })

  test('has no tenders for pay later', () => {
    expect(settleTotalOf60({ method: 'later' })).toMatchObject({ tenders: [], unpaid: '60.00' })
  })

  test('gives change from the cash part of a split', () => {
    expect(settleTotalOf60({ isSplit: true, amounts: { cash: '20', card: '45' } }).tenders).toEqual(
      [
        { method: 'cash', amount: '15.00', receivedAmount: '20.00' },
        { method: 'card', amount: '45.00' },
      ],
    )
  })

  test('gives no change for a card amount above the total', () => {
    const settlement = settleTotalOf60({ isSplit: true, amounts: { card: '70' } })

    expect(settlement).toMatchObject({ change: '0.00', unpaid: '-10.00' })
  })

  test('has no tenders for a total of zero', () => {
    expect(settlePayment(createPayment(), '0.00').tenders).toEqual([])
  })
})

test.each([
  ['replaces a prefilled amount', ['5'], '5'],
  ['ignores a third decimal place', [...'1.239'], '1.23'],
  ['ignores a second point', [...'1.2.3'], '1.23'],
  ['drops a leading zero', [...'007'], '7'],
  ['deletes the last digit', ['1', '2', 'backspace'], '1'],
])('applyKey %s', (_, keys, expectedText) => {
  const payment = keys.reduce(applyKey, createPayment({ amounts: { cash: '80' } }))

  expect(payment.amounts.cash).toBe(expectedText)
})

test('selectSplitMethod gives the unpaid amount to a method that has none', () => {
  const payment = createPayment({ isSplit: true, amounts: { cash: '20' } })

  expect(selectSplitMethod(payment, 'card', '60.00').amounts).toEqual({ cash: '20', card: '40.00' })
})

test.each([
  ['69.58', ['70', '80', '100']],
  ['3.20', ['5', '10', '20']],
  ['20.00', ['50', '100', '500']],
  ['43.00', ['45', '50', '60']],
])('suggestCashAmounts(%s) is %j', (total, expectedAmounts) => {
  expect(suggestCashAmounts(total)).toEqual(expectedAmounts)
})

describe('restorePayment', () => {
  const cart = { tenders: [{ method: 'card', amount: '60.00' }] }

  test('selects the method that paid in full', () => {
    const payment = restorePayment(cart, '60.00')

    expect(payment).toMatchObject({ method: 'card', isSplit: false })
  })

  test('keeps the amount that was paid when the total has risen', () => {
    const payment = restorePayment(cart, '65.00')

    expect(payment).toMatchObject({ isSplit: true, amounts: { card: '60.00' } })
  })
})
