import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '@/src/config/theme'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { useColors } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Shows that the phone is offline or that queued work is delayed or refused, and opens Sync. */
export function SyncBanner() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const items = useOutboxItems()
  const refusedCount = items.filter((item) => item.error).length
  if (!isOnline) {
    const key = items.length > 0 ? 'syncBanner.offlineWaiting' : 'syncBanner.offline'
    return (
      <SlimBanner
        tone="warning"
        icon="cloud-offline-outline"
        text={t(key, { count: items.length })}
      />
    )
  }
  if (refusedCount > 0) {
    const text = t('syncBanner.refused', { count: refusedCount })
    return <SlimBanner tone="danger" icon="alert-circle-outline" text={text} />
  }
  if (items.some((item) => item.isDelayed)) {
    const text = t('sync:waitingCount', { count: items.length })
    return <SlimBanner tone="warning" icon="cloud-upload-outline" text={text} />
  }
  return null
}

function SlimBanner({ tone, icon, text }) {
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <Touchable
      hitSlop={6}
      onPress={() => router.navigate('/sync')}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} size={16} color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={14} color={tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 32,
    paddingHorizontal: spacing.lg,
  },
  text: { flexShrink: 1 },
})
