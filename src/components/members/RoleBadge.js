import { useTranslation } from 'react-i18next'
import { Badge } from '@/src/components/common'
import { ROLES } from './roles'

export function RoleBadge({ role }) {
  const { t } = useTranslation('codes')
  return <Badge label={t(role)} tone={ROLES[role].tone} />
}
