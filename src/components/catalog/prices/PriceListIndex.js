import { router } from 'expo-router'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import {
  EmptyState,
  FloatingButton,
  ListRow,
  NoMatchesState,
  PagedList,
  Text,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { addSearchText, EMPTY_CATALOG } from '@/src/offline/catalog'
import { PRICE_SCOPES } from '@/src/utils/pricing'
import { compareSearchText, filterBySearch } from '@/src/utils/search'
import { buildPriceListRoute, summarizePriceLists } from './priceLists'
import { PriceOwnerAvatar } from './PriceOwnerAvatar'
import { PriceOwnerSheet } from './PriceOwnerSheet'
import { usePriceOwners } from './usePriceOwners'

const openPriceList = (owner) => router.push(buildPriceListRoute(owner))

function usePriceLists(priceOverrides) {
  const { getOwnerName } = usePriceOwners()
  return useMemo(() => {
    const lists = summarizePriceLists(priceOverrides)
      .map((list) => addSearchText({ ...list, name: getOwnerName(list) }))
      .sort(compareSearchText)
    return PRICE_SCOPES.flatMap((scope) => lists.filter((list) => list.scope === scope))
  }, [getOwnerName, priceOverrides])
}

export function PriceListIndex({ search, onClearSearch }) {
  const { t } = useTranslation('catalog')
  const canEdit = useSession().can('administer')
  const catalog = useCatalog()
  const priceLists = usePriceLists((catalog.data ?? EMPTY_CATALOG).priceOverrides)
  const matches = filterBySearch(priceLists, search)
  const ownerSheet = useDisclosure()
  const addAction = { label: t('priceLists.add'), onPress: ownerSheet.open }

  const emptyState = (
    <EmptyState
      icon="pricetags-outline"
      title={t('priceLists.emptyTitle')}
      message={t('priceLists.emptyMessage')}
      action={canEdit && addAction}
    />
  )
  const precedenceNote = (
    <Text variant="caption" color="textMuted" align="center">
      {t('priceLists.precedence')}
    </Text>
  )
  return (
    <>
      <PagedList
        query={catalog}
        scrollResetKey={search}
        items={matches}
        getKey={(list) => list.scopeId}
        getSectionTitle={(list) => t(`priceLists.sections.${list.scope}`)}
        renderRow={(list) => (
          <ListRow
            leading={<PriceOwnerAvatar scope={list.scope} name={list.name} />}
            title={list.name}
            subtitle={t('priceLists.productCount', { count: list.productCount })}
            onPress={() => openPriceList(list)}
          />
        )}
        footer={matches.length > 0 ? precedenceNote : null}
        emptyState={search ? <NoMatchesState onClear={onClearSearch} /> : emptyState}
      />
      {canEdit && priceLists.length > 0 && <FloatingButton {...addAction} />}
      {ownerSheet.isOpen && <PriceOwnerSheet onSelect={openPriceList} onClose={ownerSheet.close} />}
    </>
  )
}
