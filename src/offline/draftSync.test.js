import { createFakeKeyValueStore } from '@/dev/services/fakeServices'
import { ApiError } from '@/src/api/ApiError'
import { deleteDraft, sendDraft, sendDraftOrCopy } from './draftSync'
import { getMemberStorage } from './memberStorage'

const NOT_FOUND = new ApiError({ status: 404, code: 'not_found' })

function createContext() {
  const api = {
    post: jest.fn().mockResolvedValue({ version: 1 }),
    put: jest.fn().mockResolvedValue({ version: 2 }),
    delete: jest.fn(),
  }
  return { api, storage: getMemberStorage(createFakeKeyValueStore(), 'member-1') }
}

const buildDraft = (note, version) => ({ id: 'draft', copyId: 'copy', version, content: { note } })
const listBodies = (request) => request.mock.calls.map(([, { body }]) => body)

test('updates a draft with the version of its own earlier save', async () => {
  const context = createContext()
  await sendDraft(context, buildDraft('first'))

  await sendDraft(context, buildDraft('second'))

  expect(listBodies(context.api.put)).toEqual([{ note: 'second', version: 1 }])
})

test('repeats a save whose reply was lost before it sends an edit', async () => {
  const context = createContext()
  context.api.post.mockRejectedValueOnce(new ApiError({ code: 'timeout' }))
  await expect(sendDraft(context, buildDraft('first'))).rejects.toThrow('timeout')

  await sendDraft(context, buildDraft('second'))

  expect(listBodies(context.api.put)).toEqual([{ note: 'second', version: 1 }])
})

test.each([
  ['changed', new ApiError({ status: 409, code: 'version_conflict' })],
  ['deleted', NOT_FOUND],
])('saves a copy of a draft that another phone has %s', async (_, error) => {
  const context = createContext()
  context.api.put.mockRejectedValue(error)

  await sendDraftOrCopy(context, buildDraft('mine', 1))

  expect(listBodies(context.api.post)).toEqual([{ id: 'copy', note: 'mine' }])
})

test('saves no copy of a draft that has been posted', async () => {
  const context = createContext()
  context.api.put.mockRejectedValue(new ApiError({ status: 409, code: 'document_not_draft' }))

  const result = sendDraftOrCopy(context, buildDraft('mine', 1))

  await expect(result).rejects.toThrow('document_not_draft')
})

test('deleting succeeds for a draft that never reached the server', async () => {
  const context = createContext()
  context.api.delete.mockRejectedValue(NOT_FOUND)

  await expect(deleteDraft(context, { id: 'draft' })).resolves.toBeUndefined()
})
