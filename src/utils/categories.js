/** The distinct categories of `products`, in alphabetical order. */
export function listCategories(products) {
  const categories = new Set(products.map((product) => product.category).filter(Boolean))
  return [...categories].sort((left, right) => left.localeCompare(right))
}
