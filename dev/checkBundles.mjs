// Fails if a phone bundle from `expo export --source-maps` holds a file from dev/.
import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { rootDirectory } from './environment.mjs'

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(rootDirectory, 'dist/_expo/static/js', platform)
  const mapFile = readdirSync(bundleDirectory).find((file) => file.endsWith('.map'))
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, mapFile), 'utf8'))
  assert(sources.includes('/src/AppRoot.js'), `${mapFile} does not list /src/AppRoot.js`)
  const devSources = sources.filter((source) => source.startsWith('/dev/'))
  assert.deepEqual(devSources, [], `the ${platform} bundle holds ${devSources}`)
  console.log(`${platform}: ${sources.length} modules, none from dev/`)
}
