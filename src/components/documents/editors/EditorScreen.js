import { Redirect, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState, PendingScreen, StatusScreen } from '@/src/components/common'
import { HomeRedirect } from '@/src/components/navigation/HomeRedirect'
import { useSession } from '@/src/context/SessionContext'
import { useInitialDraft } from '../editing/useInitialDraft'
import { AdjustmentEditor } from './AdjustmentEditor'
import { BalanceAdjustmentEditor } from './BalanceAdjustmentEditor'
import { CashAdjustmentEditor } from './CashAdjustmentEditor'
import { ManufacturingEditor } from './ManufacturingEditor'
import { PaymentEditor } from './PaymentEditor'
import { PurchaseEditor } from './PurchaseEditor'
import { ReturnEditor } from './ReturnEditor'
import { TransferEditor } from './TransferEditor'

const EDITORS_BY_TYPE = {
  purchase: PurchaseEditor,
  sale_return: ReturnEditor,
  purchase_return: ReturnEditor,
  transfer: TransferEditor,
  adjustment: AdjustmentEditor,
  manufacturing: ManufacturingEditor,
  payment: PaymentEditor,
  balance_adjustment: BalanceAdjustmentEditor,
  cash_adjustment: CashAdjustmentEditor,
}

/** Edits a document of any type but `sale`. `useInitialDraft` lists the route's parameters. */
export function EditorScreen() {
  const { t } = useTranslation('documents')
  if (useSession().activePosUnits.length > 0) return <DraftEditor />
  return (
    <StatusScreen title={t('chooser.title')} navigation="close">
      <EmptyState
        icon="storefront-outline"
        title={t('editor.noStoreTitle')}
        message={t('editor.noStoreMessage')}
      />
    </StatusScreen>
  )
}

function DraftEditor() {
  const { t } = useTranslation()
  const { can } = useSession()
  const { draft, pendingQuery } = useInitialDraft(useLocalSearchParams())
  if (!draft)
    return <PendingScreen title={t('codes:draft')} navigation="close" query={pendingQuery} />
  if (draft.isPosted) return <Redirect href={`/documents/${draft.id}`} />

  const { type } = draft.content
  const Editor = EDITORS_BY_TYPE[type]
  const isPermitted = can('manage') || type === 'payment'
  return Editor && isPermitted ? <Editor draft={draft} /> : <HomeRedirect />
}
