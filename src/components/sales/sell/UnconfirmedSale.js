import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useDocument } from '@/src/api/documents'
import { useQueueDraft } from '@/src/api/drafts'
import { EmptyState } from '@/src/components/common'
import { convertSaleToDraft } from '../state/cartDrafts'
import { useCartActions } from '../state/useCart'
import { useSale } from '../state/useSale'
import { useCompleteSale } from '../useSaleNavigation'

const POLL_INTERVAL_MS = 5000

/**
 * Replaces the product grid after a post that got no reply, until the server says whether it was
 * applied. Meanwhile the cart cannot be edited, because it may already be a posted sale.
 */
export function UnconfirmedSale() {
  const { t } = useTranslation('sales')
  const { cart, total } = useSale()
  const { recordPostState, clearCart } = useCartActions()
  const completeSale = useCompleteSale()
  const queueDraft = useQueueDraft()
  const query = useDocument(cart.id, { staleTime: 0, refetchInterval: POLL_INTERVAL_MS })
  const hasResponse = query.isFetchedAfterMount && (query.isSuccess || query.error?.status === 404)

  const applyOutcome = useEffectEvent(() => {
    if (query.data?.postedAt) {
      completeSale(query.data)
    } else {
      recordPostState({
        isPostUnconfirmed: false,
        refusal: { code: 'post_interrupted', details: {} },
      })
      router.push('/sale/cart')
    }
  })
  useEffect(() => {
    if (hasResponse) applyOutcome()
  }, [hasResponse])

  // Saving a posted sale's own content changes nothing. An unposted one becomes a draft.
  function startNewSale() {
    queueDraft(convertSaleToDraft({ cart, total }))
    clearCart()
  }

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('unconfirmed.title')}
      message={t('unconfirmed.message')}
      action={{
        label: t('unconfirmed.check'),
        isLoading: query.isFetching,
        isDisabled: query.isPaused,
        onPress: () => query.refetch(),
      }}
      secondaryAction={{ label: t('sell.title'), onPress: startNewSale }}
    />
  )
}
