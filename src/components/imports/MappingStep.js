import { useTranslation } from 'react-i18next'
import { Banner, ListCard, Screen, ScreenContent, Section, Text } from '@/src/components/common'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { assignColumn, listUnmappedGroups } from './mapping'
import { MappingRow } from './MappingRow'
import { getFieldNoun } from './rowDescriptions'
import { SourceCard } from './SourceCard'
import { StepAction } from './StepAction'

export function MappingStep({ flow, header }) {
  const { t } = useTranslation('imports')
  const { columns, fields, refusal, requiredGroups } = flow.preview
  const mapping = flow.request.mapping ?? flow.preview.mapping
  const unmappedGroups = listUnmappedGroups(requiredGroups, mapping)
  // A missing column is judged by the current mapping, so choosing one resolves it at once.
  const sheetRefusal = refusal?.code === 'missing_required_column' ? undefined : refusal
  const missingFields = unmappedGroups.flat()
  const fieldsBySection = {
    missing: missingFields,
    mapped: fields.filter((field) => field in mapping),
    optional: fields.filter((field) => !(field in mapping) && !missingFields.includes(field)),
  }
  const sections = Object.entries(fieldsBySection).filter(
    ([, sectionFields]) => sectionFields.length > 0 && columns.length > 0,
  )

  const footer = (
    <StepAction
      flow={flow}
      label={t('mapping.review')}
      isDisabled={Boolean(sheetRefusal) || unmappedGroups.length > 0}
      onPress={() => flow.reloadPreview({}, 'review')}
    />
  )
  return (
    <Screen header={header} footer={footer}>
      <ScreenContent>
        <MappingNotice refusal={sheetRefusal} unmappedGroup={unmappedGroups[0]} />
        <SourceCard flow={flow} hasBalances={'openingBalance' in mapping} />
        {sections.map(([section, sectionFields]) => (
          <Section key={section} title={t(`mapping.sections.${section}`)}>
            <ListCard>
              {sectionFields.map((field) => (
                <MappingRow
                  key={field}
                  field={field}
                  columns={columns}
                  letter={mapping[field] ?? null}
                  isMissing={section === 'missing'}
                  onSelect={(letter) =>
                    flow.updateRequest({ mapping: assignColumn(mapping, field, letter) })
                  }
                />
              ))}
            </ListCard>
            {section === 'mapped' && <UnusedColumns columns={columns} mapping={mapping} />}
          </Section>
        ))}
      </ScreenContent>
    </Screen>
  )
}

function MappingNotice({ refusal, unmappedGroup }) {
  const { t } = useTranslation('imports')
  if (refusal) return <Banner message={getErrorMessage(refusal)} />
  if (!unmappedGroup) return null
  const fields = unmappedGroup.map(getFieldNoun).join(t('mapping.alternativeSeparator'))
  return <Banner tone="warning" message={t('errors:missing_required_column', { fields })} />
}

function UnusedColumns({ columns, mapping }) {
  const { t } = useTranslation('imports')
  const headings = columns
    .filter(({ letter }) => !Object.values(mapping).includes(letter))
    .map((column) => column.heading ?? t('column', column))
  if (headings.length === 0) return null
  return (
    <Text variant="caption" color="textMuted" numberOfLines={3}>
      {t('mapping.unused', { headings: headings.join(', ') })}
    </Text>
  )
}
