import { Big } from 'big.js'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccounts } from '@/src/api/accounts'
import {
  FloatingButton,
  getInactiveBadge,
  Header,
  ListRow,
  NoMatchesState,
  PagedList,
  PosFilter,
  Screen,
  SearchField,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { buildLedgerRoute } from '../bookRoutes'
import { ModeOffBanner } from '../ModeOffBanner'
import { ACCOUNT_CLASSES } from './accountClasses'
import { AccountCode } from './AccountCode'
import { AccountSheet } from './AccountSheet'

function orderByClass(accounts = []) {
  return ACCOUNT_CLASSES.flatMap((accountClass) =>
    accounts.filter((account) => account.accountClass === accountClass),
  )
}

export function AccountsScreen() {
  const { t } = useTranslation('finance')
  const { can } = useSession()
  const { posId } = usePosFilter()
  const [search, setSearch] = useState('')
  const accounts = useAccounts({ posId, search: useDebouncedValue(search.trim()) })
  const sheet = useDisclosure()

  const header = (
    <Header title={t('accounts.title')} actions={<PosFilter />}>
      <SearchField value={search} onChange={setSearch} placeholder={t('accounts.search')} />
    </Header>
  )
  return (
    <Screen header={header}>
      <ModeOffBanner />
      <PagedList
        query={accounts}
        items={orderByClass(accounts.data)}
        getSectionTitle={(account) => t(`classes.${account.accountClass}.plural`)}
        renderRow={(account) => <AccountRow account={account} />}
        emptyState={<NoMatchesState onClear={() => setSearch('')} />}
      />
      {can('administer') && <FloatingButton label={t('accounts.add')} onPress={sheet.open} />}
      {sheet.isOpen && <AccountSheet onClose={sheet.close} />}
    </Screen>
  )
}

function AccountRow({ account }) {
  const { formatMoney } = useFormat()
  return (
    <ListRow
      leading={<AccountCode account={account} />}
      title={account.name}
      titleColor={account.active ? 'text' : 'textMuted'}
      value={formatMoney(account.balance)}
      valueColor={Big(account.balance).eq(0) ? 'textMuted' : 'text'}
      badge={getInactiveBadge(account)}
      onPress={() => router.push(buildLedgerRoute(account.id))}
    />
  )
}
