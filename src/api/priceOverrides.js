import { useApiMutation } from './queries'

// Screens read overrides from the stored catalog.
const entities = ['price_override']

export function useCreatePriceOverride() {
  return useApiMutation((api, body) => api.post('/price-overrides', { body }), entities)
}

export function useUpdatePriceOverride(id) {
  const updateOverride = (api, body) => api.patch('/price-overrides/{id}', { path: { id }, body })
  return useApiMutation(updateOverride, entities)
}

export function useDeletePriceOverride(id) {
  return useApiMutation((api) => api.delete('/price-overrides/{id}', { path: { id } }), entities)
}
