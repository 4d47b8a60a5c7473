import { i18n } from '@/src/locales/i18n'

const NAME_KEYS = ['name', 'displayName', 'fileName']

/** The app is the actor of a background job, and of the wages that a member's clock-out accrues. */
export function getActorName({ entity, memberId, after, names }) {
  const isAccrual = entity === 'compensation_entry' && after.createdBy === null
  return memberId && !isAccrual ? names[memberId] : i18n.t('appName')
}

function classifyAttendanceUpdate({ memberId, before, after }) {
  const isAutoClosed = (snapshot) => snapshot.flags.includes('auto_closed')
  if (isAutoClosed(after) && !before.clockOut) return 'auto_close'
  const isOwnRecord = memberId === after.memberId
  const wasOpen = !before.clockOut || isAutoClosed(before)
  const hasNewReason = before.correctionReason !== after.correctionReason
  return isOwnRecord && wasOpen && after.clockOut && !hasNewReason ? 'clock_out' : 'update'
}

/** Returns a more specific action for the updates that have a sentence of their own. */
function classifyUpdate(event) {
  const { entity, before, after } = event
  const hasChanged = (key) => before[key] !== after[key]
  if (entity === 'attendance_record') return classifyAttendanceUpdate(event)
  if (hasChanged('financialStartDate')) return after.financialStartDate ? 'enable' : 'disable'
  if (hasChanged('lockDate')) return after.lockDate ? 'lock' : 'unlock'
  if (hasChanged('active')) return after.active ? 'reactivate' : 'deactivate'
  return 'update'
}

/** Returns the sentence without its subject, such as "posted sale OT-S-000012". */
export function describeAction(event) {
  const { entity, entityId, names } = event
  const action = event.action === 'update' ? classifyUpdate(event) : event.action
  const snapshot = event.after ?? event.before ?? {}
  const options = {
    ns: 'audit',
    context: snapshot.type,
    replace: {
      name: NAME_KEYS.map((key) => snapshot[key]).find(Boolean) ?? names[entityId],
      product: names[snapshot.productId] ?? i18n.t('audit:deletedProduct'),
      member: names[snapshot.memberId],
      lockDate: snapshot.lockDate,
    },
  }
  const record = i18n.t([`records.${entity}`, 'records.unknown'], options)
  const keys = [
    `sentences.${entity}.${action}`,
    `sentences.default.${action}`,
    'sentences.default.update',
  ]
  return i18n.t(keys, { ...options, replace: { ...options.replace, record } })
}
