import { format, subDays } from 'date-fns'
import { environment } from './environment.mjs'

// The logins that seed/records.py creates.
const DEMO_PASSWORD = 'harbor-demo'
const apiUrl = `http://127.0.0.1:${environment.API_PORT}`

async function fetchJson(route, options) {
  const response = await fetch(apiUrl + route, options)
  if (!response.ok)
    throw new Error(`${route} returned ${response.status}: ${await response.text()}`)
  return response.json()
}

/** Signs in to the demo business of the running development server. */
export async function signInToDemo(role = 'admin') {
  const login = await fetchJson('/auth/login', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: `${role}@example.com`, password: DEMO_PASSWORD }),
  })
  const getJson = (route) =>
    fetchJson(route, { headers: { Authorization: `Bearer ${login.token}` } })
  const getFirstId = async (route) => (await getJson(route)).items[0].id
  const placeholders = {
    from: () => format(subDays(new Date(), 29), 'yyyy-MM-dd'),
    to: () => format(new Date(), 'yyyy-MM-dd'),
    posId: () => login.posUnits[0].id,
    warehouseId: () => login.posUnits[0].warehouseIds[0],
    agentId: () => getFirstId('/members?search=agent@'),
    customerId: () => getFirstId('/contacts?search=Lumen'),
    accountId: () => getFirstId('/accounts'),
  }

  async function fillPlaceholders(template) {
    let text = template
    for (const [placeholder, name] of template.matchAll(/{(\w+)}/g)) {
      text = text.replace(placeholder, await placeholders[name]())
    }
    return text
  }

  return { login, getJson, fillPlaceholders }
}
