import { createFakeKeyValueStore } from '@/dev/services/fakeServices'
import { ApiError } from '@/src/api/ApiError'
import { getMemberStorage } from './memberStorage'
import { createOutbox } from './outbox'

const NETWORK_ERROR = new ApiError({ code: 'network_error' })
const REFUSAL = new ApiError({ status: 422, code: 'validation_error' })

/** An outbox with the items `first` and `second`. */
function arrangeOutbox({ dependsOn, onSynced } = {}) {
  const post = jest.fn()
  const storage = getMemberStorage(createFakeKeyValueStore(), 'member-1')
  const outbox = createOutbox({ api: { post }, storage, onSynced })
  outbox.enqueue({ id: 'first', kind: 'contact', payload: 'first' })
  outbox.enqueue({ id: 'second', kind: 'contact', payload: 'second', dependsOn })
  return {
    outbox,
    post,
    listSentBodies: () => post.mock.calls.map(([, { body }]) => body),
    listQueuedIds: () => outbox.listItems().map(({ id }) => id),
  }
}

test('sends each item once and in order when flushes overlap', async () => {
  const { outbox, listSentBodies, listQueuedIds } = arrangeOutbox()

  await Promise.all([outbox.flush(), outbox.flush()])

  expect(listSentBodies()).toEqual(['first', 'second'])
  expect(listQueuedIds()).toEqual([])
})

test.each([
  ['no reply', NETWORK_ERROR],
  ['an expired token', new ApiError({ status: 401, code: 'invalid_token' })],
  ['an outage', new ApiError({ status: 503, code: 'database_unavailable' })],
])('keeps the order and sends again after %s', async (_, error) => {
  const { outbox, post, listSentBodies } = arrangeOutbox()
  post.mockRejectedValueOnce(error)

  await outbox.flush()
  await outbox.flush()

  expect(listSentBodies()).toEqual(['first', 'first', 'second'])
})

test('keeps a refused item with its error and sends the next', async () => {
  const { outbox, post } = arrangeOutbox()
  post.mockRejectedValueOnce(REFUSAL)

  await outbox.flush()

  expect(outbox.listItems()).toMatchObject([{ id: 'first', error: { code: 'validation_error' } }])
})

test('does not send an item that depends on a refused one', async () => {
  const { outbox, post, listSentBodies } = arrangeOutbox({ dependsOn: 'first' })
  post.mockRejectedValueOnce(REFUSAL)

  await outbox.flush()

  expect(listSentBodies()).toEqual(['first'])
})

test('retry sends a refused item and its dependent', async () => {
  const { outbox, post, listQueuedIds } = arrangeOutbox({ dependsOn: 'first' })
  post.mockRejectedValueOnce(REFUSAL)
  await outbox.flush()

  await outbox.retry('first')

  expect(listQueuedIds()).toEqual([])
})

test('skips an item that gets 500 three times', async () => {
  const { outbox, post, listQueuedIds } = arrangeOutbox()
  post.mockImplementation(async (_, { body }) => {
    if (body === 'first') throw new ApiError({ status: 500, code: 'server_error' })
  })

  await Promise.all([outbox.flush(), outbox.flush(), outbox.flush()])

  expect(listQueuedIds()).toEqual(['first'])
})

test('also sends the new version of an item that was replaced in flight', async () => {
  const { outbox, post, listSentBodies } = arrangeOutbox()
  post.mockImplementationOnce(() =>
    outbox.enqueue({ id: 'first', kind: 'contact', payload: 'edited' }),
  )

  await outbox.flush()

  expect(listSentBodies()).toEqual(['first', 'edited', 'second'])
})

test('is not blocked by a refetch that never ends', async () => {
  jest.useFakeTimers()
  const { outbox, listQueuedIds } = arrangeOutbox({ onSynced: () => new Promise(() => {}) })

  outbox.flush()
  await jest.advanceTimersByTimeAsync(10_000)

  expect(listQueuedIds()).toEqual([])
})
