import Joi from 'joi'
import { useEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useUpdateMember } from '@/src/api/members'
import { Card, FormScreen, Section, SwitchField } from '@/src/components/common'
import { hasPermission } from '@/src/config/permissions'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { goBack } from '@/src/utils/navigation'
import { ACCESS_RULES, AccessFields } from './AccessFields'
import { MemberActions } from './MemberActions'
import { MemberCard } from './MemberCard'
import { ROLES } from './roles'

const schema = Joi.object({
  ...ACCESS_RULES,
  canOverridePrice: Joi.boolean(),
  trackLocation: Joi.boolean(),
})

export function MemberForm({ member, header }) {
  const { t } = useTranslation('members')
  const { requestConfirmation, showSuccess } = useFeedback()
  const isSelf = member.id === useSession().member.id
  const updateMember = useUpdateMember(member.id)
  const { role, posIds, canOverridePrice, trackLocation } = member
  const { form, submit } = useApiForm({
    schema,
    defaultValues: { role, posIds, canOverridePrice, trackLocation },
    async onSubmit(values) {
      await updateMember.mutateAsync(values)
      showSuccess(t('editor.saved'))
      goBack()
    },
  })

  // The form can open on cached data. Saving it must not restore access that was since removed.
  useEffect(() => {
    form.reset({ role, posIds, canOverridePrice, trackLocation }, { keepDirtyValues: true })
  }, [form, role, posIds, canOverridePrice, trackLocation])

  function applyRoleRights(newRole) {
    const savedRights = { canOverridePrice, trackLocation }
    const rights = newRole === role ? savedRights : ROLES[newRole].defaultRights
    for (const [name, value] of Object.entries(rights))
      form.setValue(name, value, { shouldDirty: true })
  }

  async function confirmAndSubmit() {
    const isSelfDemotion = isSelf && form.getValues('role') !== 'admin'
    const confirmation = {
      ...t('editor.selfDemotion', { returnObjects: true }),
      isDestructive: true,
    }
    if (!isSelfDemotion || (await requestConfirmation(confirmation))) await submit()
  }

  return (
    <FormScreen form={form} submit={confirmAndSubmit} header={header}>
      <MemberCard member={member} />
      <AccessFields onRoleChange={applyRoleRights} />
      <RightsFields />
      <MemberActions member={member} />
    </FormScreen>
  )
}

function RightsFields() {
  const { t } = useTranslation('members')
  const role = useWatch({ name: 'role' })
  return (
    <Section title={t('editor.rights')}>
      <Card gap="md">
        {hasPermission(role, 'sell') && (
          <SwitchField
            name="canOverridePrice"
            label={t('editor.canOverridePrice')}
            hint={t('editor.canOverridePriceHint')}
          />
        )}
        <SwitchField
          name="trackLocation"
          label={t('editor.trackLocation')}
          hint={t('editor.trackLocationHint')}
        />
      </Card>
    </Section>
  )
}
