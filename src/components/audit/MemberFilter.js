import { useTranslation } from 'react-i18next'
import { useMembers } from '@/src/api/members'
import { MAX_PAGE_SIZE } from '@/src/api/queries'
import { Avatar, HeaderPill, PickerSheet } from '@/src/components/common'
import { useDisclosure } from '@/src/hooks/useDisclosure'

export function MemberFilter({ memberId, onSelect }) {
  const { t } = useTranslation('audit')
  const { data: members = [] } = useMembers({ limit: MAX_PAGE_SIZE })
  const picker = useDisclosure()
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
    <>
      <HeaderPill
        icon="person-outline"
        label={options.find((option) => option.value === memberId).label}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <PickerSheet
          title={t('changedBy')}
          options={options}
          value={memberId}
          onSelect={onSelect}
          onClose={picker.close}
        />
      )}
    </>
  )
}
