import { useMutation } from '@tanstack/react-query'
import { useShareWorksheet } from '@/src/components/exports/useShareWorksheet'
import { useFeedback } from '@/src/context/FeedbackContext'
import { buildFileName } from '@/src/utils/spreadsheets/fileFormats'

/** A mutation that shares a worksheet as an XLSX file of the same name. */
export function useShareWorkbook() {
  const shareWorksheet = useShareWorksheet()
  const { showError } = useFeedback()
  const format = 'xlsx'
  return useMutation({
    mutationFn: (worksheet) =>
      shareWorksheet(worksheet, { fileName: buildFileName([worksheet.name], format), format }),
    onError: (error) => showError(error),
  })
}
