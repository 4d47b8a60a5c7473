import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { fetchLatestStatementLines } from '@/src/api/contacts'
import { Button } from '@/src/components/common'
import { useApi } from '@/src/context/AuthContext'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { buildStatementHtml } from './statementHtml'

export function ShareStatementButton({ contact }) {
  const { t } = useTranslation('contacts')
  const api = useApi()
  const { printing, sharing } = useServices()
  const { showError } = useFeedback()
  const { business, posUnits } = useSession()
  const formatters = useFormat()

  async function shareStatement() {
    const lines = await fetchLatestStatementLines(api, contact.id)
    const posNames = posUnits
      .filter(({ id }) => lines.some((line) => line.posId === id))
      .map((pos) => pos.name)
    const statement = { contact, lines, businessName: business.name, posNames }
    const html = buildStatementHtml(statement, formatters)
    const title = t('statement.pdf.fileName', { date: formatters.getToday() })
    await sharing.shareFile(await printing.createPdf({ html, title }))
  }

  const share = useMutation({
    mutationFn: shareStatement,
    onError: () => showError({ code: 'statement_failed' }),
  })
  return (
    <Button
      variant="link"
      icon="share-outline"
      label={t('statement.share')}
      isLoading={share.isPending}
      onPress={() => share.mutate()}
    />
  )
}
