// Records replies from the demo business while `npm run dev` runs.
//
//   node dev/fake-api/recordFixtures.mjs                  every fixture again
//   node dev/fake-api/recordFixtures.mjs NAME 'REQUEST'   one new fixture
//
// A request may hold the placeholders of demoApi.js, such as {from}, {to} and {posId}.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { format, resolveConfig } from 'prettier'
import { signInToDemo } from '../demoApi.js'
import { apiUrl } from '../environment.mjs'

const fixtureDirectory = path.join(import.meta.dirname, 'fixtures')
const { getJson, fillPlaceholders } = await signInToDemo('admin', apiUrl)

async function recordFixture(file, request) {
  const reply = await getJson(await fillPlaceholders(request))
  const options = { ...(await resolveConfig(file)), filepath: file }
  writeFileSync(file, await format(JSON.stringify({ request, reply }), options))
}

const [name, request] = process.argv.slice(2)
if (name) {
  await recordFixture(path.join(fixtureDirectory, `${name}.json`), request)
} else {
  for (const fileName of readdirSync(fixtureDirectory)) {
    const file = path.join(fixtureDirectory, fileName)
    await recordFixture(file, JSON.parse(readFileSync(file, 'utf8')).request)
  }
}
