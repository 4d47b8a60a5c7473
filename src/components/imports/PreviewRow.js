import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { describeRow, describeRowError, getRowName } from './rowDescriptions'

const APPEARANCE_BY_ACTION = {
  error: { icon: 'alert', tone: 'danger' },
  create: { icon: 'checkmark', tone: 'success', badgeTone: 'primary' },
  update: { icon: 'sync-outline', tone: 'info', badgeTone: 'info' },
  skip: { icon: 'remove', tone: 'neutral' },
}

/** One `error` of a row, or else what the import will do with the row. */
export function PreviewRow({ entity, columns, row, error }) {
  const { t } = useTranslation('imports')
  const { formatValue } = useFormat()
  const { icon, tone, badgeTone } = APPEARANCE_BY_ACTION[row.action]
  const texts = error
    ? describeRowError(row, error, columns)
    : { title: getRowName(row), subtitle: describeRow(row, entity, formatValue) }
  const badge = badgeTone && { label: t(`review.badges.${row.action}`), tone: badgeTone }
  return <ListRow accessible icon={icon} tone={tone} badge={badge} {...texts} />
}
