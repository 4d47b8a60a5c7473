import { useTranslation } from 'react-i18next'
import { useReconciliation } from '@/src/api/statements'
import {
  Banner,
  Button,
  EmptyState,
  Header,
  ListSkeleton,
  PosFilter,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { ReconciliationResult } from './ReconciliationResult'

export function ReconciliationScreen() {
  const { posId } = usePosFilter()
  // The key discards a result that belongs to another POS.
  return <Reconciliation key={posId} posId={posId} />
}

function Reconciliation({ posId }) {
  const { t } = useTranslation('audit')
  const isOnline = useIsOnline()
  const report = useReconciliation()

  const footer = (
    <>
      {report.isError && <Banner message={getErrorMessage(report.error)} />}
      <Button
        variant={report.isSuccess ? 'secondary' : 'primary'}
        label={t(isOnline ? `reconciliation.run.${report.status}` : 'reconciliation.offline')}
        isLoading={report.isPending}
        isDisabled={!isOnline}
        onPress={() => report.mutate({ posId })}
      />
    </>
  )
  return (
    <Screen
      header={<Header title={t('finance:links.reconciliation.title')} actions={<PosFilter />} />}
      footer={footer}
    >
      <ScreenContent>
        {(report.isIdle || report.isError) && (
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t('reconciliation.idleTitle')}
            message={t('reconciliation.idleMessage')}
          />
        )}
        {report.isPending && (
          <>
            <Banner tone="info" icon="hourglass" message={t('reconciliation.pending')} />
            <ListSkeleton />
          </>
        )}
        {report.isSuccess && (
          <ReconciliationResult table={report.data} startedAt={report.submittedAt} />
        )}
      </ScreenContent>
    </Screen>
  )
}
