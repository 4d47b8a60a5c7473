const TITLES_BY_NAME = {
  revenue: 'Gross and net revenue',
  'profit-margins': 'Profit margins',
  'top-products': 'Top products',
  'top-customers': 'Top customers',
  purchases: 'Purchases',
  'inventory-value': 'Inventory value',
  'agent-performance': 'Agent performance',
  attendance: 'Attendance',
  'receivables-payables': 'Receivables and payables',
  'cash-position': 'Cash position',
}

const openSelector = ({ app }) => app.getText('Sales overview').click()

export const scenes = [
  { name: 'home', url: '/' },
  { name: 'home-empty', role: 'new', url: '/' },
  { name: 'dashboard-selector', url: '/', act: openSelector },
  ...Object.entries(TITLES_BY_NAME).map(([name, title]) => ({
    name: `dashboard-${name}`,
    url: '/',
    async act({ app }) {
      await openSelector({ app })
      await app.pressButton(title)
      await app.getButton('View report').waitFor()
    },
  })),
  { name: 'report', url: '/reports/top-products' },
  { name: 'insight-evidence', url: '/reports/product-change' },
]
