import Joi from 'joi'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCreateInvite } from '@/src/api/invites'
import {
  Button,
  Card,
  EmailField,
  FormScreen,
  Header,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { useServices } from '@/src/context/ServicesContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { goBack } from '@/src/utils/navigation'
import { rules } from '@/src/utils/validation'
import { ACCESS_RULES, AccessFields } from './AccessFields'
import { InviteCode, ShareInviteButton } from './InviteCode'

const schema = Joi.object({ ...ACCESS_RULES, email: rules.email })

export function InviteScreen() {
  const [invite, setInvite] = useState(null)
  return invite ? <IssuedInvite invite={invite} /> : <InviteForm onIssued={setInvite} />
}

function InviteForm({ onIssued }) {
  const { t } = useTranslation('members')
  const { haptics } = useServices()
  const { posId } = useWorkingPos()
  const id = useGeneratedId()
  const createInvite = useCreateInvite()
  const apiForm = useApiForm({
    schema,
    defaultValues: { role: 'employee', posIds: [posId], email: '' },
    async onSubmit(values) {
      onIssued(await createInvite.mutateAsync({ id, ...values }))
      haptics.signalSuccess()
    },
  })
  return (
    <FormScreen
      {...apiForm}
      header={<Header title={t('invite.title')} />}
      submitLabel={t('invite.submit')}
    >
      <AccessFields />
      <Card>
        <EmailField
          name="email"
          label={t('invite.email')}
          placeholder={t('invite.emailPlaceholder')}
          hint={t('invite.emailHint')}
          autoComplete="off"
          isOptional
        />
      </Card>
    </FormScreen>
  )
}

function IssuedInvite({ invite }) {
  const { t } = useTranslation('members')
  const footer = (
    <>
      <ShareInviteButton invite={invite} />
      <Button variant="secondary" label={t('common:done')} onPress={goBack} />
    </>
  )
  return (
    <Screen header={<Header title={t('invite.title')} navigation="close" />} footer={footer}>
      <ScreenContent>
        <InviteCode invite={invite} />
      </ScreenContent>
    </Screen>
  )
}
