// With E2E_USE_DEV=1 the tests use the servers of a running `npm run dev` and skip the export.
const usesDevelopmentServers = Boolean(process.env.E2E_USE_DEV)
const API_PORT = process.env.API_PORT ?? 8000
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 8082

module.exports = {
  usesDevelopmentServers,
  API_URL: `http://127.0.0.1:${usesDevelopmentServers ? API_PORT : 8790}`,
  PREVIEW_URL: usesDevelopmentServers
    ? `http://localhost:${PREVIEW_PORT}`
    : 'http://127.0.0.1:8791',
}
