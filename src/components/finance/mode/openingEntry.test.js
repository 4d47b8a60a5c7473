import { ZERO_FIGURES } from '@/dev/fake-api/routes/finance'
import { buildConfirmedBalances, buildOpeningLines } from './openingEntry'

const buildFigures = (figures) => ({ ...ZERO_FIGURES, ...figures })

test('credits opening equity with assets less liabilities', () => {
  const targets = buildFigures({ inventory: '400.00', payable: '150.00' })

  expect(buildOpeningLines(buildFigures(), targets)).toEqual([
    { key: 'inventory', debit: '400.00', credit: '0.00' },
    { key: 'payable', debit: '0.00', credit: '150.00' },
    { key: 'openingEquity', debit: '0.00', credit: '250.00' },
  ])
})

test('books only the difference from the booked figures', () => {
  const booked = buildFigures({ cash: '1000.00', inventory: '400.00' })

  expect(buildOpeningLines(booked, { ...booked, cash: '990.5' })).toEqual([
    { key: 'cash', debit: '0.00', credit: '9.50' },
    { key: 'openingEquity', debit: '9.50', credit: '0.00' },
  ])
})

test('treats unfinished input as zero', () => {
  expect(buildOpeningLines(buildFigures(), buildFigures({ cash: '', bank: '-' }))).toEqual([])
})

test('confirms only the figures whose value changed', () => {
  const item = { posId: 'pos-1', proposed: buildFigures({ cash: '50.00', bank: '30.00' }) }

  const balances = buildConfirmedBalances(item, { cash: '50', bank: '0', taxPayable: '0' })

  expect(balances).toEqual({ posId: 'pos-1', bank: '0' })
})
