import { useTranslation } from 'react-i18next'
import { CaptionedProgressBar } from '@/src/components/common'

// With no row count to go by, the bar is half full at this many rows and never reaches the end.
const HALFWAY_ROW_COUNT = 1000

function getStage({ loadedCount, rowCount }) {
  if (loadedCount === 0) return 'starting'
  if (loadedCount === rowCount) return 'writing'
  return rowCount ? 'loadingOfTotal' : 'loading'
}

export function ExportProgress({ progress }) {
  const { t } = useTranslation('exports')
  const { loadedCount, rowCount } = progress
  const label = t(`progress.${getStage(progress)}`, progress)
  const fraction = loadedCount / (rowCount || loadedCount + HALFWAY_ROW_COUNT)
  return <CaptionedProgressBar fraction={fraction} label={label} />
}
