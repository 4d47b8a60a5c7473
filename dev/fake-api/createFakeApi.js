import { FakeApiError } from './FakeApiError'
import { HANDLERS_BY_ROUTE, createState } from './routes'

// Literal segments take precedence over parameters, as on the server.
const ROUTES = Object.keys(HANDLERS_BY_ROUTE)
  .sort((left, right) => Number(left.includes('{')) - Number(right.includes('{')))
  .map((route) => ({
    route,
    pattern: new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
  }))

async function readBody(request) {
  const contentType = request.headers.get('Content-Type')
  if (contentType?.startsWith('multipart/')) return Object.fromEntries(await request.formData())
  return contentType === 'application/json' ? request.json() : undefined
}

/**
 * An in-memory stand-in for the server, for screen tests. It stores resources and answers reports
 * from recorded fixtures. It applies no business rules: a test arranges a refusal with `setHandler`.
 *
 * A handler takes `{ state, path, query, body }` and returns the reply's body.
 */
export function createFakeApi({ onExchange } = {}) {
  const state = createState()
  const handlers = { ...HANDLERS_BY_ROUTE }
  const requests = []

  async function fetch(request) {
    const url = new URL(request.url)
    const requestLine = `${request.method} ${url.pathname}`
    const { route, pattern } = ROUTES.find((candidate) => candidate.pattern.test(requestLine))
    const call = {
      route,
      path: { ...requestLine.match(pattern).groups },
      query: Object.fromEntries(url.searchParams),
      body: await readBody(request),
    }
    requests.push(call)
    try {
      const reply = await handlers[route]({ state, ...call })
      onExchange?.({ ...call, reply })
      return reply ? new Response(JSON.stringify(reply)) : new Response(null, { status: 204 })
    } catch (error) {
      // Any other error reaches the client as a lost connection.
      if (!(error instanceof FakeApiError)) throw error
      return new Response(JSON.stringify(error.body), { status: error.status })
    }
  }

  const listRequests = (route) => requests.filter((request) => request.route === route)

  return {
    fetch,
    state,
    listRequests,
    listBodies: (route) => listRequests(route).map((request) => request.body),
    getLastRequest: (route) => listRequests(route).at(-1),
    setHandler(route, handler) {
      handlers[route] = handler
    },
    refuseRoute(route, status, code, details) {
      handlers[route] = () => Promise.reject(new FakeApiError(status, code, details))
    },
    disconnectRoute(route) {
      handlers[route] = () => Promise.reject(new TypeError('Network request failed'))
    },
    restoreRoute(route) {
      handlers[route] = HANDLERS_BY_ROUTE[route]
    },
  }
}
