import { useTranslation } from 'react-i18next'
import {
  Button,
  Card,
  ListCard,
  OptionRow,
  Screen,
  ScreenContent,
  Section,
  Text,
} from '@/src/components/common'
import { IMPORT_ENTITIES } from './importEntities'
import { buildTemplate } from './importWorksheets'
import { SheetIllustration } from './SheetIllustration'
import { StepAction } from './StepAction'
import { useShareWorkbook } from './useShareWorkbook'

export function FileStep({ flow, header }) {
  const { t } = useTranslation('imports')
  const footer = (
    <StepAction
      flow={flow}
      icon="folder-open-outline"
      label={t('file.choose')}
      onPress={flow.pickFile}
    />
  )
  return (
    <Screen header={header} footer={footer}>
      <ScreenContent>
        <Section title={t('file.entity')}>
          <ListCard>
            {Object.entries(IMPORT_ENTITIES).map(([entity, { icon, tone }]) => (
              <OptionRow
                key={entity}
                option={{
                  label: t(`entities.${entity}.name`),
                  subtitle: t(`entities.${entity}.description`),
                  icon,
                  tone,
                }}
                isSelected={entity === flow.request.entity}
                onPress={() => flow.updateRequest({ entity })}
              />
            ))}
          </ListCard>
        </Section>
        <Section title={t('file.sheet')} detail={t('file.limits')}>
          <TemplateCard entity={flow.request.entity} />
        </Section>
      </ScreenContent>
    </Screen>
  )
}

function TemplateCard({ entity }) {
  const { t } = useTranslation('imports')
  const shareWorkbook = useShareWorkbook()
  const template = buildTemplate(entity)
  return (
    <Card gap="md">
      <SheetIllustration
        headings={template.columns.map((column) => column.heading)}
        rows={t(`entities.${entity}.examples`, { returnObjects: true })}
      />
      <Text variant="caption" color="textMuted">
        {t(`entities.${entity}.hint`)}
      </Text>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('file.template')}
        isLoading={shareWorkbook.isPending}
        onPress={() => shareWorkbook.mutate(template)}
      />
    </Card>
  )
}
