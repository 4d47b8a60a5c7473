import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePostStockCount, useStockCountPreview } from '@/src/api/stockCounts'
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  Header,
  KpiCard,
  ProgressBar,
  QueryFallback,
  Row,
  Screen,
  Text,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat } from '@/src/context/SessionContext'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { goBack } from '@/src/utils/navigation'
import { findById } from '@/src/utils/records'
import { useWarehouses } from '../useWarehouses'
import { buildCountReview } from './countReview'
import { CountSheet } from './CountSheet'
import { DifferenceRow } from './DifferenceRow'
import { UnitCostSheet } from './UnitCostSheet'
import { useStockCount } from './useStockCount'

export function CountReviewScreen() {
  const { t } = useTranslation('stock')
  const { showSuccess } = useFeedback()
  const { warehouseId } = useLocalSearchParams()
  const warehouse = findById(useWarehouses(), warehouseId)
  const count = useStockCount(warehouseId)
  const { entries, products } = count
  const [progress, setProgress] = useState(0)
  const posting = usePostStockCount(setProgress)
  const preview = useStockCountPreview({ warehouseId, entries }, { isPaused: posting.isPending })
  const review = buildCountReview(preview.data ?? [], entries)
  const [editedLine, setEditedLine] = useState(null)
  const hasLines = review.lines.length > 0

  function finishCount(replies) {
    const documentId = replies.find((reply) => reply.documentId)?.documentId
    const viewAction = documentId && {
      label: t('review.view'),
      onPress: () => router.push(`/documents/${documentId}`),
    }
    showSuccess(t(documentId ? 'review.posted' : 'review.finished'), viewAction)
    // Closes this screen and the count under it.
    if (router.canDismiss()) router.dismiss(2)
    count.clearEntries()
  }

  const footer = hasLines && (
    <ReviewFooter
      review={review}
      posting={posting}
      progress={progress}
      isOutdated={preview.isPlaceholderData}
      onAddCost={() => setEditedLine(review.uncostedLines[0])}
      onPost={() =>
        posting.mutate(
          { warehouseId, entries: review.differingEntries },
          { onSuccess: finishCount },
        )
      }
    />
  )
  const emptyState = (
    <EmptyState
      icon="barcode-outline"
      title={t('review.emptyTitle')}
      message={t('review.emptyMessage')}
      action={{ label: t('common:back'), onPress: goBack }}
    />
  )
  return (
    <Screen
      header={<Header title={t('review.title')} subtitle={warehouse?.label} />}
      footer={footer}
    >
      <CardList
        items={review.lines}
        header={
          hasLines && (
            <ReviewSummary review={review} uncountedCount={products.length - entries.length} />
          )
        }
        getKey={(line) => line.productId}
        getSectionTitle={(line) => t(`review.sections.${line.section}`)}
        renderRow={(line) => (
          <DifferenceRow
            line={line}
            product={findById(products, line.productId)}
            onPress={() => setEditedLine(line)}
          />
        )}
        emptyState={entries.length > 0 ? <QueryFallback query={preview} /> : emptyState}
      />
      {editedLine && (
        <LineSheet line={editedLine} count={count} onClose={() => setEditedLine(null)} />
      )}
    </Screen>
  )
}

function LineSheet({ line, count, onClose }) {
  const product = findById(count.products, line.productId)
  if (!product) return null
  if (!line.isOpening) return <CountSheet queue={[product]} count={count} onClose={onClose} />
  return <UnitCostSheet product={product} line={line} count={count} onClose={onClose} />
}

function ReviewSummary({ review: { differingEntries, lines, value }, uncountedCount }) {
  const { t } = useTranslation('stock')
  const { formatQuantity, formatSignedMoney } = useFormat()
  return (
    <>
      <Row align="stretch">
        <KpiCard
          label={t('review.differences')}
          value={formatQuantity(differingEntries.length)}
          caption={t('review.countedCount', { count: lines.length })}
        />
        <KpiCard
          label={t('review.value')}
          value={formatSignedMoney(value)}
          valueColor={value.lt(0) ? 'danger' : undefined}
          caption={t('levels.valueCaption')}
        />
      </Row>
      {uncountedCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('review.uncounted', { count: uncountedCount })}
        </Text>
      )}
    </>
  )
}

/** `isOutdated` is true while `review` still shows the count as it was before an edit. */
function ReviewFooter({ review, posting, progress, isOutdated, onAddCost, onPost }) {
  const { t } = useTranslation('stock')
  const { differingEntries, uncostedLines } = review
  const { error } = posting
  const shortage = error?.details.shortages?.[0]
  if (uncostedLines.length > 0) {
    const label = t('review.addCosts', { count: uncostedLines.length })
    return <Button label={label} onPress={onAddCost} />
  }
  return (
    <>
      {error && (
        <Banner
          title={t('review.notPosted')}
          message={
            shortage ? t('review.shortage', { name: shortage.productName }) : getErrorMessage(error)
          }
        />
      )}
      {posting.isPending && progress > 0 && (
        <ProgressBar fraction={progress} label={t('review.post')} />
      )}
      <Button
        isDisabled={isOutdated}
        label={t(differingEntries.length > 0 ? 'review.post' : 'review.finish')}
        isLoading={posting.isPending}
        onPress={onPost}
      />
    </>
  )
}
