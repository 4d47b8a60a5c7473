import { useTranslation } from 'react-i18next'
import { useMembers } from '@/src/api/members'
import { MAX_PAGE_SIZE } from '@/src/api/queries'
import { Avatar, PickerPill } from '@/src/components/common'

export function MemberFilter({ memberId, onSelect }) {
  const { t } = useTranslation('audit')
  const { data: members = [] } = useMembers({ limit: MAX_PAGE_SIZE })
  const options = [
    { value: undefined, label: t('everyone'), icon: 'people-outline' },
    ...members.map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      subtitle: t(`codes:${role}`),
      leading: <Avatar name={displayName} />,
    })),
  ]
  return (
    <PickerPill
      icon="person-outline"
      title={t('changedBy')}
      options={options}
      value={memberId}
      onSelect={onSelect}
    />
  )
}
