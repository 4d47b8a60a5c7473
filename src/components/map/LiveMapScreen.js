import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Avatar,
  Banner,
  Column,
  EmptyState,
  Header,
  ListRow,
  PagedList,
  Screen,
} from '@/src/components/common'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { FittedMap } from './FittedMap'
import { openRoute, useFieldMembers } from './useFieldMembers'

const TONES_BY_STATUS = { live: 'success', stale: 'warning', missing: 'neutral' }

export function LiveMapScreen() {
  const { t } = useTranslation('tracking')
  const { posId } = useLocalSearchParams()
  const { map } = useServices()
  const { business, posUnits } = useSession()
  const { query, members, pins } = useFieldMembers(posId)
  const subtitle = findById(posUnits, posId)?.name ?? business.name

  const emptyState = (
    <EmptyState
      icon="navigate-outline"
      tone="info"
      title={t('map.noMembers')}
      message={t('map.emptyMessage')}
    />
  )
  return (
    <Screen header={<Header title={t('map.title')} subtitle={subtitle} />}>
      {pins.length > 0 && <FittedMap pins={pins} style={styles.map} />}
      <Column isFlexible>
        <PagedList
          query={query}
          items={members}
          getKey={(member) => member.memberId}
          header={!map.isAvailable() && <Banner tone="info" message={t('map.unavailable')} />}
          emptyState={emptyState}
          getSectionTitle={() => t('map.memberCount', { count: members.length })}
          renderRow={(member) => <FieldMemberRow member={member} />}
        />
      </Column>
    </Screen>
  )
}

function FieldMemberRow({ member: { memberId, displayName, posId, clockIn, status, age } }) {
  const { t } = useTranslation('tracking')
  const { posUnits } = useSession()
  const since = t('attendance:since', { time: useFormat().formatTime(clockIn) })
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={[findById(posUnits, posId)?.name, since].filter(Boolean).join(' · ')}
      value={age}
      badge={{ label: t(`map.${status}`), tone: TONES_BY_STATUS[status] }}
      onPress={() => openRoute(memberId)}
    />
  )
}

const styles = StyleSheet.create({ map: { flex: 2 } })
