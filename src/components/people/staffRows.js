import { normalizeSearchText } from '@/src/utils/search'

const STATUS_ORDER = ['in', 'off', 'inactive']

function getStatus(member, openRecord) {
  if (!member.active) return 'inactive'
  return openRecord ? 'in' : 'off'
}

/**
 * Adds `status`, `openRecord` and `reviewCount` to each member, and sorts those clocked in first.
 * A deactivated member is listed only until their balance is settled.
 */
export function buildStaffRows({ members, openRecords, reviewRecords }) {
  return members
    .filter((member) => member.active || Number(member.balance) !== 0)
    .map((member) => {
      const isOwnRecord = (record) => record.memberId === member.id
      const openRecord = openRecords.find(isOwnRecord)
      return {
        ...member,
        openRecord,
        status: getStatus(member, openRecord),
        reviewCount: reviewRecords.filter(isOwnRecord).length,
        searchText: normalizeSearchText(member.displayName),
      }
    })
    .sort((left, right) => STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status))
}
