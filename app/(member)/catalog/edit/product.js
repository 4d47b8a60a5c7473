export { ProductFormScreen as default } from '@/src/components/catalog/form/ProductFormScreen'
