/** Holds the requests and replies that pass through the fake API against server/openapi.json. */
import addFormats from 'ajv-formats'
import { Ajv2020 } from 'ajv/dist/2020'
import openapi from '@/server/openapi.json'

const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(openapi, 'openapi')
const violations = []

function findViolation(route, description, value) {
  const schema = description?.content?.['application/json']?.schema
  if (!schema || value === undefined) return undefined
  const validate = ajv.getSchema(`openapi${schema.$ref ?? schema.anyOf[0].$ref}`)
  return validate(value) ? undefined : `${route}: ${ajv.errorsText(validate.errors)}`
}

export function checkExchange({ route, body, reply }) {
  const [method, path] = route.split(' ')
  const { requestBody, responses } = openapi.paths[path][method.toLowerCase()]
  const success = responses[200] ?? responses[201]
  violations.push(findViolation(route, requestBody, body), findViolation(route, success, reply))
}

export function takeContractViolations() {
  return violations.splice(0).filter(Boolean)
}
