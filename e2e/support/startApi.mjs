// Starts the API on the named database. Further arguments go to prepare_database.py.
import { environment, runPython } from '../../dev/environment.mjs'

const [apiUrl, previewUrl, databaseName, ...databaseOptions] = process.argv.slice(2)
const databaseUrl = new URL(environment.DATABASE_URL)
databaseUrl.pathname = databaseName

const env = {
  ...environment,
  DATABASE_URL: databaseUrl.href,
  CORS_ORIGINS: JSON.stringify([previewUrl]),
  PASSWORD_HASH_ROUNDS: '4',
}
runPython(['../dev/prepare_database.py', ...databaseOptions], { env })
runPython(
  ['-m', 'uvicorn', 'tillstead.main:app', '--port', new URL(apiUrl).port, '--log-level', 'warning'],
  { env },
)
