import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  FloatingButton,
  Header,
  NoMatchesState,
  PosFilter,
  Screen,
  SearchField,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { StaffList } from './StaffList'

export function PeopleScreen() {
  const { t } = useTranslation('people')
  const { can } = useSession()
  const { posId } = usePosFilter()
  const [search, setSearch] = useState('')

  const header = (
    <Header title={t('common:tabs.people')} navigation="none" actions={<PosFilter />}>
      <SearchField value={search} onChange={setSearch} placeholder={t('list.search')} />
    </Header>
  )
  return (
    <Screen header={header}>
      <StaffList
        posId={posId}
        search={search}
        emptyState={search ? <NoMatchesState onClear={() => setSearch('')} /> : undefined}
      />
      {can('administer') && (
        <FloatingButton
          icon="person-add-outline"
          label={t('list.invite')}
          isLabelHidden
          onPress={() => router.push('/settings/invite')}
        />
      )}
    </Screen>
  )
}
