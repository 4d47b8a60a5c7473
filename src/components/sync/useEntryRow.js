import { useTranslation } from 'react-i18next'
import { useStoredContacts } from '@/src/api/catalog'
import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'
import { useFormat } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'

const APPEARANCE_BY_KIND = {
  draftDeletion: { icon: 'trash-outline', tone: 'neutral' },
  contact: { icon: 'person-add-outline', tone: 'accent' },
  clockIn: { icon: 'log-in-outline', tone: 'success' },
  clockOut: { icon: 'log-out-outline', tone: 'warning' },
  pings: { icon: 'navigate-outline', tone: 'info' },
}

/** The `ListRow` props that describe an entry of `listSyncEntries`. */
export function useEntryRow({ kind, payload, createdAt, items }) {
  const { t } = useTranslation('sync')
  const { formatDateTime } = useFormat()
  const contacts = useStoredContacts()

  function listDetails() {
    switch (kind) {
      case 'draft': {
        const { contactId, lines = [] } = payload.content
        const lineCount = lines.length > 0 && t('documents:itemCount', { count: lines.length })
        return [findById(contacts, contactId)?.name, lineCount]
      }
      case 'contact':
        return [payload.name]
      case 'pings':
        return [t('pingCount', { count: items.flatMap((item) => item.payload.pings).length })]
      default:
        return []
    }
  }

  const subtitle = [...listDetails(), formatDateTime(createdAt)].filter(Boolean).join(' · ')
  if (kind !== 'draft') {
    const title = t(`kinds.${kind}`, { context: payload.type })
    return { ...APPEARANCE_BY_KIND[kind], title, subtitle }
  }
  const { type } = payload.content
  const title = t('kinds.draft', { type: t(`codes:${type}`) })
  return { ...APPEARANCE_BY_TYPE[type], title, subtitle }
}
