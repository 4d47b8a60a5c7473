import { useTranslation } from 'react-i18next'
import {
  Banner,
  Button,
  Card,
  DetailRow,
  ListCard,
  OptionRow,
  Section,
  Sheet,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { useStoredState } from '@/src/hooks/useStoredState'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { findById } from '@/src/utils/records'
import { buildFileName, FILE_FORMATS } from '@/src/utils/spreadsheets/fileFormats'
import { ExportProgress } from './ExportProgress'
import { useTableExport } from './useTableExport'

const MAX_CSV_ROW_COUNT = FILE_FORMATS.csv.maxRowCount
const APPEARANCE_BY_FORMAT = {
  xlsx: { icon: 'grid-outline', tone: 'success' },
  csv: { icon: 'code-slash-outline', tone: 'info' },
}

/** Asks for a file format, then shares the whole table of `route` as a file named after `title`. */
export function ExportSheet({ route, path, query = {}, title, onClose }) {
  const { t } = useTranslation('exports')
  const { showSuccess } = useFeedback()
  const isOnline = useIsOnline()
  const pos = findById(useSession().posUnits, query.posId)
  const [format, setFormat] = useStoredState('exportFormat', 'xlsx')
  const tableExport = useTableExport({ route, path, query, title })

  function selectFormat(value) {
    if (tableExport.isPending) return
    tableExport.reset()
    setFormat(value)
  }

  // The sheet stays open until then: iOS cannot present the share sheet from a closing modal.
  function confirmExport(rowCount) {
    if (rowCount === 0) return
    onClose()
    showSuccess(t('done', { count: rowCount }))
  }

  function startExport() {
    const fileName = buildFileName([title, pos?.name, query.from, query.to], format)
    tableExport.mutate({ fileName, format }, { onSuccess: confirmExport })
  }

  const canRetryAsCsv =
    format !== 'csv' && tableExport.error?.details?.maxRowCount < MAX_CSV_ROW_COUNT
  const errorAction = canRetryAsCsv && { label: t('useCsv'), onPress: () => selectFormat('csv') }
  const footer = (
    <>
      {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('offline')} />}
      {tableExport.isError && (
        <Banner message={getErrorMessage(tableExport.error)} action={errorAction} />
      )}
      {tableExport.data === 0 && <Banner tone="info" message={t('empty')} />}
      {tableExport.isPending && <ExportProgress progress={tableExport.progress} />}
      <Button
        icon="share-outline"
        label={t(`formats.${format}.action`)}
        isLoading={tableExport.isPending}
        isDisabled={!isOnline}
        onPress={startExport}
      />
    </>
  )

  return (
    <Sheet title={title} onClose={onClose} footer={footer} opensShareSheet>
      <ExportScope query={query} pos={pos} />
      <Section title={t('format')}>
        <ListCard>
          {Object.entries(FILE_FORMATS).map(([value, { maxRowCount }]) => (
            <OptionRow
              key={value}
              option={{
                label: t(`formats.${value}.title`),
                subtitle: t(`formats.${value}.subtitle`, { maxRowCount }),
                ...APPEARANCE_BY_FORMAT[value],
              }}
              isSelected={value === format}
              onPress={() => selectFormat(value)}
            />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  )
}

function ExportScope({ query, pos }) {
  const { t } = useTranslation('exports')
  const { formatDate, formatDateRange, getToday } = useFormat()
  return (
    <Card gap="sm">
      {query.from ? (
        <DetailRow label={t('common:dateRange.title')} value={formatDateRange(query)} />
      ) : (
        <DetailRow label={t('asOf')} value={formatDate(query.to ?? getToday())} />
      )}
      <DetailRow label={t('common:store')} value={pos?.name ?? t('common:allStores')} />
    </Card>
  )
}
