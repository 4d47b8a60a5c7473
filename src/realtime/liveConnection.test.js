import { openFakeWebSocket } from '@/dev/services/fakeWebSocket'
import { openLiveConnection } from './liveConnection'

function openConnection() {
  jest.useFakeTimers()
  const options = {
    onChange: jest.fn(),
    onGap: jest.fn(),
    openWebSocket: jest.fn(openFakeWebSocket),
  }
  const closeConnection = openLiveConnection({
    apiUrl: 'https://api.example.com',
    token: 'secret',
    ...options,
  })
  const getSocket = () => options.openWebSocket.mock.results.at(-1).value
  const receiveEvent = (entity) => getSocket().onmessage({ data: JSON.stringify({ entity }) })
  return { ...options, closeConnection, getSocket, receiveEvent }
}

test('sends the token in the first message and not in the URL', () => {
  const socket = openConnection().getSocket()

  socket.onopen()

  expect(socket).toMatchObject({
    url: 'wss://api.example.com/events',
    sentMessages: ['{"token":"secret"}'],
  })
})

test('reports a burst of events as one batch', () => {
  const { onChange, receiveEvent } = openConnection()

  for (const entity of ['document', 'stock', 'document']) receiveEvent(entity)
  jest.advanceTimersByTime(1500)

  expect(onChange.mock.calls).toEqual([[['document', 'stock']]])
})

test('reports a gap once it has reconnected', () => {
  const { onGap, getSocket, receiveEvent } = openConnection()
  receiveEvent('ready')

  getSocket().onclose({ code: 1006 })
  jest.advanceTimersByTime(1000)
  receiveEvent('ready')

  expect(onGap).toHaveBeenCalledTimes(1)
})

test('does not reconnect with a revoked token', () => {
  const { openWebSocket, getSocket } = openConnection()

  getSocket().onclose({ code: 4401 })
  jest.advanceTimersByTime(60_000)

  expect(openWebSocket).toHaveBeenCalledTimes(1)
})

test('does not reconnect after it is closed', () => {
  const { openWebSocket, getSocket, closeConnection } = openConnection()
  getSocket().onclose({ code: 1006 })

  closeConnection()
  jest.advanceTimersByTime(60_000)

  expect(openWebSocket).toHaveBeenCalledTimes(1)
})
