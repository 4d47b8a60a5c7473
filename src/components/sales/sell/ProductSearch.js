import { useFocusEffect } from 'expo-router'
import { createContext, use, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { SearchField } from '@/src/components/common'
import { findProductByCode } from '@/src/utils/search'

const SearchContext = createContext(null)

/** Owns the search text, so that a keystroke re-renders only the field and the grid. */
export function SearchProvider({ children }) {
  const [search, setSearch] = useState('')
  // The next item, or the next sale, starts from the whole catalog.
  useFocusEffect(useCallback(() => setSearch(''), []))
  return <SearchContext value={{ search, setSearch }}>{children}</SearchContext>
}

export function useSearch() {
  return use(SearchContext)
}

export function ProductSearchField({ products, onAdd, onOpenScanner }) {
  const { t } = useTranslation()
  const { search, setSearch } = useSearch()

  // A hardware scanner types the code and then Enter, which can be before `search` has changed.
  function addTypedCode({ nativeEvent }) {
    const product = findProductByCode(products, nativeEvent.text)
    if (!product) {
      Keyboard.dismiss()
      return
    }
    onAdd(product)
    setSearch('')
  }

  return (
    <SearchField
      value={search}
      onChange={setSearch}
      onSubmitEditing={addTypedCode}
      submitBehavior="submit"
      placeholder={t('productPicker.search')}
      action={{ icon: 'barcode-outline', label: t('scanner.title'), onPress: onOpenScanner }}
    />
  )
}
