import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useSetFinancialMode } from '@/src/api/financialMode'
import { Card, Header, Screen, ScreenContent, Section, SwitchInput } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useSession } from '@/src/context/SessionContext'
import { LockDateSection } from './LockDateSection'

export function BookSettingsScreen() {
  const { t } = useTranslation('finance')
  return (
    <Screen header={<Header title={t('links.settings.title')} />}>
      <ScreenContent>
        <ModeSection />
        <LockDateSection />
      </ScreenContent>
    </Screen>
  )
}

function ModeSection() {
  const { t } = useTranslation('finance')
  const { financialMode, financialStartDate: startDate } = useSession().business
  const { requestConfirmation, showSuccess, showError } = useFeedback()
  const setFinancialMode = useSetFinancialMode()

  async function disableMode() {
    const isConfirmed = await requestConfirmation({
      title: t('mode.turnOffTitle'),
      message: t('mode.turnOffMessage'),
      confirmLabel: t('mode.turnOff'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    const onSuccess = () => showSuccess(t('modeOff.title'))
    setFinancialMode.mutate({ enabled: false }, { onSuccess, onError: showError })
  }

  return (
    <Section title={t('mode.section')}>
      <Card>
        <SwitchInput
          label={t('mode.label')}
          hint={financialMode ? t('mode.onHint', { startDate }) : t('mode.offHint')}
          value={financialMode}
          isDisabled={setFinancialMode.isPending}
          onChange={(isEnabled) => (isEnabled ? router.push('/books/edit/opening') : disableMode())}
        />
      </Card>
    </Section>
  )
}
