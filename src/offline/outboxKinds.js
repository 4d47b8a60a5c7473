import { deleteDraft, sendDraftOrCopy } from './draftSync'

function definePostKind(route, entities) {
  return { send: ({ api }, body) => api.post(route, { body }), entities }
}

/** How each kind of outbox item is sent, and the entities that it changes. */
export const OUTBOX_KINDS = {
  draft: { send: sendDraftOrCopy, entities: ['document'] },
  draftDeletion: { send: deleteDraft, entities: ['document'] },
  contact: definePostKind('/contacts', ['contact']),
  clockIn: definePostKind('/attendance/clock-in', ['attendance']),
  clockOut: definePostKind('/attendance/clock-out', ['attendance', 'compensation']),
  pings: definePostKind('/locations', []),
}
