import { Big } from 'big.js'
import { useFormat } from '@/src/context/SessionContext'
import { EntryRow } from '../journal/EntryRow'

/** A ledger line: its change to the balance, above the running balance. */
export function LedgerRow({ row: { entryId, pos, change, balance, ...entry } }) {
  const { formatAmount, formatMoney } = useFormat()
  return (
    <EntryRow
      entry={{ ...entry, id: entryId, posName: pos, total: change }}
      value={`${Big(change).gt(0) ? '+' : ''}${formatAmount(change)}`}
      caption={formatMoney(balance)}
      badge={null}
    />
  )
}
