import Joi from 'joi'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useOpeningBalances, useSetFinancialMode } from '@/src/api/financialMode'
import {
  Banner,
  Card,
  DateField,
  DetailSkeleton,
  EmptyState,
  FormScreen,
  Header,
  QueryFallback,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { goBack } from '@/src/utils/navigation'
import { rules } from '@/src/utils/validation'
import { buildConfirmedBalances, CONFIRMED_KEYS } from './openingEntry'
import { PosOpeningCard } from './PosOpeningCard'

const mapConfirmedKeys = (getValue) =>
  Object.fromEntries(CONFIRMED_KEYS.map((key) => [key, getValue(key)]))

const schema = Joi.object({
  startDate: rules.selection.required(),
  balancesByPosId: Joi.object().pattern(
    Joi.string(),
    Joi.object(mapConfirmedKeys(() => rules.signedMoney.default('0'))),
  ),
})

function buildDefaultValues(items, startDate) {
  const entries = items.map((item) => [item.posId, mapConfirmedKeys((key) => item.proposed[key])])
  return { startDate, balancesByPosId: Object.fromEntries(entries) }
}

export function OpeningScreen() {
  const { t } = useTranslation('finance')
  const { business } = useSession()
  const preview = useOpeningBalances()
  const header = <Header title={t('entry.openingTitle')} navigation="close" />

  if (preview.data && !business.financialMode)
    return <OpeningForm header={header} preview={preview.data} />
  return (
    <Screen header={header}>
      <ScreenContent>
        {business.financialMode ? (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('mode.turnedOn')}
            message={t('mode.onHint', { startDate: business.financialStartDate })}
            action={{ label: t('common:done'), onPress: goBack }}
          />
        ) : (
          <QueryFallback query={preview} skeleton={<DetailSkeleton />} />
        )}
      </ScreenContent>
    </Screen>
  )
}

function OpeningForm({ header, preview: { items, earliestStartDate } }) {
  const { t } = useTranslation('finance')
  const { showSuccess } = useFeedback()
  const today = useFormat().getToday()
  const setFinancialMode = useSetFinancialMode()
  const [expandedPosId, setExpandedPosId] = useState(items[0].posId)
  const defaultValues = useMemo(() => buildDefaultValues(items, today), [items, today])
  const { form, submit } = useApiForm({
    schema,
    defaultValues,
    async onSubmit({ startDate, balancesByPosId }) {
      const openingBalances = items.map((item) =>
        buildConfirmedBalances(item, balancesByPosId[item.posId]),
      )
      await setFinancialMode.mutateAsync({ enabled: true, startDate, openingBalances })
      showSuccess(t('mode.turnedOn'))
      goBack()
    },
  })
  // Stores keep trading while the form is open. Figures that the admin has not changed follow them.
  useEffect(
    () => form.reset(defaultValues, { keepDirtyValues: true, keepErrors: true }),
    [defaultValues, form],
  )

  return (
    <FormScreen form={form} submit={submit} submitLabel={t('opening.confirm')} header={header}>
      <Banner tone="info" title={t('opening.noticeTitle')} message={t('opening.notice')} />
      <Card>
        <DateField
          name="startDate"
          label={t('opening.startDate')}
          hint={t('opening.startDateHint')}
          minimumDate={earliestStartDate}
          maximumDate={today}
        />
      </Card>
      {items.map((item) => (
        <PosOpeningCard
          key={item.posId}
          item={item}
          isExpanded={item.posId === expandedPosId}
          onToggle={() => setExpandedPosId(item.posId === expandedPosId ? null : item.posId)}
        />
      ))}
    </FormScreen>
  )
}
