import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useAgents } from '@/src/api/members'
import {
  Avatar,
  DatePickerDialog,
  FormSheet,
  ListSkeleton,
  PickerSheet,
  QueryFallback,
  TextField,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { shiftDate } from '@/src/utils/dates'
import { rules } from '@/src/utils/validation'
import { useCartActions } from '../state/useCart'

const noteSchema = Joi.object({ note: rules.longText })

export function AgentSheet({ sale: { cart }, onClose }) {
  const { t } = useTranslation('sales')
  const { changeCart } = useCartActions()
  const agents = useAgents()
  const noneOption = { value: null, label: t('fields.noAgent'), icon: 'remove', tone: 'neutral' }
  const options = (agents.data ?? []).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} />,
  }))
  return (
    <PickerSheet
      title={t('fields.chooseAgent')}
      options={[noneOption, ...options]}
      value={cart.agentId}
      footer={
        !agents.data && <QueryFallback query={agents} skeleton={<ListSkeleton rowCount={2} />} />
      }
      onSelect={(agentId) => changeCart({ agentId })}
      onClose={onClose}
    />
  )
}

export function DateSheet({ sale: { cart }, onClose }) {
  const { t } = useTranslation('sales')
  const { changeCart } = useCartActions()
  const { lockDate } = useSession().business
  const today = useFormat().getToday()
  return (
    <DatePickerDialog
      title={t('fields.date')}
      value={cart.date}
      minimumDate={lockDate && shiftDate(lockDate, 1)}
      maximumDate={today}
      onSelect={(date) => changeCart({ date: date === today ? null : date })}
      onClose={onClose}
    />
  )
}

export function NoteSheet({ sale: { cart }, onClose }) {
  const { t } = useTranslation('sales')
  const { changeCart } = useCartActions()
  const apiForm = useApiForm({
    schema: noteSchema,
    defaultValues: { note: cart.note ?? '' },
    onSubmit(values) {
      changeCart(values)
      onClose()
    },
  })
  return (
    <FormSheet {...apiForm} title={t('fields.addNote')} onClose={onClose}>
      <TextField
        name="note"
        label={t('fields.note')}
        hint={t('fields.noteHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  )
}
