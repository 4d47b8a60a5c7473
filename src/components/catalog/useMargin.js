import { useCatalog } from '@/src/api/catalog'
import { useSession } from '@/src/context/SessionContext'
import { EMPTY_CATALOG } from '@/src/offline/catalog'
import { findById } from '@/src/utils/records'
import { calculateMargin } from './margins'

export function useTaxRate(taxRateId) {
  const { taxRates } = useCatalog().data ?? EMPTY_CATALOG
  return findById(taxRates, taxRateId)
}

/** `calculateMargin` with the business's tax settings. */
export function useMargin({ price, cost, taxRateId }) {
  const { pricesIncludeTax } = useSession().business
  const taxPercent = useTaxRate(taxRateId)?.percent
  return calculateMargin({ price, cost, taxPercent, pricesIncludeTax })
}
