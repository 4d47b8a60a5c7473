import { BalanceSheet, CashFlow, IncomeStatement, TrialBalance } from './LedgerStatements'
import { TaxSummary } from './TaxSummary'

/**
 * `Body` takes `{ table, onRowPress }`. A statement with `isAsOfDate` shows the balances on one
 * date instead of a period. One with `isFromDocuments` is complete without financial mode.
 */
export const STATEMENTS = {
  'income-statement': { icon: 'trending-up-outline', tone: 'primary', Body: IncomeStatement },
  'balance-sheet': { icon: 'layers-outline', tone: 'info', Body: BalanceSheet, isAsOfDate: true },
  'cash-flow': { icon: 'cash-outline', tone: 'success', Body: CashFlow },
  'trial-balance': {
    icon: 'git-compare-outline',
    tone: 'info',
    Body: TrialBalance,
    isAsOfDate: true,
  },
  'tax-summary': {
    icon: 'receipt-outline',
    tone: 'warning',
    Body: TaxSummary,
    isFromDocuments: true,
  },
}
