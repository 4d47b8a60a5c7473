export { ProductScreen as default } from '@/src/components/catalog/product/ProductScreen'
