import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button, CaptionedProgressBar } from '@/src/components/common'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { getErrorMessage } from '@/src/utils/errorMessages'

const TICK_INTERVAL_MS = 100
const HALFWAY_TIME_MS = 1000
const UPLOAD_BYTES_PER_MS = 1000

/** A step's main button, below the progress or the failure of its request. */
export function StepAction({ flow, isDisabled, ...buttonProps }) {
  const { t } = useTranslation('imports')
  const isOnline = useIsOnline()
  const { file } = flow.request
  return (
    <>
      {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('offline')} />}
      {isOnline && flow.error && <Banner message={getErrorMessage(flow.error)} />}
      {flow.isPending && (
        <EstimatedProgress
          label={flow.isCommitting ? t('committing') : t('reading', { fileName: file.name })}
          halfwayTimeMs={HALFWAY_TIME_MS + file.size / UPLOAD_BYTES_PER_MS}
        />
      )}
      <Button isLoading={flow.isPending} isDisabled={isDisabled || !isOnline} {...buttonProps} />
    </>
  )
}

/** `fetch` reports no upload progress, so the bar follows the time and never reaches its end. */
function EstimatedProgress({ label, halfwayTimeMs }) {
  const [elapsedMs, setElapsedMs] = useState(0)
  useEffect(() => {
    const advanceTime = () => setElapsedMs((timeMs) => timeMs + TICK_INTERVAL_MS)
    const intervalId = setInterval(advanceTime, TICK_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [])
  return <CaptionedProgressBar fraction={elapsedMs / (elapsedMs + halfwayTimeMs)} label={label} />
}
