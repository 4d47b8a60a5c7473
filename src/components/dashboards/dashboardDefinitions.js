import { AgingChart, InventoryChart, RankingChart, RevenueWaterfallChart } from './BreakdownCharts'
import { CashChart, MarginChart, PeriodBarChart, SalesChart } from './PeriodCharts'

export const DEFAULT_DASHBOARD_NAME = 'sales-overview'

export const TONES_BY_GROUP = {
  sales: 'primary',
  stock: 'info',
  people: 'accent',
  money: 'warning',
}

/**
 * `heroKey` is the KPI above the chart, `cardKeys` are those under it, and `trendKey` is shown with
 * a sparkline. `ranking` gives the title of the last card, and the kind of record that its rows open.
 */
export const DASHBOARDS = {
  'sales-overview': {
    group: 'sales',
    icon: 'stats-chart-outline',
    Chart: SalesChart,
    heroKey: 'netRevenue',
    cardKeys: ['saleCount', 'averageSale'],
    trendKey: 'quantitySold',
    ranking: { titleKey: 'revenueByStore', rowKind: 'pos' },
  },
  revenue: {
    group: 'sales',
    icon: 'cash-outline',
    Chart: RevenueWaterfallChart,
    heroKey: 'netRevenue',
    cardKeys: ['discounts', 'returns'],
    trendKey: 'grossRevenue',
    ranking: { titleKey: 'revenueByStore', rowKind: 'pos' },
  },
  'profit-margins': {
    group: 'sales',
    icon: 'pie-chart-outline',
    Chart: MarginChart,
    heroKey: 'grossProfit',
    cardKeys: ['grossMarginPercent', 'cogs'],
    trendKey: 'netRevenue',
    ranking: { titleKey: 'profitByStore', rowKind: 'pos' },
  },
  'top-products': {
    group: 'sales',
    icon: 'pricetags-outline',
    Chart: RankingChart,
    heroKey: 'netRevenue',
    cardKeys: ['productCount', 'quantitySold'],
  },
  'top-customers': {
    group: 'sales',
    icon: 'heart-outline',
    Chart: RankingChart,
    heroKey: 'netRevenue',
    cardKeys: ['customerCount', 'averageSale'],
  },
  purchases: {
    group: 'stock',
    icon: 'bag-handle-outline',
    Chart: PeriodBarChart,
    heroKey: 'purchaseTotal',
    cardKeys: ['purchaseCount', 'supplierCount'],
    ranking: { titleKey: 'suppliers', rowKind: 'contact' },
  },
  'inventory-value': {
    group: 'stock',
    icon: 'cube-outline',
    Chart: InventoryChart,
    heroKey: 'inventoryValue',
    isBalance: true,
    cardKeys: ['lowStockCount', 'daysOfStock'],
    ranking: { titleKey: 'stock', rowKind: 'product' },
  },
  'agent-performance': {
    group: 'people',
    icon: 'navigate-outline',
    Chart: RankingChart,
    heroKey: 'netRevenue',
    cardKeys: ['saleCount', 'commission'],
  },
  attendance: {
    group: 'people',
    icon: 'time-outline',
    Chart: PeriodBarChart,
    heroKey: 'hoursWorked',
    cardKeys: ['clockedInCount', 'flaggedCount'],
    ranking: { titleKey: 'hours', rowKind: 'member' },
  },
  'receivables-payables': {
    group: 'money',
    icon: 'git-compare-outline',
    Chart: AgingChart,
    heroKey: 'receivables',
    isBalance: true,
    cardKeys: ['payables'],
    ranking: { titleKey: 'debtors', rowKind: 'contact' },
  },
  'cash-position': {
    group: 'money',
    icon: 'wallet-outline',
    Chart: CashChart,
    heroKey: 'cashBalance',
    isBalance: true,
    cardKeys: ['cashIn', 'cashOut'],
    ranking: { titleKey: 'cashByStore', rowKind: 'pos' },
  },
}
