import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { buildImportReply, buildImportRow, buildRowError } from '@/dev/fake-api/routes/spreadsheets'
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  setIsOnline,
  setSwitch,
} from '@/dev/testing/renderApp'

const ROUTE = 'POST /import/{entity}'

async function chooseFile(arrange, entity = 'customers') {
  const view = await renderApp(`/import?entity=${entity}`, { arrange })
  await pressButton('Choose an Excel file')
  return view
}

async function openReview(arrange) {
  const view = await chooseFile(arrange)
  await pressButton('Review the rows')
  return view
}

async function commitValidRows() {
  await setSwitch('Skip rows with errors', true)
  await pressButton('Import 1 customer')
}

const refuseLayout =
  (code, details, mapping = { name: 'A' }) =>
  ({ api }) =>
    api.refuseRoute(ROUTE, 422, code, { ...details, layout: { ...buildImportReply(), mapping } })

describe('choosing a file', () => {
  test('sends it as the chosen entity', async () => {
    const { api } = await renderApp('/import')

    await pressButton(/^Suppliers/)
    await pressButton('Choose an Excel file')

    expect(api.listRequests(ROUTE)[0].path).toEqual({ entity: 'suppliers' })
  })

  test('sends nothing when the picker is cancelled', async () => {
    const { api } = await chooseFile(({ services }) => (services.files.pickedFile = null))

    expect(api.listBodies(ROUTE)).toEqual([])
  })

  test('refuses a file over 5 MB without uploading it', async () => {
    const { api } = await chooseFile(({ services }) => (services.files.pickedFile.size = 5_242_881))

    expect(screen.getByText(/^This file is over 5 MB/)).toBeOnTheScreen()
    expect(api.listBodies(ROUTE)).toEqual([])
  })

  test('names the cause of a refusal', async () => {
    await chooseFile(({ api }) => api.refuseRoute(ROUTE, 422, 'encrypted_workbook'))

    expect(screen.getByText(/^This workbook has a password/)).toBeOnTheScreen()
  })

  test('shows progress during the upload', async () => {
    await chooseFile(({ api }) => api.setHandler(ROUTE, () => new Promise(() => {})))

    const name = 'Uploading and checking customers.xlsx…'
    expect(screen.getByRole('progressbar', { name })).toBeOnTheScreen()
  })

  test('is disabled while offline', async () => {
    const { services } = await renderApp('/import')

    await setIsOnline(services, false)

    expect(getButton('Choose an Excel file')).toBeDisabled()
  })

  test('offers the template of the chosen entity', async () => {
    const { services } = await renderApp('/import?entity=opening-stock')

    await pressButton('Get a template')
    await advanceTime(1000)

    expect(services.sharing.sharedItems).toMatchObject([{ name: 'opening-stock-template.xlsx' }])
  })

  test('redirects a manager to Home', async () => {
    const { getPathname } = await renderApp('/import', { role: 'manager' })

    expect(getPathname()).toBe('/')
  })
})

describe('mapping', () => {
  test('shows each proposed column with its samples', async () => {
    await chooseFile()

    expect(getButton('Phone: Tel.')).toHaveTextContent(/555 0161 · 555 0199/)
  })

  test('lists the unmapped columns', async () => {
    await chooseFile()

    expect(screen.getByText('Not imported: Mobile')).toBeOnTheScreen()
  })

  test('sends the column that the user chose', async () => {
    const { api } = await chooseFile()

    await pressButton('Phone: Tel.')
    await pressButton(/Mobile/)
    await pressButton('Review the rows')

    expect(api.listBodies(ROUTE)[1].mapping).toBe('{"name":"A","phone":"C"}')
  })

  test('asks for a new proposal for another sheet', async () => {
    const { api } = await chooseFile()

    await pressButton('Sheet: Customers')
    await pressButton('Archive')

    const { sheet, headerRow, mapping } = api.listBodies(ROUTE)[1]
    expect({ sheet, headerRow, mapping }).toEqual({ sheet: 'Archive' })
  })

  test('cannot be confirmed while a required column is missing', async () => {
    await chooseFile(refuseLayout('missing_required_column', {}, {}))

    expect(screen.getByText('Choose the column that holds the name.')).toBeOnTheScreen()
    expect(getButton('Review the rows')).toBeDisabled()
  })

  test('offers the other sheets when one has too many rows', async () => {
    await chooseFile(refuseLayout('too_many_rows', { maxRowCount: 5000 }))

    expect(screen.getByText(/^This sheet has more than 5,000 rows/)).toBeOnTheScreen()
    expect(getButton('Sheet: Customers')).toBeOnTheScreen()
  })

  test('sends the chosen warehouse without the POS of the default one', async () => {
    const { api } = await chooseFile(undefined, 'opening-stock')
    const pos = api.state.posUnits.at(-1)

    await pressButton(/^Stock goes to/)
    await pressButton(`${pos.name} · ${pos.warehouses[0].name}`)
    await pressButton('Review the rows')

    const { posId, warehouseId } = api.listBodies(ROUTE)[1]
    expect({ posId, warehouseId }).toEqual({ warehouseId: pos.warehouses[0].id })
  })
})

describe('review', () => {
  test('blocks the commit while errors are not skipped', async () => {
    await openReview()

    expect(screen.getByText('Row 4: the name is missing')).toBeOnTheScreen()
    expect(getButton('Import 1 customer')).toBeDisabled()
  })

  test('counts existing customers once they are to be updated', async () => {
    await openReview()

    await setSwitch('Update existing customers', true)

    expect(screen.getByText('Row 3 · Changes phone')).toBeOnTheScreen()
    expect(getButton('Import 2 customers')).toBeOnTheScreen()
  })

  test('checks the rows again after a missing tax rate is added', async () => {
    const errors = [buildRowError('taxRate', 'no_match', { value: '5,5%' })]
    const reply = { ...buildImportReply(), rows: [buildImportRow(2, 'error', { errors })] }
    const { api } = await openReview(({ api }) => api.setHandler(ROUTE, () => reply))

    await pressButton('Add it')
    await pressButton('Save')

    expect(api.listRequests('POST /tax-rates')[0].body.percent).toBe('5.5')
    expect(api.listBodies(ROUTE)).toHaveLength(3)
  })

  test('returns to the mapping on the system back action', async () => {
    await renderApp('/more')
    await pressButton(/^Import/)
    await pressButton('Choose an Excel file')
    await pressButton('Review the rows')

    await act(async () => router.back())

    expect(screen.getByText('Step 2 of 3 · customers.xlsx')).toBeOnTheScreen()
  })
})

describe('commit', () => {
  test('sends the reviewed sheet and mapping', async () => {
    const { api } = await openReview()

    await commitValidRows()

    expect(api.listBodies(ROUTE).at(-1)).toMatchObject({
      commit: 'true',
      skipErrors: 'true',
      sheet: 'Customers',
      mapping: '{"name":"A","phone":"B"}',
    })
  })

  test('repeats the same request after a lost reply', async () => {
    const { api } = await openReview()
    api.disconnectRoute(ROUTE)
    await commitValidRows()

    await pressButton('Import 1 customer')

    const [firstCommit, secondCommit] = api.listBodies(ROUTE).slice(2)
    expect(firstCommit.id).toBeDefined()
    expect(secondCommit).toEqual(firstCommit)
  })

  test('leads to the imported records', async () => {
    const { getPathname } = await openReview()
    await commitValidRows()

    await pressButton('View customers')

    expect(getPathname()).toBe('/contacts')
  })
})
