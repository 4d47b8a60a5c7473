import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'

export const rootDirectory = path.resolve(import.meta.dirname, '..')
export const serverDirectory = path.join(rootDirectory, 'server')

const envFile = path.join(rootDirectory, '.env')
if (existsSync(envFile)) process.loadEnvFile(envFile)

export const environment = {
  DATABASE_URL: 'postgresql://postgres@127.0.0.1:5432/tillstead',
  SECRET_KEY: 'development-only-4f1c9a7be2d84c06b35e71d0',
  // The end-to-end tests register many businesses from one address.
  RATE_LIMIT_PER_ADDRESS: '1000000',
  RATE_LIMIT_PER_ACCOUNT: '1000000',
  API_PORT: '8000',
  METRO_PORT: '8081',
  PREVIEW_PORT: '8082',
  EXPO_NO_TELEMETRY: '1',
  // The generated schema.d.ts would otherwise make Expo set up TypeScript.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  ...process.env,
}

export const apiUrl = `http://127.0.0.1:${environment.API_PORT}`

const pythonFile = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python'
export const pythonPath = path.join(serverDirectory, '.venv', pythonFile)

/** Runs the server's Python in server/ and returns its piped output. Exits if it fails. */
export function runPython(args, options) {
  if (!existsSync(pythonPath)) {
    console.error('server/.venv is missing. Run `poetry -C server install` first.')
    process.exit(1)
  }
  const defaults = { cwd: serverDirectory, env: environment, stdio: 'inherit', encoding: 'utf8' }
  const { status, stdout } = spawnSync(pythonPath, args, { ...defaults, ...options })
  if (status !== 0) process.exit(status ?? 1)
  return stdout
}
