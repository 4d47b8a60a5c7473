// Writes server/openapi.json and src/api/schema.d.ts. With --check, fails if either is stale.
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript'
import { rootDirectory, runPython } from './environment.mjs'

const PRINT_OPENAPI =
  'import json; from tillstead.main import app; print(json.dumps(app.openapi()))'

const openapi = JSON.parse(
  runPython(['-c', PRINT_OPENAPI], { stdio: ['ignore', 'pipe', 'inherit'] }),
)
const contentsByFile = {
  'server/openapi.json': `${JSON.stringify(openapi, null, 2)}\n`,
  'src/api/schema.d.ts':
    COMMENT_HEADER + astToString(await openapiTS(openapi, { defaultNonNullable: false })),
}

for (const [file, content] of Object.entries(contentsByFile)) {
  const filePath = path.join(rootDirectory, file)
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content)
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${file} is stale. Run \`npm run generate:api\`.`)
    process.exitCode = 1
  }
}
