import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { listCategories } from '@/src/utils/categories'
import { filterBySearch } from '@/src/utils/search'

/** The search and the `ChipBar` of a count, and the products that they match. */
export function useCountFilters({ products, entriesByProductId }) {
  const { t } = useTranslation('stock')
  const [search, setSearch] = useState('')
  const [value, setValue] = useState('all')
  const categories = useMemo(() => listCategories(products), [products])
  const isCounted = (product) => product.id in entriesByProductId
  const options = [
    { value: 'all', label: t('common:all'), isMatch: () => true },
    { value: 'uncounted', label: t('count.uncounted'), isMatch: (product) => !isCounted(product) },
    { value: 'counted', label: t('count.counted'), isMatch: isCounted },
    ...categories.map((category) => ({
      value: `category:${category}`,
      label: category,
      isMatch: (product) => product.category === category,
    })),
  ]
  const selectedOption = options.find((option) => option.value === value) ?? options[0]

  function clearAll() {
    setSearch('')
    setValue('all')
  }

  return {
    search,
    setSearch,
    clearAll,
    chips: { options, value: selectedOption.value, onChange: setValue },
    matches: filterBySearch(products, search).filter(selectedOption.isMatch),
  }
}
