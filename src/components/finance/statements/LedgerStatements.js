import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { Banner, FigureCard } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { sumDecimals } from '@/src/utils/money'
import { DebitCreditTable } from '../DebitCreditTable'
import { ProfitCard } from './ProfitCard'
import { getRowName, groupRowsByTotal } from './statementRows'
import { StatementLine, StatementSection, StatementTotal } from './StatementSection'

const CASH_TRENDS_BY_SIGN = { '-1': 'down', 0: 'unchanged', 1: 'up' }

export function TrialBalance({ table: { rows, totals }, onRowPress }) {
  return (
    <>
      <BalanceBanner name="trialBalance" debit={totals.debit} credit={totals.credit} />
      <DebitCreditTable lines={rows} onLinePress={onRowPress} />
    </>
  )
}

export function BalanceSheet({ table: { rows, totals }, onRowPress }) {
  const credit = sumDecimals([totals.liabilities, totals.equity, totals.currentEarnings])
  return (
    <>
      <BalanceBanner name="balanceSheet" debit={totals.assets} credit={credit} />
      <Sections rows={rows} onRowPress={onRowPress} hasCodes />
    </>
  )
}

export function IncomeStatement({ table: { rows, totals }, onRowPress }) {
  return (
    <>
      <ProfitCard totals={totals} />
      <Sections rows={rows} onRowPress={onRowPress} hasCodes />
    </>
  )
}

export function CashFlow({ table: { rows, totals }, onRowPress }) {
  const { t } = useTranslation('statements')
  const { formatMoney } = useFormat()
  const change = Big(totals.closing).minus(totals.opening)
  return (
    <>
      <FigureCard
        label={t('cash.title')}
        value={formatMoney(totals.closing)}
        caption={t(`cash.${CASH_TRENDS_BY_SIGN[change.cmp(0)]}`, {
          amount: formatMoney(change.abs()),
        })}
      />
      <Sections rows={rows} onRowPress={onRowPress} />
    </>
  )
}

function BalanceBanner({ name, debit, credit }) {
  const { t } = useTranslation('statements')
  const { formatMoney } = useFormat()
  const difference = Big(debit).minus(credit)
  if (difference.eq(0)) {
    const message = t(`balanced.${name}`, { total: formatMoney(debit) })
    return <Banner tone="success" title={t('balanced.title')} message={message} />
  }
  const title = t('unbalanced.title', { difference: formatMoney(difference.abs()) })
  return <Banner title={title} message={t('unbalanced.message')} />
}

function Sections({ rows, onRowPress, hasCodes }) {
  const { t } = useTranslation('statements')
  return groupRowsByTotal(rows).map(({ totalRow, detailRows }) => {
    const { nameCode, section, amount } = totalRow
    if (!section)
      return <StatementTotal key={nameCode} title={getRowName(totalRow)} amount={amount} />
    return (
      <StatementSection key={nameCode} title={t(`sections.${section}`)} amount={amount}>
        {detailRows.map((row) => (
          <StatementLine
            key={row.accountId ?? row.nameCode}
            code={hasCodes ? row.code : undefined}
            name={getRowName(row)}
            amount={row.amount}
            onPress={() => onRowPress(row)}
          />
        ))}
      </StatementSection>
    )
  })
}
