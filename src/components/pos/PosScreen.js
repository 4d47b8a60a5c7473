import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Header, HeaderAction, MenuSheet, Screen, SegmentBar } from '@/src/components/common'
import { DocumentList } from '@/src/components/documents/DocumentList'
import { StaffList } from '@/src/components/people/StaffList'
import { StockLevelList } from '@/src/components/stock/StockLevelList'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { findById } from '@/src/utils/records'
import { PosDay } from './day/PosDay'

const TAB_NAMES = ['day', 'stock', 'history', 'team']

export function PosScreen() {
  const { t } = useTranslation('pos')
  const pos = findById(useSession().posUnits, useLocalSearchParams().id)
  const [{ tab, warehouseId }, setView] = useState({ tab: 'day' })
  if (!pos) return <Redirect href="/pos" />

  const subtitle = [t('subtitle'), pos.address].filter(Boolean).join(' · ')
  return (
    <Screen
      header={<Header title={pos.name} subtitle={subtitle} actions={<PosMenu pos={pos} />} />}
    >
      <SegmentBar
        options={TAB_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => setView({ tab: value })}
      />
      {tab === 'day' && (
        <PosDay
          posId={pos.id}
          onOpenWarehouse={(id) => setView({ tab: 'stock', warehouseId: id })}
        />
      )}
      {tab === 'stock' && <StockLevelList posId={pos.id} initialFilters={{ warehouseId }} />}
      {tab === 'history' && <DocumentList filters={{ posId: pos.id }} />}
      {tab === 'team' && <StaffList posId={pos.id} />}
    </Screen>
  )
}

function PosMenu({ pos }) {
  const { t } = useTranslation('pos')
  const { can } = useSession()
  const { selectPos } = useWorkingPos()
  const menu = useDisclosure()
  const buildLink = (name, icon, tone, url) => ({
    title: t(`menu.${name}`),
    icon,
    tone,
    onPress: () => router.push(url),
  })

  function startSale() {
    selectPos(pos.id)
    router.push('/sale')
  }

  const priceListUrl = `/catalog/price-list?scope=pos&scopeId=${pos.id}`
  const actions = [
    pos.active && { title: t('menu.sell'), icon: 'cart-outline', onPress: startSale },
    pos.active && buildLink('count', 'clipboard-outline', 'info', `/stock/count?posId=${pos.id}`),
    buildLink('prices', 'pricetags-outline', 'accent', priceListUrl),
    can('administer') &&
      buildLink('edit', 'create-outline', 'neutral', `/settings/stores/edit?id=${pos.id}`),
  ]
  return (
    <>
      <HeaderAction icon="ellipsis-horizontal" label={t('common:more')} onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={pos.name} actions={actions} onClose={menu.close} />}
    </>
  )
}
