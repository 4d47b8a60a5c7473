import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import {
  CardList,
  FloatingButton,
  getInactiveBadge,
  Header,
  ListRow,
  Screen,
  Text,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'

const openForm = (params) => router.push({ pathname: '/settings/stores/edit', params })

export function PosSettingsScreen() {
  const { t } = useTranslation('pos')
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <CardList
        items={useSession().posUnits}
        header={
          <Text variant="detail" color="textMuted">
            {t('settings.introduction')}
          </Text>
        }
        renderRow={(pos) => (
          <ListRow
            icon="storefront-outline"
            tone={pos.active ? 'primary' : 'neutral'}
            title={pos.name}
            subtitle={listWarehouseNames(pos).join(' · ')}
            badge={getInactiveBadge(pos) ?? { label: pos.code }}
            onPress={() => openForm({ id: pos.id })}
          />
        )}
      />
      <FloatingButton label={t('add')} onPress={() => openForm()} />
    </Screen>
  )
}

function listWarehouseNames(pos) {
  return pos.warehouses.filter(({ active }) => active).map(({ name }) => name)
}
