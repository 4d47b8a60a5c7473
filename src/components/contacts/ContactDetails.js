import { useTranslation } from 'react-i18next'
import { Card, DetailRow, ScreenContent } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useAgentOptions } from './useAgentOptions'

const FIELDS = ['name', 'phone', 'email', 'taxNumber']

export function ContactDetails({ contact, header }) {
  const { t } = useTranslation('contacts')
  const { formatValue } = useFormat()
  const agent = useAgentOptions(contact).find(({ value }) => value === contact.agentId)
  return (
    <ScreenContent>
      {header}
      <Card gap="md">
        {FIELDS.map((field) => (
          <DetailRow
            key={field}
            label={t(`fields.${field}`)}
            value={formatValue(contact[field], 'text')}
          />
        ))}
        {agent && <DetailRow label={t('codes:agent')} value={agent.label} />}
      </Card>
    </ScreenContent>
  )
}
