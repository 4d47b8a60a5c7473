import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { getDocumentTitle, getSignedTotal } from './documentLabels'
import { buildDraftRoute } from './documentRoutes'
import { APPEARANCE_BY_TYPE, isStockType, TONES_BY_STATUS } from './documentTypes'

function openDocument(document) {
  router.push(document.isUnsynced ? buildDraftRoute(document) : `/documents/${document.id}`)
}

function hasMoneyValue({ type, status, total }) {
  return total !== null && type !== 'transfer' && !(status === 'draft' && isStockType(type))
}

/** `showsDate` replaces the time with the date, for a list without day headers. */
export function DocumentRow({ document, showsDate, onPress = openDocument }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const { formatDate, formatMoney, formatTime } = formatters
  const { type, status, number, lineSummary } = document
  const itemCount = t('itemCount', { count: lineSummary?.lineCount ?? 0 })
  const showsMoney = hasMoneyValue(document)
  const reference = number ?? (showsMoney && lineSummary ? itemCount : document.posName)
  const badge = document.isUnsynced
    ? { label: t('list.unsynced'), tone: 'warning', icon: 'cloud-upload-outline' }
    : { label: t(`codes:${status}`), tone: TONES_BY_STATUS[status] }

  return (
    <ListRow
      {...APPEARANCE_BY_TYPE[type]}
      title={getDocumentTitle(document, formatters)}
      subtitle={[t(`codes:${type}`), reference].filter(Boolean).join(' · ')}
      value={showsMoney ? formatMoney(getSignedTotal(document)) : itemCount}
      isValueStruck={status === 'cancelled'}
      caption={showsDate ? formatDate(document.date) : formatTime(document.recordedAt)}
      badge={status === 'posted' ? undefined : badge}
      onPress={() => onPress(document)}
    />
  )
}
