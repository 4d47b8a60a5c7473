import openapi from '@/server/openapi.json'
import { HANDLERS_BY_ROUTE } from './routes'

test('has exactly the routes of the OpenAPI file', () => {
  const serverRoutes = Object.entries(openapi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  )

  expect(Object.keys(HANDLERS_BY_ROUTE).sort()).toEqual(serverRoutes.sort())
})
