import { findById } from '@/src/utils/records'
import { ApiError } from './ApiError'
import { useCatalog } from './catalog'
import { useApiMutation } from './queries'

const NOT_FOUND = { isError: true, error: new ApiError({ status: 404, code: 'not_found' }) }

/**
 * One product of the stored catalog, so it opens offline.
 *
 * @returns {import('./types').ApiQuery<'ProductResponse'>}
 */
export function useProduct(id) {
  const { data: catalog, error, isError, isFetching, isPaused, refetch } = useCatalog()
  const data = catalog && findById(catalog.products, id)
  const query = { data, error, isError, isPaused, refetch }
  const isMissing = !data && !isFetching && !isPaused && !isError
  return isMissing ? { ...query, ...NOT_FOUND } : query
}

export function useCreateProduct() {
  const createProduct = (api, body) => api.post('/products', { body })
  return useApiMutation(createProduct, ['product', 'document', 'stock'])
}

export function useUpdateProduct(id) {
  const updateProduct = (api, body) => api.patch('/products/{id}', { path: { id }, body })
  return useApiMutation(updateProduct, ['product'])
}

export function useDeleteProduct(id) {
  return useApiMutation((api) => api.delete('/products/{id}', { path: { id } }), ['product'])
}
