import { useTranslation } from 'react-i18next'
import { FactList } from './FactList'
import { IntroCard } from './IntroCard'

const SERVER_FACTS = {
  account: 'person-outline',
  records: 'receipt-outline',
  work: 'time-outline',
  location: 'location-outline',
}
const PHONE_FACTS = {
  offline: 'phone-portrait-outline',
  camera: 'camera-outline',
  maps: 'map-outline',
}
const CHOICE_FACTS = { permission: 'hand-left-outline', deletion: 'trash-outline' }

export function PrivacyNotice() {
  const { t } = useTranslation('account')
  return (
    <>
      <IntroCard
        icon="shield-checkmark-outline"
        title={t('privacy.introTitle')}
        message={t('privacy.introMessage')}
      />
      <FactList textKey="privacy.server" iconsByFact={SERVER_FACTS} tone="info" />
      <FactList textKey="privacy.phone" iconsByFact={PHONE_FACTS} tone="accent" />
      <FactList textKey="privacy.choices" iconsByFact={CHOICE_FACTS} tone="success" />
    </>
  )
}
