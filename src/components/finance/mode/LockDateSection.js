import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useUpdateBusiness } from '@/src/api/business'
import { DatePickerDialog, ListCard, ListRow, Section } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useColors } from '@/src/hooks/useTheme'
import { shiftDate } from '@/src/utils/dates'
import { getPreviousMonthEnd } from '../bookDates'

export function LockDateSection() {
  const { t } = useTranslation('finance')
  const colors = useColors()
  const { lockDate } = useSession().business
  const { formatDay, getToday } = useFormat()
  const { requestConfirmation, showSuccess, showError } = useFeedback()
  const { mutate: updateBusiness, isPending } = useUpdateBusiness()
  const picker = useDisclosure()
  const previousMonthEnd = getPreviousMonthEnd(getToday())
  const formatStatus = (date) => (date ? t('lock.locked', { date }) : t('lock.unlocked'))

  async function changeLockDate(date) {
    const change = date ? 'set' : 'remove'
    const isConfirmed = await requestConfirmation({
      title: t(`lock.${change}.title`, { date }),
      message: t(`lock.${change}.message`),
      confirmLabel: t(`lock.${change}.confirm`),
      isDestructive: !date,
    })
    if (!isConfirmed) return
    const onSuccess = () => showSuccess(formatStatus(date))
    updateBusiness({ lockDate: date }, { onSuccess, onError: showError })
  }

  return (
    <Section title={t('lock.title')}>
      <ListCard>
        <ListRow
          icon={lockDate ? 'lock-closed-outline' : 'lock-open-outline'}
          tone={lockDate ? 'success' : 'neutral'}
          title={formatStatus(lockDate)}
          subtitle={t(lockDate ? 'lock.lockedHint' : 'lock.unlockedHint')}
          trailing={isPending && <ActivityIndicator color={colors.primary} />}
        />
      </ListCard>
      <ListCard>
        {(!lockDate || lockDate < previousMonthEnd) && (
          <ListRow
            icon="checkmark-done-outline"
            title={t('lock.previousMonth')}
            subtitle={t('upTo', { day: formatDay(previousMonthEnd) })}
            isDisabled={isPending}
            onPress={() => changeLockDate(previousMonthEnd)}
          />
        )}
        <ListRow
          icon="calendar-outline"
          tone="info"
          title={t('lock.choose')}
          isDisabled={isPending}
          onPress={picker.open}
        />
        {lockDate && (
          <ListRow
            icon="lock-open-outline"
            tone="danger"
            title={t('lock.remove.action')}
            titleColor="danger"
            isDisabled={isPending}
            onPress={() => changeLockDate(null)}
          />
        )}
      </ListCard>
      {picker.isOpen && (
        <DatePickerDialog
          title={t('lock.title')}
          value={lockDate}
          maximumDate={shiftDate(getToday(), -1)}
          onSelect={changeLockDate}
          onClose={picker.close}
        />
      )}
    </Section>
  )
}
