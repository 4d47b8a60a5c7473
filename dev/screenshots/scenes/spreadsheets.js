import { chooseFile } from '../../../e2e/support/files'
import { writeWorkbook } from '../../testing/workbooks'

const CUSTOMER_ROWS = [
  ['Trade customers'],
  [],
  ['Customer', 'Tel.', 'E-mail', 'Balance due', 'Notes'],
  ['Blue Door Bistro', '555 0161', 'bluedoor@example.com', 312.4],
  ['Dockside Kitchen', '555 0162', 'dockside@example.com', '$1,240.00', 'Pays monthly'],
  ['Fennel & Rye', '555 0163', 'fennel@example.com'],
  [null, '555 0164', 'orders@example.com'],
  ['Lighthouse Inn', '555 0165', 'lighthouse@example.com', 86],
  ['Saltmarsh Catering', '555 0166', 'saltmarsh@example.com'],
]

async function chooseCustomers({ app, page }) {
  const content = await writeWorkbook({ Customers: CUSTOMER_ROWS, Notes: [['Updated weekly']] })
  await chooseFile(page, app.getButton('Choose an Excel file'), 'customers.xlsx', content)
  await app.getText('Will be imported').waitFor()
}

export const scenes = [
  { name: 'import', url: '/import' },
  { name: 'import-mapping', url: '/import?entity=customers', act: chooseCustomers },
  {
    name: 'import-preview',
    url: '/import?entity=customers',
    async act({ app, page }) {
      await chooseCustomers({ app, page })
      await app.pressButton('Review the rows')
      await app.getButton('Skip rows with errors', 'switch').click()
    },
  },
  { name: 'export', url: '/export' },
  { name: 'export-reports', url: '/export', act: ({ app }) => app.pressTab('Reports') },
  { name: 'export-format', url: '/export', act: ({ app }) => app.getText('Sales').click() },
]
