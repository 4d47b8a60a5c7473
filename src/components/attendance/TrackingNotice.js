import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common'
import { useServices } from '@/src/context/ServicesContext'
import { useShift } from '@/src/context/ShiftContext'

/** Tells a tracked member, for the whole shift, that their location is shared or why it is not. */
export function TrackingNotice() {
  const { t } = useTranslation('tracking', { keyPrefix: 'notice' })
  const { location } = useServices()
  const { trackingStatus, refreshTracking } = useShift()

  if (trackingStatus === 'off') return null
  if (trackingStatus === 'sharing') {
    return <Banner tone="info" icon="navigate" title={t('title')} message={t('message')} />
  }

  async function enableTracking() {
    if (trackingStatus === 'prompt') await location.requestPermission()
    if (trackingStatus === 'denied') await location.openSettings()
    await refreshTracking()
  }

  return (
    <Banner
      tone="warning"
      title={t('blockedTitle')}
      message={t(`${trackingStatus}.message`)}
      action={{ label: t(`${trackingStatus}.action`), onPress: enableTracking }}
    />
  )
}
