import Joi from 'joi'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  FieldError,
  Icon,
  ListCard,
  ListRow,
  Section,
  useFieldBinding,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { ROLES } from './roles'

export const ACCESS_RULES = {
  role: Joi.string(),
  posIds: Joi.array().when('role', { not: 'admin', then: Joi.array().min(1) }),
}

const CHOICE_ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
}

/** The fields of `ACCESS_RULES`. An admin has every POS, so that role hides the POS list. */
export function AccessFields({ onRoleChange }) {
  const role = useWatch({ name: 'role' })
  return (
    <>
      <RoleField onRoleChange={onRoleChange} />
      {role !== 'admin' && <PosUnitsField />}
    </>
  )
}

function RoleField({ onRoleChange }) {
  const { t } = useTranslation('members')
  const { value, onChange } = useFieldBinding('role')

  function selectRole(role) {
    if (role === value) return
    onChange(role)
    onRoleChange?.(role)
  }

  return (
    <Section title={t('role')}>
      <ListCard>
        {Object.entries(ROLES).map(([role, { icon, tone }]) => (
          <ChoiceRow
            key={role}
            type="radio"
            icon={icon}
            tone={tone}
            title={t(`codes:${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
            isChecked={role === value}
            onPress={() => selectRole(role)}
          />
        ))}
      </ListCard>
    </Section>
  )
}

function PosUnitsField() {
  const { t } = useTranslation('members')
  const { value: posIds, onChange, error } = useFieldBinding('posIds')
  const posUnits = useSession().posUnits.filter((pos) => pos.active || posIds.includes(pos.id))
  const defaultPosId = posIds.length > 1 ? posIds[0] : null

  function togglePos(posId) {
    onChange(posIds.includes(posId) ? posIds.filter((id) => id !== posId) : [...posIds, posId])
  }

  return (
    <Section title={t('stores')}>
      <FieldError message={error && t('errors:member_pos_required')} />
      <ListCard>
        {posUnits.map((pos) => (
          <ChoiceRow
            key={pos.id}
            type="checkbox"
            title={pos.name}
            subtitle={pos.active ? null : t('common:inactive')}
            badge={pos.id === defaultPosId ? { label: t('defaultStore') } : null}
            isChecked={posIds.includes(pos.id)}
            onPress={() => togglePos(pos.id)}
          />
        ))}
      </ListCard>
    </Section>
  )
}

function ChoiceRow({ type, isChecked, ...row }) {
  const icon = CHOICE_ICONS[type][isChecked ? 'checked' : 'unchecked']
  return (
    <ListRow
      role={type}
      aria-label={row.title}
      aria-checked={isChecked}
      accessibilityHint={row.subtitle}
      trailing={<Icon name={icon} size={24} color={isChecked ? 'primary' : 'textMuted'} />}
      {...row}
    />
  )
}
