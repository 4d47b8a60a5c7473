// Runs the server's Python with the development environment: `node dev/python.mjs -m pytest`.
import { runPython } from './environment.mjs'

runPython(process.argv.slice(2))
