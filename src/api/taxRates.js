import { useApiList, useApiMutation } from './queries'

const entities = ['tax_rate']

/** @returns {import('./types').ApiList<'TaxRateResponse'>} */
export function useTaxRates() {
  return useApiList('/tax-rates', { entities })
}

export function useCreateTaxRate() {
  return useApiMutation((api, body) => api.post('/tax-rates', { body }), entities)
}

export function useUpdateTaxRate() {
  const updateTaxRate = (api, { id, ...body }) =>
    api.patch('/tax-rates/{id}', { path: { id }, body })
  return useApiMutation(updateTaxRate, entities)
}
