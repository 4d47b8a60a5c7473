import catalog from '../fake-api/fixtures/catalog.json'

export function findByName(records, name) {
  return records.find((record) => record.name === name)
}

export const getProductId = (name) => findByName(catalog.reply.products, name).id
export const getContactId = (name) => findByName(catalog.reply.contacts, name).id
