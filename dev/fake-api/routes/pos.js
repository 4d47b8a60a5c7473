import posDay from '../fixtures/posDay.json'
import warehouseSummaries from '../fixtures/posWarehouses.json'
import { buildPage, getRecord } from '../resources'

export const initialState = {}

const listWarehouses = (state) => state.posUnits.flatMap((pos) => pos.warehouses)
const getPos = ({ state, path }) => getRecord(state.posUnits, path.id)
const getWarehouse = ({ state, path }) => getRecord(listWarehouses(state), path.id)

function addWarehouse(pos, fields) {
  const warehouse = { id: crypto.randomUUID(), posId: pos.id, active: true, ...fields }
  pos.warehouses.push(warehouse)
  pos.warehouseIds.push(warehouse.id)
  return warehouse
}

export const handlers = {
  'GET /pos': ({ state }) => buildPage(state.posUnits),
  'POST /pos'({ state, body }) {
    const pos = { ...body, code: body.code ?? 'ST', active: true, warehouses: [], warehouseIds: [] }
    addWarehouse(pos, { name: 'Shop floor' })
    state.posUnits.push(pos)
    return pos
  },
  'GET /pos/{id}': getPos,
  'PATCH /pos/{id}': (request) => Object.assign(getPos(request), request.body),
  'DELETE /pos/{id}'(request) {
    getPos(request).active = false
  },
  'GET /pos/tender-totals': ({ state }) =>
    buildPage([{ posId: state.posUnits[0].id, ...posDay.reply.tendered }]),
  'GET /pos/{id}/day': ({ query }) => ({ ...posDay.reply, ...query }),
  'GET /pos/{id}/warehouses': () => warehouseSummaries.reply,

  'GET /warehouses': ({ state, query }) => buildPage(listWarehouses(state), query),
  'POST /warehouses': ({ state, body }) =>
    addWarehouse(getRecord(state.posUnits, body.posId), body),
  'GET /warehouses/{id}': getWarehouse,
  'PATCH /warehouses/{id}': (request) => Object.assign(getWarehouse(request), request.body),
  'DELETE /warehouses/{id}'(request) {
    getWarehouse(request).active = false
  },
}
