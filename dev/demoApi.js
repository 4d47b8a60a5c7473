const { format, subDays } = require('date-fns')

// The logins that seed/records.py creates.
const DEMO_PASSWORD = 'harbor-demo'

async function fetchJson(url, options) {
  const response = await fetch(url, options)
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`)
  return response.json()
}

/** Signs in to the demo business of a running server. */
async function signInToDemo(role, apiUrl, password = DEMO_PASSWORD) {
  const login = await fetchJson(`${apiUrl}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: `${role}@example.com`, password }),
  })
  const getJson = (route) =>
    fetchJson(apiUrl + route, { headers: { Authorization: `Bearer ${login.token}` } })
  const getFirstId = async (route) => (await getJson(route)).items[0].id
  const placeholders = {
    from: () => format(subDays(new Date(), 29), 'yyyy-MM-dd'),
    weekFrom: () => format(subDays(new Date(), 6), 'yyyy-MM-dd'),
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

module.exports = { signInToDemo }
