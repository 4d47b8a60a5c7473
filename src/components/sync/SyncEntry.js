import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Banner,
  Button,
  CARD_PADDING,
  Column,
  IconButton,
  ListRow,
  Row,
} from '@/src/components/common'
import { buildDraftRoute } from '@/src/components/documents/documentRoutes'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useOutbox } from '@/src/context/OutboxContext'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { useEntryRow } from './useEntryRow'

export function SyncEntry({ entry }) {
  const { t } = useTranslation('sync')
  const outbox = useOutbox()
  const { requestConfirmation } = useFeedback()
  const row = useEntryRow(entry)
  const { id, kind, payload, items, error, dependsOn } = entry
  const prerequisite = outbox.findItem(dependsOn)
  const openDraft = () => router.push(buildDraftRoute({ id, type: payload.content.type }))

  async function discardEntry() {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t(`discard.messages.${kind}`),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) items.forEach((item) => outbox.discard(item.id))
  }

  return (
    <>
      <Row gap="xs">
        <ListRow
          {...row}
          trailing={error ? undefined : null}
          onPress={kind === 'draft' ? openDraft : undefined}
          style={styles.row}
        />
        {!error && (
          <IconButton
            icon="trash-outline"
            size={20}
            color="textMuted"
            label={t('discard.named', { name: row.title })}
            onPress={discardEntry}
          />
        )}
      </Row>
      {prerequisite?.error && !error && (
        <Column style={styles.details}>
          <Banner tone="warning" message={t('blocked', { context: prerequisite.kind })} />
        </Column>
      )}
      {error && (
        <Column gap="sm" style={styles.details}>
          <Banner message={getErrorMessage(error)} />
          <Row gap="sm">
            <EntryButton label={t('discard.confirm')} onPress={discardEntry} />
            <EntryButton
              label={t('common:retry')}
              onPress={() => items.forEach((item) => outbox.retry(item.id))}
            />
          </Row>
        </Column>
      )}
    </>
  )
}

function EntryButton(props) {
  return <Button variant="secondary" isFlexible style={styles.button} {...props} />
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  details: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  button: { minHeight: MIN_TOUCH_SIZE },
})
