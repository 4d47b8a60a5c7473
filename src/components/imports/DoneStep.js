import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  Card,
  Column,
  DetailRow,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  Section,
  Text,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { IMPORT_ENTITIES } from './importEntities'
import { buildErrorList } from './importWorksheets'
import { useShareWorkbook } from './useShareWorkbook'

const COUNT_KEYS = ['createCount', 'updateCount', 'skipCount', 'errorCount']

export function DoneStep({ flow, header }) {
  const { t } = useTranslation('imports')
  const { formatQuantity } = useFormat()
  const { preview } = flow
  const { entity } = flow.request
  const count = preview.createCount + preview.updateCount
  const footer = (
    <Button
      label={t(`entities.${entity}.view`)}
      onPress={() => router.dismissTo(IMPORT_ENTITIES[entity].route)}
    />
  )
  return (
    <Screen header={header} footer={footer}>
      <ScreenContent>
        <Column gap="sm" align="center" style={styles.summary}>
          <IconCircle icon="checkmark" tone="success" size={72} />
          <Text role="heading" variant="hero" align="center">
            {t(`entities.${entity}.records`, { count })}
          </Text>
          <Text variant="detail" color="textMuted" align="center">
            {t(`entities.${entity}.done`)}
          </Text>
        </Column>
        <Card gap="sm">
          {COUNT_KEYS.filter((key) => preview[key] > 0).map((key) => (
            <DetailRow key={key} label={t(`done.${key}`)} value={formatQuantity(preview[key])} />
          ))}
        </Card>
        <NextSteps flow={flow} />
      </ScreenContent>
    </Screen>
  )
}

function NextSteps({ flow }) {
  const { t } = useTranslation('imports')
  const shareWorkbook = useShareWorkbook()
  const { entity } = flow.request

  function startImport(nextEntity) {
    flow.updateRequest({ entity: nextEntity })
    flow.openStep('file')
  }

  return (
    <Section title={t('done.next')}>
      <ListCard>
        {flow.preview.errorCount > 0 && (
          <ListRow
            icon="share-outline"
            tone="danger"
            title={t('done.errorList')}
            subtitle={t('done.errorListHint')}
            isDisabled={shareWorkbook.isPending}
            onPress={() => shareWorkbook.mutate(buildErrorList(entity, flow.preview))}
          />
        )}
        {entity === 'products' && (
          <ListRow
            icon="cube-outline"
            tone="success"
            title={t('entities.opening-stock.title')}
            subtitle={t('done.stockHint')}
            onPress={() => startImport('opening-stock')}
          />
        )}
        <ListRow
          icon="folder-open-outline"
          title={t('done.another')}
          onPress={() => startImport(entity)}
        />
      </ListCard>
    </Section>
  )
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.lg } })
