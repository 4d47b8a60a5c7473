import { createFakeKeyValueStore } from '@/dev/services/fakeServices'
import { ApiError } from '@/src/api/ApiError'
import { postDraft } from './draftPosting'
import { sendDraft } from './draftSync'
import { getMemberStorage } from './memberStorage'

const DRAFT = { id: 'sale', content: { contactId: 'customer' } }
const REQUEST = { draft: DRAFT, expectedTotal: '10.00', isServerReachable: true }
const TIMEOUT = new ApiError({ code: 'timeout' })
const SHORTAGE = new ApiError({ status: 409, code: 'insufficient_stock' })

function createContext(queuedIds = []) {
  const items = new Map(queuedIds.map((id) => [id, { id }]))
  return {
    api: {
      post: jest.fn().mockResolvedValue({ version: 1 }),
      put: jest.fn().mockResolvedValue({ version: 2 }),
    },
    outbox: {
      findItem: (id) => items.get(id),
      enqueue: (item) => items.set(item.id, item),
      discard: (id) => items.delete(id),
      flush: () => items.clear(),
    },
    storage: getMemberStorage(createFakeKeyValueStore(), 'member-1'),
    generateId: () => 'copy',
    isOnline: true,
  }
}

const listPostRoutes = ({ api }) => api.post.mock.calls.map(([route]) => route)

test('posts a new draft in one request', async () => {
  const context = createContext()

  await postDraft(context, REQUEST)

  expect(listPostRoutes(context)).toEqual(['/documents/post'])
})

test.each([
  ['an older version', 'sale'],
  ['its customer', 'customer'],
])('saves first while %s is in the outbox', async (_, queuedId) => {
  const context = createContext([queuedId])

  await postDraft(context, REQUEST)

  expect(listPostRoutes(context)).toEqual(['/documents', '/documents/{id}/post'])
})

test('updates a draft that this phone has saved before it posts it', async () => {
  const context = createContext()
  await sendDraft(context, DRAFT)

  await postDraft(context, REQUEST)

  expect(context.api.put).toHaveBeenCalledTimes(1)
})

test('saves a new draft whose post is refused', async () => {
  const context = createContext()
  context.api.post.mockRejectedValueOnce(SHORTAGE)

  await expect(postDraft(context, REQUEST)).rejects.toBe(SHORTAGE)

  expect(listPostRoutes(context)).toEqual(['/documents/post', '/documents'])
})

test('reports the refusal when the save after it fails', async () => {
  const context = createContext()
  context.api.post.mockRejectedValueOnce(SHORTAGE).mockRejectedValueOnce(TIMEOUT)

  await expect(postDraft(context, REQUEST)).rejects.toBe(SHORTAGE)
})

test('repeats the same request when its reply is lost', async () => {
  const context = createContext()
  context.api.post.mockRejectedValueOnce(TIMEOUT)

  await postDraft(context, REQUEST)

  const [firstCall, secondCall] = context.api.post.mock.calls
  expect(secondCall).toEqual(firstCall)
})

test('keeps the outcome unknown when an unanswered post is tried again offline', async () => {
  const context = createContext()
  context.api.post.mockRejectedValue(TIMEOUT)
  await expect(postDraft(context, REQUEST)).rejects.toThrow('outcome_unknown')

  const result = postDraft({ ...context, isOnline: false }, REQUEST)

  await expect(result).rejects.toThrow('outcome_unknown')
})
