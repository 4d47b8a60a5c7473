import concurrently from 'concurrently'
import { networkInterfaces } from 'node:os'
import {
  environment,
  pythonPath,
  rootDirectory,
  runPython,
  serverDirectory,
} from './environment.mjs'

const { API_PORT, METRO_PORT, PREVIEW_PORT } = environment
const previewUrl = `http://localhost:${PREVIEW_PORT}`
const env = {
  ...environment,
  CORS_ORIGINS: JSON.stringify([previewUrl]),
  EXPO_PUBLIC_API_PORT: API_PORT,
  BROWSER: 'none',
}
const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)

const definePythonCommand = (name, module) => ({
  name,
  command: `"${pythonPath}" -m ${module}`,
  cwd: serverDirectory,
  env,
})
const defineExpoCommand = (name, options) => ({
  name,
  command: `expo start ${options}`,
  cwd: rootDirectory,
  env,
})

runPython(['../dev/prepare_database.py', '--seed'])
console.log(`
API       http://localhost:${API_PORT}
Phone     exp://${lanInterface?.address ?? 'localhost'}:${METRO_PORT}
Preview   ${previewUrl}
`)

const { result } = concurrently(
  [
    definePythonCommand(
      'api',
      `uvicorn tillstead.main:app --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir tillstead --no-access-log`,
    ),
    definePythonCommand('worker', 'celery --quiet -A tillstead.worker beat'),
    defineExpoCommand('metro', `--port ${METRO_PORT}`),
    defineExpoCommand('preview', `dev/preview --web --port ${PREVIEW_PORT}`),
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
)
result.catch(() => process.exit(1))
