import agentPerformance from '../fixtures/dashboardAgentPerformance.json'
import attendance from '../fixtures/dashboardAttendance.json'
import cashPosition from '../fixtures/dashboardCashPosition.json'
import inventoryValue from '../fixtures/dashboardInventoryValue.json'
import profitMargins from '../fixtures/dashboardProfitMargins.json'
import purchases from '../fixtures/dashboardPurchases.json'
import receivablesPayables from '../fixtures/dashboardReceivablesPayables.json'
import revenue from '../fixtures/dashboardRevenue.json'
import salesOverview from '../fixtures/dashboardSalesOverview.json'
import topCustomers from '../fixtures/dashboardTopCustomers.json'
import topProducts from '../fixtures/dashboardTopProducts.json'
import salesOverviewReport from '../fixtures/reportSalesOverview.json'
import storeChangeReport from '../fixtures/reportStoreChange.json'
import topCustomersReport from '../fixtures/reportTopCustomers.json'

const DASHBOARD_FIXTURES = [
  salesOverview,
  revenue,
  profitMargins,
  topProducts,
  topCustomers,
  purchases,
  inventoryValue,
  agentPerformance,
  attendance,
  receivablesPayables,
  cashPosition,
]

export const initialState = {
  dashboards: Object.fromEntries(DASHBOARD_FIXTURES.map(({ reply }) => [reply.name, reply])),
  reports: {
    'sales-overview': salesOverviewReport.reply,
    'pos-change': storeChangeReport.reply,
    'top-customers': topCustomersReport.reply,
  },
}

export const handlers = {
  'GET /dashboards/{name}': ({ state, path, query }) => ({
    ...state.dashboards[path.name],
    startDate: query.from,
    endDate: query.to,
  }),
  // A report without a fixture has no rows.
  'GET /reports/{name}': ({ state, path }) =>
    state.reports[path.name] ?? { ...topCustomersReport.reply, rows: [] },
}
