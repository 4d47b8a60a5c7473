import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon, ListCard, ListRow, Touchable } from '@/src/components/common'
import { FittedMap } from './FittedMap'
import { useFieldMembers } from './useFieldMembers'

/** A small picture of the live map, which opens it. */
export function LiveMapCard({ posId }) {
  const { t } = useTranslation('tracking', { keyPrefix: 'map' })
  const { query, members, pins } = useFieldMembers(posId)
  const count = members.length
  const previewPins = pins.map((pin) => ({ ...pin, onPress: undefined }))

  return (
    <ListCard>
      <Touchable onPress={() => router.push({ pathname: '/staff/map', params: { posId } })}>
        {pins.length > 0 && (
          <FittedMap key={posId} pins={previewPins} isPreview style={styles.map} />
        )}
        <ListRow
          icon="navigate-outline"
          tone="info"
          title={t('title')}
          subtitle={query.data && (count > 0 ? t('memberCount', { count }) : t('noMembers'))}
          trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        />
      </Touchable>
    </ListCard>
  )
}

const styles = StyleSheet.create({ map: { height: 160 } })
