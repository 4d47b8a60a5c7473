import { useTranslation } from 'react-i18next'
import { Header, Screen, ScreenContent } from '@/src/components/common'
import { PrivacyNotice } from './PrivacyNotice'

export function PrivacyScreen() {
  const { t } = useTranslation('account')
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScreenContent>
        <PrivacyNotice />
      </ScreenContent>
    </Screen>
  )
}
