import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { en } from './en'
import { i18n } from './i18n'

// The app never sends a request that gets one of these.
const PROGRAMMING_ERROR_CODES = ['body_too_deep', 'invalid_cursor', 'type_mismatch']

function readSources(directory, namePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'))
}

const findAll = (source, pattern) => [...source.matchAll(pattern)].map((match) => match[1])

/** Lists each key as ".namespace.path.name_", followed by its plural or context suffix. */
function listKeyPaths(entries, prefix = '') {
  return Object.entries(entries).flatMap(([name, value]) => [
    `${prefix}.${name}_`,
    ...(typeof value === 'string' ? [] : listKeyPaths(value, `${prefix}.${name}`)),
  ])
}

// A call may omit the namespace and a `keyPrefix`, so it is matched against the end of a path.
test('has each key that the source names', () => {
  const keyPaths = listKeyPaths(en).join('\n')
  const keys = readSources('src', /(?<!\.test)\.js$/).flatMap((source) =>
    findAll(source, /\bt\('([\w.:-]+)'/g),
  )

  const missingKeys = keys.filter((key) => !keyPaths.includes(`.${key.replace(':', '.')}_`))

  expect(missingKeys).toEqual([])
})

test('has a message for each error code that the server raises', () => {
  const codes = readSources('server/tillstead', /\.py$/).flatMap((source) =>
    findAll(source, /(?:Conflict|InvalidRequest|Unauthorized)Error\(\s*"(\w+)"/g),
  )

  const missingCodes = codes.filter(
    (code) => !i18n.exists([`errors:${code}`, `imports:causes.${code}`], { count: 2 }),
  )

  expect([...new Set(missingCodes)].sort()).toEqual(PROGRAMMING_ERROR_CODES)
})
