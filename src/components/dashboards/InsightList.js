import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListCard, ListRow } from '@/src/components/common'
import { buildReportRoute } from '@/src/components/reports/reportRoutes'
import { useFormat } from '@/src/context/SessionContext'
import { INSIGHTS } from './insightDefinitions'

const MAX_SUBJECT_LENGTH = 26

/** A title has two lines, and a long name must leave room for what is said about it. */
function truncateSubject(subject) {
  const characters = [...subject]
  if (characters.length <= MAX_SUBJECT_LENGTH) return subject
  return `${characters.slice(0, MAX_SUBJECT_LENGTH).join('').trim()}…`
}

/** Each finding opens the report of its evidence. */
export function InsightList({ insights, filters }) {
  const { t } = useTranslation('dashboards')
  const { formatMoney, formatPercent } = useFormat()
  if (insights.length === 0) return null

  function describeChange({ name, subject, amount, sharePercent }) {
    const direction = amount.startsWith('-') ? 'down' : 'up'
    const detailKey = Number(sharePercent) > 100 ? 'detailOverAll' : 'detail'
    return {
      icon: INSIGHTS[name].icon ?? `trending-${direction}`,
      tone: direction === 'up' ? 'success' : 'danger',
      title: t(`insights.${direction}.title`, { subject: truncateSubject(subject), context: name }),
      subtitle: t(`insights.${direction}.${detailKey}`, {
        amount: formatMoney(amount.replace('-', '')),
        share: formatPercent(sharePercent, 0),
      }),
    }
  }

  function describeFinding({ name, count, subject, amount }) {
    const { icon, tone } = INSIGHTS[name]
    const values = {
      count,
      subject: truncateSubject(subject),
      amount: amount && formatMoney(amount),
    }
    return {
      icon,
      tone,
      title: t(`insights.${name}.title`, values),
      subtitle: t(`insights.${name}.detail`, values),
    }
  }

  return (
    <ListCard>
      {insights.map((insight) => (
        <ListRow
          key={insight.name}
          {...(INSIGHTS[insight.name].isChange
            ? describeChange(insight)
            : describeFinding(insight))}
          onPress={() => router.push(buildReportRoute(insight.name, filters))}
        />
      ))}
    </ListCard>
  )
}
