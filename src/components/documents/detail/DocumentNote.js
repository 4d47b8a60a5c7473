import { useTranslation } from 'react-i18next'
import { Card, Section, Text } from '@/src/components/common'

export function DocumentNote({ document: { note } }) {
  const { t } = useTranslation('documents')
  if (!note) return null
  return (
    <Section title={t('fields.note')}>
      <Card>
        <Text selectable>{note}</Text>
      </Card>
    </Section>
  )
}
