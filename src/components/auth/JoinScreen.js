import Joi from 'joi'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAcceptInvite, usePreviewInvite } from '@/src/api/auth'
import { IntroCard } from '@/src/components/account/IntroCard'
import { RoleBadge } from '@/src/components/members/RoleBadge'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'
import { ACCOUNT_RULES, AccountFields } from './AccountFields'
import { CodeField } from './CodeField'
import { StepScreen } from './StepScreen'

const codeSchema = Joi.object({ code: rules.shortText.required() })
const accountSchema = Joi.object(ACCOUNT_RULES)

export function JoinScreen() {
  const [invite, setInvite] = useState(null)
  return invite ? <AccountStep invite={invite} /> : <CodeStep onInviteFound={setInvite} />
}

function CodeStep({ onInviteFound }) {
  const { t } = useTranslation('auth')
  const previewInvite = usePreviewInvite()
  const apiForm = useApiForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => onInviteFound({ ...(await previewInvite(code)), code }),
  })
  return (
    <StepScreen {...apiForm} title={t('join.title')} stepNumber={1} submitLabel={t('join.next')}>
      <IntroCard icon="ticket-outline" title={t('join.codeTitle')} message={t('join.codeMessage')}>
        <CodeField
          name="code"
          groupCount={3}
          label={t('join.code')}
          placeholder={t('join.codePlaceholder')}
          enterKeyHint="go"
          onSubmitEditing={apiForm.submit}
        />
      </IntroCard>
    </StepScreen>
  )
}

function AccountStep({ invite: { code, businessName, issuerName, role, posNames, email } }) {
  const { t } = useTranslation('auth')
  const acceptInvite = useAcceptInvite()
  const apiForm = useApiForm({
    schema: accountSchema,
    defaultValues: { displayName: '', email: email ?? '', password: '' },
    onSubmit: (account) => acceptInvite({ ...account, code }),
  })
  return (
    <StepScreen {...apiForm} title={t('join.title')} stepNumber={2} submitLabel={t('join.submit')}>
      <IntroCard
        icon="storefront-outline"
        title={businessName}
        message={t('join.invitation', { context: role, issuerName, stores: posNames.join(', ') })}
        badges={<RoleBadge role={role} />}
      />
      <AccountFields submit={apiForm.submit} />
    </StepScreen>
  )
}
